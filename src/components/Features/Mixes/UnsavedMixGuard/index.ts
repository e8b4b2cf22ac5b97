export {default} from './UnsavedMixGuard';
