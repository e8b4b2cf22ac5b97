import dayjs from 'dayjs';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The local date of `timeMs` as YYYY-MM-DD. Such dates sort as strings. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

// Date.parse reads YYYY-MM-DD as UTC, where every day has 24 hours.
const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

function getUtcOffsetMs(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset() * 60 * 1000;
}

/**
 * The instant at which the local clock shows `hour`:`minute` on `date`. A time
 * that a clock change skips is shifted forward by the gap, and a repeated time
 * resolves to its first instant. Hermes's Date constructor guarantees neither.
 */
export function getLocalInstantMs(
  date: string,
  {hour, minute}: TimeOfDay,
): number {
  const wallClockMs = Date.parse(date) + (hour * 60 + minute) * 60 * 1000;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS);
  const offsetMs =
    [earlierOffsetMs, laterOffsetMs].find(
      candidateMs => getUtcOffsetMs(wallClockMs - candidateMs) === candidateMs,
    ) ?? earlierOffsetMs;
  return wallClockMs - offsetMs;
}

/** False where a clock change has shifted the instant away from `time`. */
export function matchesTimeOfDay(timeMs: number, time: TimeOfDay): boolean {
  const localTime = new Date(timeMs);
  return (
    localTime.getHours() === time.hour && localTime.getMinutes() === time.minute
  );
}
