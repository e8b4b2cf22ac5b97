export {default} from './AccessGuide';
