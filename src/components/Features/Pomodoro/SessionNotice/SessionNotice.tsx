import type {LucideIcon} from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectCanScheduleExactly,
  selectNotificationPermission,
} from '../../../../redux/selectors/notifications';
import {selectIsPomodoroLocked} from '../../../../redux/selectors/pomodoro';
import {notificationSettingsRequested} from '../../../../redux/slice/notificationsSlice';
import {sizes} from '../../../../theme';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface NoticeTextProps {
  icon: LucideIcon;
  message: string;
  linkTitle?: string;
}

const PERMISSION_NOTICES = {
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

function NoticeText({icon, message, linkTitle}: NoticeTextProps) {
  return (
    <>
      <Icon icon={icon} size={sizes.iconSmall} color="textSecondary" />
      <View style={styles.texts}>
        <Typography variant="caption" color="textSecondary">
          {message}
        </Typography>
        {linkTitle && (
          <Typography variant="caption" color="accent">
            {linkTitle}
          </Typography>
        )}
      </View>
    </>
  );
}

/** Says why the controls are disabled, and why a phase end may go unnoticed. */
export default function SessionNotice() {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsPomodoroLocked);
  const isDenied = useAppSelector(selectNotificationPermission) === 'denied';
  const canScheduleExactly = useAppSelector(selectCanScheduleExactly);
  const page = isDenied ? 'notifications' : 'exactAlarm';
  const notice = PERMISSION_NOTICES[page];

  return (
    <>
      {isLocked && (
        <View style={styles.row}>
          <NoticeText
            icon={Lock}
            message="Controls unlock when the block ends"
          />
        </View>
      )}
      {(isDenied || !canScheduleExactly) && (
        <TapTarget
          label={`${notice.message} ${notice.linkTitle}`}
          style={styles.row}
          onPress={() => dispatch(notificationSettingsRequested(page))}>
          <NoticeText {...notice} />
        </TapTarget>
      )}
    </>
  );
}
