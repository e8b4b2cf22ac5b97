export {default} from './Focus';
