import {formatClockTime} from '../domain/time/format';
import {useAppSelector} from '../redux/hooks';
import {selectUses24HourClock} from '../redux/selectors/app';

/** Formats a time in the system's 12-hour or 24-hour style. */
export function useFormatClockTime(): (timeMs: number) => string {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return timeMs => formatClockTime(timeMs, uses24HourClock);
}
