export {default} from './PhaseRing';
