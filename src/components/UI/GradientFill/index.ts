export {default} from './GradientFill';
