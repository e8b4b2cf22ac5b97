export {default} from './SoundOptions';
