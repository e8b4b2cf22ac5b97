export {default} from './FinishedRing';
