export {default} from './Toggle';
