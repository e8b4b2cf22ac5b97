export {default} from './AlarmEditor';
