export {default} from './LayerPicker';
