export {default} from './SoundItem';
