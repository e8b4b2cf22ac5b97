export {default} from './Thumbnail';
