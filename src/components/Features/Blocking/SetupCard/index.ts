export {default} from './SetupCard';
