import {
  getUpcomingAlarm,
  type UpcomingAlarm,
} from '../domain/alarms/occurrence';
import {MINUTE_MS} from '../domain/time/units';
import {useAppSelector} from '../redux/hooks';
import {selectEnabledAlarms} from '../redux/selectors/alarms';
import {useNow} from './useNow';

/** The next alarm to ring, refreshed each minute. */
export function useUpcomingAlarm(): (UpcomingAlarm & {nowMs: number}) | null {
  const alarms = useAppSelector(selectEnabledAlarms);
  const nowMs = useNow(MINUTE_MS);
  const upcoming = getUpcomingAlarm(alarms, nowMs);
  return upcoming && {...upcoming, nowMs};
}
