import type {AlarmSettings} from '../../../../domain/alarms/alarm';
import {
  formatRepeatDays,
  formatTimeUntil,
} from '../../../../domain/alarms/alarmFormat';
import {getFirstOccurrence} from '../../../../domain/alarms/occurrence';
import {MINUTE_MS} from '../../../../domain/time/units';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../redux/hooks';
import {selectFirstWeekday} from '../../../../redux/selectors/app';
import Typography from '../../../UI/Typography';

interface RingSummaryProps {
  settings: AlarmSettings;
}

export default function RingSummary({settings}: RingSummaryProps) {
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const nowMs = useNow(MINUTE_MS);
  const days = formatRepeatDays(settings.repeatDays, firstWeekday);
  const {timeMs} = getFirstOccurrence(settings, nowMs);
  return (
    <Typography variant="caption" color="textSecondary" isCentered isTabular>
      {`${days} · Rings in ${formatTimeUntil(timeMs, nowMs)}`}
    </Typography>
  );
}
