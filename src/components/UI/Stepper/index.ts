export {default} from './Stepper';
