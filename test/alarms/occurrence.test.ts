/** @jest-environment ./test/alarms/TimeZoneEnvironment.js */
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  ALL_WEEKDAYS,
  getLatestOccurrence,
  getNextOccurrence,
  type AlarmSchedule,
} from '../../src/domain/alarms/occurrence';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time/units';

const DAY_MS = 24 * HOUR_MS;

// The Kotlin tests read the same file.
const CASES = readFileSync('test/fixtures/alarm-occurrences.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(line => line.split('\t').map(field => (field === '-' ? null : field)));

test.each(CASES)(
  '%s',
  (_name, zone, after, hour, minute, days, dueDate, lastDate, expected) => {
    setTimeZone(String(zone));
    const schedule: AlarmSchedule = {
      hour: Number(hour),
      minute: Number(minute),
      repeatDays: days?.split(',').map(Number) ?? [],
      dueDate,
      lastOccurrenceDate: lastDate,
    };

    const occurrence = getNextOccurrence(schedule, Date.parse(String(after)));

    expect(occurrence?.timeMs).toBe(
      expected ? Date.parse(expected) : undefined,
    );
  },
);

/** Reads the local clock each minute. Its readings are expressed as UTC times. */
function searchRingTimes(
  {hour, minute, repeatDays}: AlarmSchedule,
  startMs: number,
  endMs: number,
): number[] {
  const ringTimesByReading = new Map<number, number>();
  let previousReadingMs = Infinity;
  for (let timeMs = startMs; timeMs <= endMs; timeMs += MINUTE_MS) {
    const local = new Date(timeMs);
    const readingMs = Date.UTC(
      local.getFullYear(),
      local.getMonth(),
      local.getDate(),
      local.getHours(),
      local.getMinutes(),
    );
    // Readings that a clock change skips count as if the old clock had run on.
    const firstMs = Math.min(previousReadingMs + MINUTE_MS, readingMs);
    for (let passedMs = firstMs; passedMs <= readingMs; passedMs += MINUTE_MS) {
      const passed = new Date(passedMs);
      if (
        passed.getUTCHours() === hour &&
        passed.getUTCMinutes() === minute &&
        repeatDays.includes(passed.getUTCDay()) &&
        !ringTimesByReading.has(passedMs)
      ) {
        const delayMs = passedMs === readingMs ? 0 : passedMs - firstMs;
        ringTimesByReading.set(passedMs, timeMs + delayMs);
      }
    }
    previousReadingMs = readingMs;
  }
  return [...ringTimesByReading.values()];
}

const scheduleArbitrary = fc.record({
  hour: fc.oneof(fc.constantFrom(23, 0, 1, 2), fc.integer({min: 0, max: 23})),
  minute: fc.integer({min: 0, max: 59}),
  repeatDays: fc.oneof(
    fc.constant(ALL_WEEKDAYS),
    fc.subarray(ALL_WEEKDAYS, {minLength: 1}),
  ),
  dueDate: fc.constant(null),
  lastOccurrenceDate: fc.constant(null),
});
const offsetMinArbitrary = fc.oneof(
  fc.integer({min: -120, max: 120}),
  fc.integer({min: -2880, max: 1440}),
);

test.each([
  ['Europe/Berlin', '2027-03-28T01:00:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00:00Z'],
  ['America/Santiago', '2027-04-04T03:00:00Z'],
  ['America/Santiago', '2027-09-05T04:00:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
  ['Asia/Kathmandu', '1985-12-31T18:30:00Z'],
])(
  'occurrences match a minute-by-minute search in %s around %s',
  (zone, change) => {
    setTimeZone(zone);
    const changeMs = Date.parse(change);
    expect(new Date(changeMs).getTimezoneOffset()).not.toBe(
      new Date(changeMs - 1).getTimezoneOffset(),
    );

    fc.assert(
      fc.property(
        scheduleArbitrary,
        offsetMinArbitrary,
        (schedule, offsetMin) => {
          const nowMs = changeMs + offsetMin * MINUTE_MS;
          const timesMs = searchRingTimes(
            schedule,
            nowMs - 8 * DAY_MS,
            nowMs + 8 * DAY_MS,
          );
          expect([
            getLatestOccurrence(schedule, nowMs)?.timeMs,
            getNextOccurrence(schedule, nowMs)?.timeMs,
          ]).toEqual([
            timesMs.findLast(timeMs => timeMs <= nowMs),
            timesMs.find(timeMs => timeMs > nowMs),
          ]);
        },
      ),
      {seed: 6, numRuns: 40},
    );
  },
);
