export {default} from './AlarmRow';
