import {ALL_WEEKDAYS} from '../../src/domain/alarms/occurrence';
import {selectAlarmProblem} from '../../src/redux/selectors/alarms';
import {playItem} from '../../src/redux/thunks/playback';
import {FakeDevice} from '../support/FakeDevice';
import {getToastMessage} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';
import {
  addAlarm,
  answerAlarm,
  formatTimes,
  getAlarm,
  getRingingId,
  listPendingTimes,
  killAndSetClock,
} from './alarmSteps';

const DAILY = {repeatDays: ALL_WEEKDAYS};

async function launchAlarmKitPhone() {
  const device = new FakeDevice('ios');
  const {alarmKit} = device.alarmSystem;
  alarmKit.authorization = 'notDetermined';
  return {phone: await launchPhone(device), alarmKit};
}

test('the first save asks for AlarmKit and then uses only that path', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '06:30');
  expect(formatTimes(alarmKit.getScheduled())).toEqual(['Tue 06:30']);
  expect(listPendingTimes(phone)).toEqual([]);
});

test('notifications ring the alarm if AlarmKit is refused', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  alarmKit.promptAnswer = 'denied';
  await addAlarm(phone, '06:30');
  expect(listPendingTimes(phone)).toEqual(['Tue 06:30']);
});

test('notifications take over if AlarmKit rejects the plan', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  alarmKit.planError = new Error('maximumLimitReached');
  await addAlarm(phone, '06:30');
  expect(listPendingTimes(phone)).toEqual(['Tue 06:30']);
  expect(getToastMessage(phone)).toMatch(/couldn’t be set/);
});

test('revoking AlarmKit with too many alarms keeps the soonest and warns', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  for (let index = 0; index < 10; index++) {
    await addAlarm(phone, `06:0${index}`, DAILY);
  }
  alarmKit.authorization = 'denied';
  await phone.launch();
  expect(listPendingTimes(phone)).toContain('Tue 06:09');
  expect(selectAlarmProblem(phone.store.getState())).toBe('notificationLimit');
});

test('a one-time alarm is relative, so that it follows the time zone', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '06:30');
  expect(alarmKit.getScheduled()[0]?.request.fixedAtSec).toBeNull();
});

test('a one-time alarm at a nonexistent time is fixed after the gap', async () => {
  jest.setSystemTime(new Date('2027-03-27T22:00'));
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '02:30');
  expect(alarmKit.getScheduled()[0]?.request.fixedAtSec).toBe(
    Date.parse('2027-03-28T01:30Z') / 1000,
  );
});

test('Stop on the system alert turns a one-time alarm off for good', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '06:30');
  killAndSetClock(phone, '2027-01-12T06:31');
  await alarmKit.respond('stop');
  await phone.launch();
  expect(getAlarm(phone, '06:30')?.enabled).toBe(false);
  expect(alarmKit.getScheduled()).toEqual([]);
});

test('a background sync keeps a one-time alarm whose alert is late', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  alarmKit.alertDelayMs = 60_000;
  await addAlarm(phone, '06:30');
  killAndSetClock(phone, '2027-01-12T06:30:30');
  await phone.launch({isInForeground: false});
  expect(formatTimes(alarmKit.getScheduled())).toEqual(['Tue 06:31']);
});

test('yesterday’s Stop does not end today’s ringing', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '06:30', DAILY);
  killAndSetClock(phone, '2027-01-12T06:31');
  await alarmKit.respond('stop');
  killAndSetClock(phone, '2027-01-13T06:31');
  await phone.launch();
  expect(getRingingId(phone)).toBe('06:30');
});

test('Open hands a long-running alert to the ringing screen', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '06:30');
  killAndSetClock(phone, '2027-01-12T06:50');
  await alarmKit.respond('open');
  await phone.launch();
  await phone.advanceTo('2027-01-12T06:51');
  expect(alarmKit.getAlerting()).toEqual([]);
  expect(phone.device.audio.getOutputGains()).toEqual({'morning-bells': 0.5});
});

test('the system alerts again at the end of the fade-in if the app is killed', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '09:05');
  await phone.advanceTo('2027-01-11T09:05');
  killAndSetClock(phone, '2027-01-11T09:07');
  expect(alarmKit.getAlerting()).toHaveLength(1);
});

test('the ringing screen falls silent while the backup alert sounds', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '09:05');
  await phone.advanceTo('2027-01-11T09:07');
  await phone.perform(alarmKit.statusChanges.emit);
  expect(alarmKit.getAlerting()).toHaveLength(1);
  expect(await phone.getSettledGains()).toEqual({});
});

test('Stop on the ringing screen ends the backup alert', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '09:05');
  await phone.advanceTo('2027-01-11T09:08');
  await answerAlarm(phone, 'stop');
  expect(alarmKit.getAlerting()).toEqual([]);
});

test('Snooze replaces the backup with an alert at the snooze time', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '09:05');
  await phone.advanceTo('2027-01-11T09:06');
  await answerAlarm(phone, 'snooze');
  expect(formatTimes(alarmKit.getScheduled())).toEqual(['Mon 09:11']);
});

test('an alert during background playback keeps sounding and ends playback', async () => {
  const {phone, alarmKit} = await launchAlarmKitPhone();
  await addAlarm(phone, '09:05');
  await phone.dispatch(playItem({type: 'sound', id: 'rain'}));
  await phone.setForeground(false);
  await phone.advanceTo('2027-01-11T09:05');
  await phone.perform(alarmKit.statusChanges.emit);
  expect(alarmKit.getAlerting()).toHaveLength(1);
  expect(await phone.getSettledGains()).toEqual({});
});
