export {default} from './ConfirmationSheet';
