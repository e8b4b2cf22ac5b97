import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectCanScheduleExactly,
  selectNotificationPermission,
} from '../../../../redux/selectors/notifications';
import {notificationSettingsRequested} from '../../../../redux/slice/notificationsSlice';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

const NOTICES = {
  notifications: {
    icon: BellOff,
    message: 'Phase ends will be silent.',
    linkTitle: 'Turn on notifications',
  },
  exactAlarm: {
    icon: ClockAlert,
    message: 'Phase ends may arrive late.',
    linkTitle: 'Allow exact alarms',
  },
};

/** Says why a phase end may go unnoticed, and opens the Settings page that fixes it. */
export default function SessionNotice() {
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(selectNotificationPermission) === 'denied';
  const canScheduleExactly = useAppSelector(selectCanScheduleExactly);
  if (!isDenied && canScheduleExactly) {
    return null;
  }
  const page = isDenied ? 'notifications' : 'exactAlarm';
  const {icon, message, linkTitle} = NOTICES[page];

  return (
    <TapTarget
      label={`${message} ${linkTitle}`}
      style={styles.row}
      onPress={() => dispatch(notificationSettingsRequested(page))}>
      <Icon icon={icon} size={sizes.iconSmall} color="textSecondary" />
      <View style={styles.texts}>
        <Typography variant="caption" color="textSecondary">
          {message}
        </Typography>
        <Typography variant="caption" color="accent">
          {linkTitle}
        </Typography>
      </View>
    </TapTarget>
  );
}
