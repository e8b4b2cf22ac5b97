export {default} from './StatusCard';
