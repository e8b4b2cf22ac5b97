export {default} from './AlarmRinging';
