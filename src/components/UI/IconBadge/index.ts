export {default} from './IconBadge';
