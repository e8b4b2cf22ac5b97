export {default} from './AlarmList';
