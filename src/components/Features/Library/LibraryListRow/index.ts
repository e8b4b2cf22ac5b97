export {default} from './LibraryListRow';
