export {default} from './FocusSoundList';
