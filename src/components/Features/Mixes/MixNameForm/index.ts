export {default} from './MixNameForm';
