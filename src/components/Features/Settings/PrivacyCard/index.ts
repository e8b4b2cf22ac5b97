export {default} from './PrivacyCard';
