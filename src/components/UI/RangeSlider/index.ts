export {default} from './RangeSlider';
