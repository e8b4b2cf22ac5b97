export {default} from './SegmentedPicker';
