export {default} from './SleepTimerForm';
