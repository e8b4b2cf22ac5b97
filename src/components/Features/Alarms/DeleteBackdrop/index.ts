export {default} from './DeleteBackdrop';
