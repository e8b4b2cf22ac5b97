export {default} from './MasterVolume';
