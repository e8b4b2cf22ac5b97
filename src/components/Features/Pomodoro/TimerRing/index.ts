export {default} from './TimerRing';
