export {default} from './SessionControls';
