export {default} from './AppList';
