export {default} from './Sheet';
