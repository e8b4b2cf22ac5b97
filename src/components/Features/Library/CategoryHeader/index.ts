export {default} from './CategoryHeader';
