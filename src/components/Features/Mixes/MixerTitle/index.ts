export {default} from './MixerTitle';
