export {default} from './BlockDetails';
