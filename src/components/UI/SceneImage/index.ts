export {default} from './SceneImage';
