export {default} from './FactRow';
