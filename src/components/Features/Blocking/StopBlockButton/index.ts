export {default} from './StopBlockButton';
