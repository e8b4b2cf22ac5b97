import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/domain/time/units';
import {FakeDevice} from '../support/FakeDevice';
import {playSound} from '../support/playbackSetup';
import {launchApp} from '../support/TestApp';
import {launchPhone} from '../support/TestPhone';
import {addAlarm, getRingingId, listPendingTimes} from './alarmSteps';

const SCHEDULING_BANNER = 'Your alarms couldn’t be set, so they may not ring.';

describe('a scheduling failure', () => {
  async function addAlarmWhileSchedulingFails() {
    const app = await launchApp();
    app.device.rejectingMethods.add('scheduleNotification');
    await addAlarm(app, '09:30');
    await app.openTab('Alarms');
    return app;
  }

  test('shows a banner', async () => {
    await addAlarmWhileSchedulingFails();

    expect(screen.getByText(SCHEDULING_BANNER)).toBeOnTheScreen();
  });

  test('is repaired by "Try again"', async () => {
    const app = await addAlarmWhileSchedulingFails();
    app.device.rejectingMethods.clear();

    await app.press('Try again');

    expect(listPendingTimes(app)).toEqual(['Mon 09:30']);
    expect(screen.queryByText(SCHEDULING_BANNER)).toBeNull();
  });
});

test('after a kill during the permission prompt, a banner asks again', async () => {
  const device = new FakeDevice();
  device.notificationCenter.access.permission = 'notDetermined';
  device.rejectingMethods.add('requestPermission');
  const app = await launchApp(device);
  await addAlarm(app, '09:30');
  device.rejectingMethods.clear();
  await app.launch();
  await app.openTab('Alarms');

  await app.press('Allow');

  expect(listPendingTimes(app)).toEqual(['Mon 09:30']);
});

test.each(['setMediaControls', 'getReport'])(
  'an alarm rings with the app open although %s rejects',
  async method => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05');
    await playSound(phone, 'rain');
    phone.device.rejectingMethods.add(method);

    await phone.advanceTime(8 * MINUTE_MS);

    expect(await phone.getSettledGains()).toEqual({'morning-bells': 1});
  },
);

test('a kill on the ringing screen leaves a notification at the end of the fade-in', async () => {
  const phone = await launchPhone();
  await addAlarm(phone, '09:05');
  await phone.advanceTime(5 * MINUTE_MS);

  phone.kill();

  expect(listPendingTimes(phone)).toEqual(['Mon 09:07']);
});

test('Open on an AlarmKit alert that outlasted the timeout still offers Stop', async () => {
  const device = new FakeDevice();
  device.alarmSystem.alarmKit.authorization = 'authorized';
  const phone = await launchPhone(device);
  await addAlarm(phone, '09:05');
  await phone.advanceTime(5 * MINUTE_MS);
  await phone.setForeground(false);
  await phone.advanceTime(13 * MINUTE_MS);

  await phone.perform(() => device.alarmSystem.alarmKit.respond('open'));
  await phone.setForeground(true);

  expect(getRingingId(phone)).toBe('09:05');
});
