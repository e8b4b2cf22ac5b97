export {default} from './FocusedTimeChip';
