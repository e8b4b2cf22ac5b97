export {default} from './MediaTile';
