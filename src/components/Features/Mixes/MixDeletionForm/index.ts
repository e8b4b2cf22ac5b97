export {default} from './MixDeletionForm';
