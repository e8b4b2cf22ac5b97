import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import routes from '../../../../constants/routes';
import {
  getAlarmSoundTitle,
  getAlarmTitle,
  type Alarm,
} from '../../../../domain/alarms/alarm';
import {
  formatAlarmDays,
  formatAlarmTime,
} from '../../../../domain/alarms/alarmFormat';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../../domain/time/format';
import {HOUR_MS, SECOND_MS} from '../../../../domain/time/units';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useNow} from '../../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectFirstWeekday,
  selectUses24HourClock,
} from '../../../../redux/selectors/app';
import {alarmSwitchedOff} from '../../../../redux/slice/alarmsSlice';
import {deleteAlarm, saveAlarm} from '../../../../redux/thunks/alarms';
import Card from '../../../UI/Card';
import TapTarget from '../../../UI/TapTarget';
import Toggle from '../../../UI/Toggle';
import Typography from '../../../UI/Typography';
import AlarmTime from '../AlarmTime';
import DeleteBackdrop from '../DeleteBackdrop';
import styles, {DELETE_THRESHOLD} from './styles';

interface AlarmRowProps {
  alarm: Alarm;
}

const ROW_ACTIONS = [{name: 'delete', label: 'Delete'}];
// Local midnight, when "Tomorrow" becomes "Today", is on a quarter hour in every zone.
const REFRESH_INTERVAL_MS = HOUR_MS / 4;

function AlarmRow({alarm}: AlarmRowProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const formatClockTime = useFormatClockTime();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  // The end of a swipe must not count as a tap.
  const [isSwiping, setIsSwiping] = useState(false);

  const {id, label, enabled, fadeInSec, snoozedUntilSec} = alarm;
  const time = formatAlarmTime(alarm, uses24HourClock);
  const days = formatAlarmDays(alarm, firstWeekday, nowMs);
  const soundTitle = getAlarmSoundTitle(alarm.soundId);
  const snoozeText =
    snoozedUntilSec !== null &&
    `Snoozed until ${formatClockTime(snoozedUntilSec * SECOND_MS)}`;
  const spokenParts = [
    time,
    label,
    days,
    soundTitle,
    `${formatSpokenDuration(fadeInSec)} fade-in`,
    snoozeText,
  ];
  const color = enabled ? 'text' : 'textSecondary';
  const openEditor = () =>
    navigation.navigate(routes.ALARM_EDITOR, {alarmId: id});
  const removeAlarm = () => dispatch(deleteAlarm(id));

  return (
    <Swipeable
      testID={`${time} row`}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={(_progress, translation) => (
        <DeleteBackdrop translation={translation} />
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeAlarm}
      containerStyle={styles.swipeable}>
      <Card>
        <TapTarget
          label={spokenParts.filter(Boolean).join(', ')}
          accessibilityActions={ROW_ACTIONS}
          onAccessibilityAction={removeAlarm}
          onPress={isSwiping ? undefined : openEditor}
          style={styles.content}>
          <View style={!enabled && styles.dimmed}>
            <AlarmTime {...alarm} variant="timeSmall" color={color} />
          </View>
          <Typography variant="label" color={color} numberOfLines={3}>
            {label ? `${label} · ${days}` : days}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {`${soundTitle} · ${formatDuration(fadeInSec)} fade-in`}
          </Typography>
          {snoozeText && (
            <Typography variant="label" color="accent" style={styles.snooze}>
              {snoozeText}
            </Typography>
          )}
        </TapTarget>
        <View style={styles.toggle}>
          <Toggle
            label={`${getAlarmTitle(alarm)} at ${time}`}
            isOn={enabled}
            onChange={isOn =>
              dispatch(isOn ? saveAlarm(alarm, id) : alarmSwitchedOff(id))
            }
          />
        </View>
      </Card>
    </Swipeable>
  );
}

export default memo(AlarmRow);
