export {default} from './IconButton';
