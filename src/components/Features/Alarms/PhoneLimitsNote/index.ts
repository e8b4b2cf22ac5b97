export {default} from './PhoneLimitsNote';
