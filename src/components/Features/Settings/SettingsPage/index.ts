export {default} from './SettingsPage';
