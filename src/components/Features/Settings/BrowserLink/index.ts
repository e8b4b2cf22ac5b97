export {default} from './BrowserLink';
