import {formatAlarmWarning} from '../alarms/alarmFormat';
import {formatStorageUsed} from './format';

test.each([
  [[], 'No downloads'],
  [[960_000], '1 sound · 1.0 MB'],
  [[1_200_000, 5_240_000], '2 sounds · 6.4 MB'],
])('formats the sizes %j as "%s"', (sizes, expected) => {
  expect(formatStorageUsed(sizes.map(sizeBytes => ({sizeBytes})))).toBe(
    expected,
  );
});

test.each([
  [[], null],
  [['Run'], 'This alarm will ring with Morning bells instead: Run.'],
  [
    ['Run', '07:00'],
    'These alarms will ring with Morning bells instead: Run, 07:00.',
  ],
])('warns about the alarms %j', (alarmNames, expected) => {
  expect(formatAlarmWarning(alarmNames)).toBe(expected);
});
