export {default} from './ChoiceList';
