export {default} from './Sunrise';
