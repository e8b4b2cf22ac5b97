export {default} from './AppRow';
