export {default} from './MixItem';
