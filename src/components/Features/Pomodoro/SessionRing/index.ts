export {default} from './SessionRing';
