import {SECOND_MS} from '../time/units';
import {
  addDays,
  getLocalDate,
  getLocalInstantMs,
  getWeekday,
} from '../time/wallClock';
import {isOneTime, type Alarm} from './alarm';

export type AlarmSchedule = Pick<
  Alarm,
  'hour' | 'minute' | 'repeatDays' | 'dueDate' | 'lastOccurrenceDate'
>;

export interface Occurrence {
  /** The local date that it belongs to, as YYYY-MM-DD. */
  date: string;
  timeMs: number;
}

export interface UpcomingAlarm {
  alarm: Alarm;
  timeMs: number;
}

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// Today, a week, and yesterday for a time that a clock change shifts across midnight.
const SEARCH_DAY_COUNT = 9;

export function occursOnDate(schedule: AlarmSchedule, date: string): boolean {
  return isOneTime(schedule)
    ? date === schedule.dueDate
    : schedule.repeatDays.includes(getWeekday(date));
}

/** Searches from `startDate`, forwards or backwards by `step`. */
function findOccurrence(
  schedule: AlarmSchedule,
  startDate: string,
  step: 1 | -1,
  isMatch: (timeMs: number) => boolean,
): Occurrence | null {
  for (let index = 0; index < SEARCH_DAY_COUNT; index++) {
    const date = addDays(startDate, index * step);
    if (
      date > (schedule.lastOccurrenceDate ?? '') &&
      occursOnDate(schedule, date)
    ) {
      const timeMs = getLocalInstantMs(date, schedule);
      if (isMatch(timeMs)) {
        return {date, timeMs};
      }
    }
  }
  return null;
}

/** The first occurrence later than `afterMs`, in the current time zone. */
export function getNextOccurrence(
  schedule: AlarmSchedule,
  afterMs: number,
): Occurrence | null {
  const yesterday = addDays(getLocalDate(afterMs), -1);
  const {dueDate, lastOccurrenceDate} = schedule;
  const startDate =
    lastOccurrenceDate && lastOccurrenceDate > yesterday
      ? lastOccurrenceDate
      : yesterday;
  return findOccurrence(
    schedule,
    dueDate ?? startDate,
    1,
    timeMs => timeMs > afterMs,
  );
}

/** The last occurrence at or before `nowMs` that has not rung. */
export function getLatestOccurrence(
  schedule: AlarmSchedule,
  nowMs: number,
): Occurrence | null {
  return findOccurrence(
    schedule,
    schedule.dueDate ?? getLocalDate(nowMs),
    -1,
    timeMs => timeMs <= nowMs,
  );
}

/** When an alarm that is switched on at `afterMs` rings first. */
export function getFirstOccurrence(
  settings: Pick<Alarm, 'hour' | 'minute' | 'repeatDays'>,
  afterMs: number,
): Occurrence {
  const repeatDays = isOneTime(settings) ? ALL_WEEKDAYS : settings.repeatDays;
  const occurrence = getNextOccurrence(
    {...settings, repeatDays, dueDate: null, lastOccurrenceDate: null},
    afterMs,
  );
  if (!occurrence) {
    throw new Error(
      `repeatDays [${repeatDays}] contains no weekday from 0 to 6`,
    );
  }
  return occurrence;
}

/** The alarm's next snooze or occurrence. Null if it is off. */
export function getNextRingMs(alarm: Alarm, nowMs: number): number | null {
  if (!alarm.enabled) {
    return null;
  }
  const snoozeMs = (alarm.snoozedUntilSec ?? 0) * SECOND_MS;
  return snoozeMs > nowMs
    ? snoozeMs
    : (getNextOccurrence(alarm, nowMs)?.timeMs ?? null);
}

export function getUpcomingAlarm(
  alarms: Alarm[],
  nowMs: number,
): UpcomingAlarm | null {
  let upcoming: UpcomingAlarm | null = null;
  for (const alarm of alarms) {
    const timeMs = getNextRingMs(alarm, nowMs);
    if (timeMs !== null && timeMs < (upcoming?.timeMs ?? Infinity)) {
      upcoming = {alarm, timeMs};
    }
  }
  return upcoming;
}
