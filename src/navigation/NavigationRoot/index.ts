export {default} from './NavigationRoot';
