export {default} from './ScreenFrame';
