export {default} from './Icon';
