import {
  formatClockTime,
  formatCountdown,
  formatDuration,
  formatSpokenRemaining,
} from './format';

test.each([
  ['00:05', '12:05 AM'],
  ['12:05', '12:05 PM'],
  ['19:00', '7:00 PM'],
])('%s is %s on a 12-hour clock', (time, expectedText) => {
  expect(formatClockTime(Date.parse(`2027-01-11T${time}`), false)).toBe(
    expectedText,
  );
});

test.each([
  [-3, '0:00'],
  [0.2, '0:01'],
  [3599.5, '1:00:00'],
])('a countdown of %d s reads %s', (durationSec, expectedText) => {
  expect(formatCountdown(durationSec)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [90, '1 min 30 s'],
  [27_720, '7 h 42 min'],
])('a duration of %d s reads %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test('the spoken remaining time rounds up to whole minutes', () => {
  expect(formatSpokenRemaining(3601)).toBe('1 hour 1 minute left');
});
