export {default} from './MixOptions';
