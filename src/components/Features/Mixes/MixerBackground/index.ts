export {default} from './MixerBackground';
