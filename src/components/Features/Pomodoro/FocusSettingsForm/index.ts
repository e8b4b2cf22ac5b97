export {default} from './FocusSettingsForm';
