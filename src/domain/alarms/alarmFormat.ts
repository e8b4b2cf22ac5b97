import dayjs from 'dayjs';
import {ALARM_TONE_TITLE} from '../playback/soundSource';
import {formatCount} from '../text/formatCount';
import {
  formatClockTime,
  formatDuration,
  formatSpokenDuration,
} from '../time/format';
import {MINUTE_MS} from '../time/units';
import {addDays, getLocalDate, type TimeOfDay} from '../time/wallClock';
import {isOneTime, type Alarm} from './alarm';
import {ALL_WEEKDAYS, getNextOccurrence} from './occurrence';

const DAY_MIN = 24 * 60;
const REPEAT_NAMES: Record<string, string> = {
  '': 'Once',
  '0123456': 'Every day',
  '12345': 'Weekdays',
  '06': 'Weekends',
};

/** `time` on a date without a clock change in any zone, for formatting and pickers. */
export function createReferenceDate({hour, minute}: TimeOfDay): Date {
  return new Date(2024, 0, 10, hour, minute);
}

export function formatAlarmTime(
  time: TimeOfDay,
  uses24HourClock: boolean,
): string {
  return formatClockTime(createReferenceDate(time).getTime(), uses24HourClock);
}

/** The label, or "07:00" for an alarm without one. */
export function formatAlarmName(
  alarm: Alarm,
  uses24HourClock: boolean,
): string {
  return alarm.label || formatAlarmTime(alarm, uses24HourClock);
}

export function formatWeekday(weekday: number): string {
  return dayjs().day(weekday).format('dddd');
}

/** The seven weekdays in the order of the user's calendar. */
export function listWeekdays(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map(index => (firstWeekday + index) % 7);
}

/** "Once", "Weekdays", "Mondays" or "Mon, Wed, Fri". */
export function formatRepeatDays(
  repeatDays: number[],
  firstWeekday: number,
): string {
  const names = listWeekdays(firstWeekday)
    .filter(weekday => repeatDays.includes(weekday))
    .map(formatWeekday);
  return (
    REPEAT_NAMES[[...repeatDays].sort().join('')] ??
    (names.length === 1
      ? `${names[0]}s`
      : names.map(name => name.slice(0, 3)).join(', '))
  );
}

/** "Today", "Tomorrow" or "Friday". */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const date = getLocalDate(timeMs);
  const today = getLocalDate(nowMs);
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, 1) ? 'Tomorrow' : dayjs(timeMs).format('dddd');
}

/** The repeat days, or the day on which a one-time alarm will ring. */
export function formatAlarmDays(
  alarm: Alarm,
  firstWeekday: number,
  nowMs: number,
): string {
  const occurrence =
    alarm.enabled && isOneTime(alarm) && getNextOccurrence(alarm, nowMs);
  return occurrence
    ? formatRelativeDay(occurrence.timeMs, nowMs)
    : formatRepeatDays(alarm.repeatDays, firstWeekday);
}

function formatRemainingTime(
  timeMs: number,
  nowMs: number,
  formatSec: (durationSec: number) => string,
): string {
  const totalMin = Math.max(1, Math.ceil((timeMs - nowMs) / MINUTE_MS));
  if (totalMin <= DAY_MIN) {
    return formatSec(totalMin * 60);
  }
  const days = formatCount(Math.floor(totalMin / DAY_MIN), 'day');
  const hours = Math.floor((totalMin % DAY_MIN) / 60);
  return hours > 0 ? `${days} ${formatSec(hours * 3600)}` : days;
}

/** "7 h 42 min" or "2 days 3 h". */
export function formatTimeUntil(timeMs: number, nowMs: number): string {
  return formatRemainingTime(timeMs, nowMs, formatDuration);
}

export function formatSpokenTimeUntil(timeMs: number, nowMs: number): string {
  return formatRemainingTime(timeMs, nowMs, formatSpokenDuration);
}

export function formatSnoozeLabel({snoozeMin}: Alarm): string {
  return `Snooze ${snoozeMin} min`;
}

/** Names the alarms that lose their sound. Null if there are none. */
export function formatAlarmWarning(alarmNames: string[]): string | null {
  if (alarmNames.length === 0) {
    return null;
  }
  const subject = alarmNames.length === 1 ? 'This alarm' : 'These alarms';
  return `${subject} will ring with ${ALARM_TONE_TITLE} instead: ${alarmNames.join(', ')}.`;
}
