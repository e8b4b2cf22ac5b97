import {ALL_WEEKDAYS} from '../../src/domain/alarms/occurrence';
import {downloadsRemoved} from '../../src/redux/slice/downloadsSlice';
import {playItem} from '../../src/redux/thunks/playback';
import {FakeDevice} from '../support/FakeDevice';
import {launchPhone} from '../support/TestPhone';
import {
  addAlarm,
  answerAlarm,
  getAlarm,
  getRingingId,
  listPendingTimes,
  killAndSetClock,
} from './alarmSteps';

/** The one-time alarm "06:30" is set for tomorrow. */
async function launchAndroidPhone(settings?: Parameters<typeof addAlarm>[2]) {
  const phone = await launchPhone(new FakeDevice('android'));
  await addAlarm(phone, '06:30', settings);
  return {phone, alarmClock: phone.device.alarmSystem.alarmClock};
}

async function launchRingingPhone(settings?: Parameters<typeof addAlarm>[2]) {
  const {phone, alarmClock} = await launchAndroidPhone(settings);
  killAndSetClock(phone, '2027-01-12T06:30');
  alarmClock.startRinging('06:30');
  await phone.launch();
  return {phone, alarmClock};
}

test('the plan holds everything that Kotlin needs to ring without the app', async () => {
  const {alarmClock} = await launchAndroidPhone({
    label: '<b>Run</b>',
    soundId: 'rain',
  });
  expect(alarmClock.plan?.alarms).toEqual([
    {
      id: '06:30',
      armedAtSec: Date.now() / 1000,
      hour: 6,
      minute: 30,
      repeatDays: [],
      dueDate: '2027-01-12',
      title: '<b>Run</b>',
      snoozeLabel: 'Snooze 5 min',
      snoozeMin: 5,
      fadeInSec: 120,
      soundPath: '/files/alarm-rain.wav',
    },
  ]);
});

test('no notification duplicates the alarm clock', async () => {
  const {phone} = await launchAndroidPhone();
  expect(listPendingTimes(phone)).toEqual([]);
});

test('two saves within one second get different arming times', async () => {
  const {phone, alarmClock} = await launchAndroidPhone();
  const firstArmedAtSec = alarmClock.plan?.alarms[0]?.armedAtSec;
  await addAlarm(phone, '06:30');
  expect(alarmClock.plan?.alarms[0]?.armedAtSec).not.toBe(firstArmedAtSec);
});

test('a cold start shows the ringing alarm and leaves the sound to Kotlin', async () => {
  const {phone} = await launchRingingPhone();
  expect(getRingingId(phone)).toBe('06:30');
  expect(await phone.getSettledGains()).toEqual({});
});

test('an alarm that Kotlin started late is not turned off as overdue', async () => {
  const {phone, alarmClock} = await launchAndroidPhone();
  killAndSetClock(phone, '2027-01-12T06:41');
  alarmClock.startRinging('06:30');
  killAndSetClock(phone, '2027-01-12T06:45');
  await phone.launch();
  expect(alarmClock.plan?.alarms).toHaveLength(1);
});

test('ringing ends playback', async () => {
  const {phone, alarmClock} = await launchAndroidPhone();
  await phone.dispatch(playItem({type: 'sound', id: 'rain'}));
  await phone.setForeground(false);
  await phone.advanceTo('2027-01-12T06:30');
  await phone.perform(() => alarmClock.startRinging('06:30'));
  expect(await phone.getSettledGains()).toEqual({});
});

test('Stop reaches Kotlin and keeps a repeating alarm in the plan', async () => {
  const {phone, alarmClock} = await launchRingingPhone({
    repeatDays: ALL_WEEKDAYS,
  });
  await answerAlarm(phone, 'stop');
  expect(getRingingId(phone)).toBeUndefined();
  expect(alarmClock.statuses).toMatchObject([{ringingSinceSec: null}]);
});

test('Snooze reaches Kotlin and keeps a one-time alarm in the plan', async () => {
  const {phone, alarmClock} = await launchRingingPhone();
  await answerAlarm(phone, 'snooze');
  expect(alarmClock.statuses).toMatchObject([
    {snoozedUntilSec: Date.parse('2027-01-12T06:35') / 1000},
  ]);
});

test('a one-time alarm stopped without the app is off at the next launch', async () => {
  const {phone, alarmClock} = await launchRingingPhone();
  phone.kill();
  await alarmClock.stopAlarm('06:30');
  await phone.launch();
  expect(getAlarm(phone, '06:30')?.enabled).toBe(false);
  expect(alarmClock.plan?.alarms).toEqual([]);
});

test('a change of sound keeps a snooze', async () => {
  const {phone, alarmClock} = await launchRingingPhone({soundId: 'rain'});
  await answerAlarm(phone, 'snooze');
  await phone.dispatch(downloadsRemoved(['rain']));
  expect(alarmClock.statuses[0]?.snoozedUntilSec).not.toBeNull();
});

test('alarms are scheduled even if their statuses cannot be read', async () => {
  const {phone, alarmClock} = await launchAndroidPhone();
  jest
    .spyOn(alarmClock, 'getAlarmStatuses')
    .mockRejectedValue(new Error('I/O'));
  await addAlarm(phone, '07:00');
  expect(alarmClock.plan?.alarms).toHaveLength(2);
});
