export {default} from './FocusSettingsSheet';
