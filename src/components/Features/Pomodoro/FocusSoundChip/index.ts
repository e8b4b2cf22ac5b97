export {default} from './FocusSoundChip';
