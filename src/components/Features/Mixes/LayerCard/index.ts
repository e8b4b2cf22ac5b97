export {default} from './LayerCard';
