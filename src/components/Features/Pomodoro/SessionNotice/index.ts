export {default} from './SessionNotice';
