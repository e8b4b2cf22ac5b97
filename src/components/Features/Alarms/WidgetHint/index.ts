export {default} from './WidgetHint';
