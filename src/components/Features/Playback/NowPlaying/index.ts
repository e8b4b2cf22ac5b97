export {default} from './NowPlaying';
