export {default} from './BlockOptionsForm';
