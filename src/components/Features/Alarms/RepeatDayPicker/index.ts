export {default} from './RepeatDayPicker';
