export {default} from './ToastOutlet';
