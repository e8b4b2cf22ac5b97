import {DEFAULT_ALARM_SETTINGS, type AlarmSettings} from './alarm';
import {createTimeline} from './alarmTimeline';
import {armAlarm} from './alarmTransitions';
import {ALL_WEEKDAYS} from './occurrence';

const NOW_MS = Date.parse('2027-01-11T09:00+01:00');

function createAlarm(settings: Partial<AlarmSettings>) {
  return armAlarm(
    'id',
    {...DEFAULT_ALARM_SETTINGS, ...settings},
    NOW_MS / 1000,
  );
}

test('a one-time alarm is the whole timeline', () => {
  expect(createTimeline([createAlarm({label: 'Run'})], NOW_MS)).toEqual({
    entries: [{date: '2027-01-12', hour: 7, minute: 0, label: 'Run'}],
    isTruncated: false,
  });
});

test('a repeating alarm makes the timeline truncated', () => {
  const alarm = createAlarm({repeatDays: [3]});
  expect(createTimeline([alarm], NOW_MS).isTruncated).toBe(true);
});

test('50 daily alarms give the 200 earliest entries in order', () => {
  const alarms = Array.from({length: 50}, (_, index) =>
    createAlarm({minute: 49 - index, repeatDays: ALL_WEEKDAYS}),
  );

  const {entries} = createTimeline(alarms, NOW_MS);

  expect(entries).toHaveLength(200);
  expect(entries[0]).toMatchObject({date: '2027-01-12', minute: 0});
  expect(entries[199]).toMatchObject({date: '2027-01-15', minute: 49});
});
