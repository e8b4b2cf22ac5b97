export {default} from './MediaRow';
