export {default} from './NoAlarmsCard';
