export {default} from './BlockingSheet';
