export {default} from './ItemView';
