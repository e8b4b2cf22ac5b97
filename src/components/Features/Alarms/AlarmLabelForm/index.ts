export {default} from './AlarmLabelForm';
