export {default} from './RemoveAllDownloadsRow';
