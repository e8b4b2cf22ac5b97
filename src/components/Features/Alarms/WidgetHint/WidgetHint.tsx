import Smartphone from 'lucide-react-native/icons/smartphone';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAlarmAccess,
  selectIsWidgetHintDismissed,
} from '../../../../redux/selectors/alarms';
import {widgetHintDismissed} from '../../../../redux/slice/alarmsSlice';
import Banner from '../../../UI/Banner';

const ANDROID_HINT =
  'See your next alarm at a glance: touch and hold the Home screen, tap Widgets and add White Noise Focus.';
const IOS_HINT =
  'See your next alarm on the Lock Screen: touch and hold it, tap Customize and add White Noise Focus.';

export default function WidgetHint() {
  const dispatch = useAppDispatch();
  const path = useAppSelector(state => selectAlarmAccess(state)?.path);
  const isDismissed = useAppSelector(selectIsWidgetHintDismissed);
  if (isDismissed || !path) {
    return null;
  }
  return (
    <Banner
      icon={Smartphone}
      message={path === 'alarmClock' ? ANDROID_HINT : IOS_HINT}
      button={{title: 'Got it', onPress: () => dispatch(widgetHintDismissed())}}
    />
  );
}
