export {default} from './NextAlarmCard';
