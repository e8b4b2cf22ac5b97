export {default} from './NextAlarmChip';
