export {default} from './BlockAppsCard';
