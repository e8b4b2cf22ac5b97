export {default} from './AlarmTime';
