export {default} from './PulseRing';
