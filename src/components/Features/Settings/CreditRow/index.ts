export {default} from './CreditRow';
