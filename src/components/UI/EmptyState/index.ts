export {default} from './EmptyState';
