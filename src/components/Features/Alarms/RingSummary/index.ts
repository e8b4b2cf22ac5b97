export {default} from './RingSummary';
