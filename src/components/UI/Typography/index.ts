export {default} from './Typography';
