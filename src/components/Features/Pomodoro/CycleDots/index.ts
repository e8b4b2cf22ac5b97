export {default} from './CycleDots';
