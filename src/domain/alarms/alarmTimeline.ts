import dayjs from 'dayjs';
import {SECOND_MS} from '../time/units';
import {addDays, getLocalDate, type TimeOfDay} from '../time/wallClock';
import {getAlarmTitle, isOneTime, type Alarm} from './alarm';
import {getNextOccurrence, occursOnDate} from './occurrence';

const MAX_ENTRY_COUNT = 200;
const MAX_DAY_COUNT = 366;

/** A wall-clock time, so that it stays correct after a time zone change. */
export interface TimelineEntry extends TimeOfDay {
  date: string;
  label: string;
}

export interface Timeline {
  /** The next alarm, then the later ones. */
  entries: TimelineEntry[];
  /** Alarms continue after the last entry. */
  isTruncated: boolean;
}

function listSnoozeEntries(alarms: Alarm[], nowMs: number): TimelineEntry[] {
  return alarms.flatMap(alarm => {
    const timeMs = (alarm.snoozedUntilSec ?? 0) * SECOND_MS;
    if (timeMs <= nowMs) {
      return [];
    }
    return {
      date: getLocalDate(timeMs),
      hour: dayjs(timeMs).hour(),
      minute: dayjs(timeMs).minute(),
      label: getAlarmTitle(alarm),
    };
  });
}

function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  return (
    Date.parse(first.date) - Date.parse(second.date) ||
    first.hour - second.hour ||
    first.minute - second.minute
  );
}

/** `alarms` must be enabled. */
export function createTimeline(alarms: Alarm[], nowMs: number): Timeline {
  const schedules = alarms.flatMap(alarm => {
    const firstDate = getNextOccurrence(alarm, nowMs)?.date;
    return firstDate ? {alarm, firstDate} : [];
  });
  const entries = listSnoozeEntries(alarms, nowMs);
  const today = getLocalDate(nowMs);
  for (
    let dayIndex = 0;
    dayIndex < MAX_DAY_COUNT && entries.length <= MAX_ENTRY_COUNT;
    dayIndex++
  ) {
    const date = addDays(today, dayIndex);
    for (const {alarm, firstDate} of schedules) {
      if (date >= firstDate && occursOnDate(alarm, date)) {
        const {hour, minute} = alarm;
        entries.push({date, hour, minute, label: getAlarmTitle(alarm)});
      }
    }
  }
  return {
    entries: entries.sort(compareEntries).slice(0, MAX_ENTRY_COUNT),
    isTruncated: entries.length > MAX_ENTRY_COUNT || !alarms.every(isOneTime),
  };
}
