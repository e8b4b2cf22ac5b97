export {default} from './Settings';
