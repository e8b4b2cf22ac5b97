export {default} from './RunningBlockCard';
