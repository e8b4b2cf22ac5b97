export {default} from './LockConfirmation';
