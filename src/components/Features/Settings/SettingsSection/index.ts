export {default} from './SettingsSection';
