export {default} from './PillButton';
