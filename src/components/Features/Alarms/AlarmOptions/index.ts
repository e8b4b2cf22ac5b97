export {default} from './AlarmOptions';
