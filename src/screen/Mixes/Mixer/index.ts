export {default} from './Mixer';
