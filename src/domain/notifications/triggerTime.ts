import {
  addDays,
  getLocalDate,
  getLocalInstantMs,
  getWeekday,
} from '../time/wallClock';
import type {NotificationTrigger} from './notification';

/** The time of a `once` trigger, or the first weekly time after `afterMs`. */
export function getTriggerTimeMs(
  trigger: NotificationTrigger,
  afterMs: number,
): number {
  if (trigger.type === 'once') {
    return trigger.timeMs;
  }
  const today = getLocalDate(afterMs);
  const date = addDays(today, (trigger.weekday - getWeekday(today) + 7) % 7);
  const timeMs = getLocalInstantMs(date, trigger);
  return timeMs > afterMs
    ? timeMs
    : getLocalInstantMs(addDays(date, 7), trigger);
}
