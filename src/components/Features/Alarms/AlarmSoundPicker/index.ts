export {default} from './AlarmSoundPicker';
