export {default} from './RowGroup';
