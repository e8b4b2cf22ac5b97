export {default} from './DurationSlider';
