export {default} from './ItemOptionsSheet';
