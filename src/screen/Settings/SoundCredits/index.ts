export {default} from './SoundCredits';
