export {default} from './TabHeader';
