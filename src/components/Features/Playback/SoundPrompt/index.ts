export {default} from './SoundPrompt';
