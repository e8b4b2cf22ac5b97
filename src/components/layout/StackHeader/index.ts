export {default} from './StackHeader';
