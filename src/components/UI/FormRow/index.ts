export {default} from './FormRow';
