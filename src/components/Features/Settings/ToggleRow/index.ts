export {default} from './ToggleRow';
