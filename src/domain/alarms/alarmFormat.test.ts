import {HOUR_MS, MINUTE_MS} from '../time/units';
import {formatRepeatDays, formatTimeUntil} from './alarmFormat';

test.each([
  [[], 1, 'Once'],
  [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day'],
  [[5, 4, 3, 2, 1], 1, 'Weekdays'],
  [[6, 0], 1, 'Weekends'],
  [[3], 1, 'Wednesdays'],
  [[0, 3], 1, 'Wed, Sun'],
  [[0, 3], 0, 'Sun, Wed'],
])('days %j with first weekday %i read "%s"', (days, firstWeekday, text) => {
  expect(formatRepeatDays(days, firstWeekday)).toBe(text);
});

test.each([
  [1, '1 min'],
  [59.5 * MINUTE_MS, '1 h'],
  [24 * HOUR_MS, '24 h'],
  [24.5 * HOUR_MS, '1 day'],
  [51 * HOUR_MS, '2 days 3 h'],
])('%i ms until an alarm reads "%s"', (durationMs, text) => {
  expect(formatTimeUntil(durationMs, 0)).toBe(text);
});
