export {default} from './Play';
