import dayjs from 'dayjs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import routes from '../../../../constants/routes';
import {formatRelativeDay} from '../../../../domain/alarms/alarmFormat';
import {HOUR_MS} from '../../../../domain/time/units';
import {useFormatClockTime} from '../../../../hooks/useFormatClockTime';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {useUpcomingAlarm} from '../../../../hooks/useUpcomingAlarm';
import PillButton from '../../../UI/PillButton';

/** Renders nothing while no alarm is on. */
export default function NextAlarmChip() {
  const upcoming = useUpcomingAlarm();
  const formatClockTime = useFormatClockTime();
  const openTab = useOpenTab();
  if (!upcoming) {
    return null;
  }

  const {timeMs, nowMs} = upcoming;
  const time = formatClockTime(timeMs);
  const isWithinDay = timeMs - nowMs <= 24 * HOUR_MS;
  return (
    <PillButton
      title={isWithinDay ? time : `${dayjs(timeMs).format('ddd')} ${time}`}
      label={`Next alarm, ${formatRelativeDay(timeMs, nowMs)} at ${time}`}
      icon={AlarmClock}
      size="chip"
      variant="onArtwork"
      onPress={() => openTab(routes.ALARMS)}
    />
  );
}
