export {default} from './PlayPauseButton';
