export {default} from './Recovery';
