export {default} from './Library';
