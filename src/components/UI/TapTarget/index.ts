export {default} from './TapTarget';
