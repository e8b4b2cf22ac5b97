import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../redux/hooks';
import {selectIsInForeground} from '../redux/selectors/app';

/** True while the user can see the calling screen. Timers and animations run only then. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  return isFocused && isInForeground;
}
