import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAlarmAccess,
  selectIsWidgetHintDismissed,
} from '../../../../redux/selectors/alarms';
import {widgetHintDismissed} from '../../../../redux/slice/alarmsSlice';
import IconButton from '../../../UI/IconButton';
import Typography from '../../../UI/Typography';
import styles from './styles';

const ANDROID_HINT =
  'To add the next-alarm widget, hold your Home screen and tap Widgets.';
const IOS_HINT =
  'To add the next-alarm widget, hold your Lock Screen and tap Customize.';

export default function WidgetHint() {
  const dispatch = useAppDispatch();
  const path = useAppSelector(state => selectAlarmAccess(state)?.path);
  const isDismissed = useAppSelector(selectIsWidgetHintDismissed);
  if (isDismissed || !path) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Typography
        variant="caption"
        color="textSecondary"
        style={styles.message}>
        {path === 'alarmClock' ? ANDROID_HINT : IOS_HINT}
      </Typography>
      <IconButton
        label="Dismiss widget hint"
        icon={X}
        variant="plain"
        onPress={() => dispatch(widgetHintDismissed())}
      />
    </View>
  );
}
