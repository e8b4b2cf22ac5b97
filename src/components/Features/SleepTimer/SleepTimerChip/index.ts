export {default} from './SleepTimerChip';
