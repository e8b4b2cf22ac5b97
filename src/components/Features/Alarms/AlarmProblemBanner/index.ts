export {default} from './AlarmProblemBanner';
