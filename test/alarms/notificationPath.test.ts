/** @jest-environment ./test/alarms/TimeZoneEnvironment.js */
import {ALL_WEEKDAYS} from '../../src/domain/alarms/occurrence';
import {MINUTE_MS} from '../../src/domain/time/units';
import {
  alarmDeleted,
  alarmSwitchedOff,
} from '../../src/redux/slice/alarmsSlice';
import {getToastMessage} from '../support/playbackSetup';
import {launchPhone, type TestPhone} from '../support/TestPhone';
import {
  addAlarm,
  answerAlarm,
  getAlarm,
  getRingingId,
  getWidgetText,
  listPendingTimes,
  killAndSetClock,
} from './alarmSteps';

const DAILY = {repeatDays: ALL_WEEKDAYS};

/** iOS launches the app in the background for a notification's button. */
async function pressButtonWhileClosed(
  phone: TestPhone,
  action: 'stop' | 'snooze',
) {
  await phone.launch({isInForeground: false});
  await phone.device.notificationCenter.respond(action);
  phone.kill();
}

function listDeliveryTimes({device}: TestPhone): string[] {
  return device.notificationCenter
    .getDeliveries()
    .map(({timeMs}) => new Date(timeMs).toISOString());
}

describe('scheduling', () => {
  test('each repeat day gets one notification', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30', {repeatDays: [0, 3]});
    expect(listPendingTimes(phone)).toEqual(['Wed 06:30', 'Sun 06:30']);
  });

  test('editing replaces the notifications', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30', {id: 'run', repeatDays: [2, 3]});
    await addAlarm(phone, '07:15', {id: 'run', repeatDays: [3, 4]});
    expect(listPendingTimes(phone)).toEqual(['Wed 07:15', 'Thu 07:15']);
  });

  test.each([alarmSwitchedOff, alarmDeleted])(
    '$type cancels only that alarm',
    async createAction => {
      const phone = await launchPhone();
      await addAlarm(phone, '06:30');
      await addAlarm(phone, '07:00');
      await phone.dispatch(createAction('06:30'));
      expect(listPendingTimes(phone)).toEqual(['Tue 07:00']);
    },
  );

  test('a launch restores a notification that the system lost', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    await phone.device.notificationCenter.cancelPending(['alarm.06:30.once']);
    await phone.launch();
    expect(listPendingTimes(phone)).toEqual(['Tue 06:30']);
  });

  test('a launch leaves correct notifications untouched', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30', DAILY);
    await phone.launch();
    expect(phone.device.notificationCenter.scheduleCount).toBe(7);
  });

  test('a launch that cannot read the store cancels nothing', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    phone.device.storage.canRead = false;
    await phone.launch();
    expect(listPendingTimes(phone)).toEqual(['Tue 06:30']);
  });

  test('a scheduling failure is reported instead of the time until ringing', async () => {
    const phone = await launchPhone();
    phone.device.notificationCenter.scheduleError = new Error('Refused');
    await addAlarm(phone, '06:30');
    expect(getToastMessage(phone)).toMatch(/couldn’t be set/);
  });

  test('a save beyond the limit of pending notifications is refused', async () => {
    const phone = await launchPhone();
    for (let index = 0; index < 10; index++) {
      await addAlarm(phone, `06:0${index}`, DAILY);
    }
    expect(getAlarm(phone, '06:09')).toBeUndefined();
    expect(getToastMessage(phone)).toMatch(/can schedule 63 alarm days/);
    expect(listPendingTimes(phone)).toHaveLength(63);
  });
});

describe('with the app closed', () => {
  test('Snooze at 06:31 rings again at 06:36', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    killAndSetClock(phone, '2027-01-12T06:31');
    await pressButtonWhileClosed(phone, 'snooze');
    expect(listPendingTimes(phone)).toEqual(['Tue 06:36']);
    expect(getWidgetText(phone)).toBe('Tue 06:36 Alarm');
  });

  test('Snooze works on a notification that is an hour old', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    killAndSetClock(phone, '2027-01-12T07:30');
    await pressButtonWhileClosed(phone, 'snooze');
    expect(listPendingTimes(phone)).toEqual(['Tue 07:35']);
  });

  test('an alarm that was stopped does not ring when the app opens', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30', DAILY);
    killAndSetClock(phone, '2027-01-12T06:31');
    await pressButtonWhileClosed(phone, 'stop');
    await phone.launch();
    expect(getRingingId(phone)).toBeUndefined();
  });

  test('Stop ends today’s occurrence although yesterday’s was left ringing', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05', DAILY);
    await phone.advanceTo('2027-01-11T09:05');
    await phone.setForeground(false);
    await phone.advanceTo('2027-01-12T09:06');
    await phone.device.notificationCenter.respond('stop');
    await phone.setForeground(true);
    expect(getRingingId(phone)).toBeUndefined();
  });

  test('a background launch plays no sound', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:01');
    await phone.advanceTime(2 * MINUTE_MS);
    await phone.launch({isInForeground: false});
    expect(await phone.getSettledGains()).toEqual({});
  });

  test('opening the app rings the due alarm and silences its notification', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    killAndSetClock(phone, '2027-01-12T06:30:10');
    await phone.launch();
    expect(getRingingId(phone)).toBe('06:30');
    expect(await phone.device.notificationCenter.listDelivered()).toEqual([]);
  });

  test('an overdue one-time alarm turns off and never moves to the next day', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    killAndSetClock(phone, '2027-01-12T08:00');
    await phone.launch();
    expect(getAlarm(phone, '06:30')?.enabled).toBe(false);
    expect(listPendingTimes(phone)).toEqual([]);
  });

  test('the widget advances to the following alarm', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '06:30');
    await addAlarm(phone, '08:00', {repeatDays: [6], label: 'Market'});
    killAndSetClock(phone, '2027-01-20T12:00');
    expect(getWidgetText(phone)).toBe('Sat 08:00 Market');
  });
});

describe('clock changes', () => {
  test('06:00 keeps its time and 02:30 rings once when daylight saving starts', async () => {
    jest.setSystemTime(new Date('2027-03-27T22:00'));
    const phone = await launchPhone();
    await addAlarm(phone, '06:00', DAILY);
    await addAlarm(phone, '02:30', DAILY);
    killAndSetClock(phone, '2027-03-28T12:00');
    expect(listDeliveryTimes(phone)).toEqual([
      '2027-03-28T01:30:00.000Z',
      '2027-03-28T04:00:00.000Z',
    ]);
  });

  test('07:00 rings at 07:00 London time after travel', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '07:00', DAILY);
    killAndSetClock(phone, '2027-01-12T05:50Z');
    setTimeZone('Europe/London');
    await phone.launch();
    await phone.advanceTo('2027-01-12T06:59Z');
    expect(getRingingId(phone)).toBeUndefined();
    await phone.advanceTo('2027-01-12T07:00Z');
    expect(getRingingId(phone)).toBe('07:00');
  });

  test('an occurrence does not ring again after travel west', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05', DAILY);
    await phone.advanceTo('2027-01-11T09:05');
    await answerAlarm(phone, 'stop');
    await phone.setForeground(false);
    setTimeZone('Europe/London');
    await phone.launch();
    await phone.advanceTo('2027-01-11T09:06Z');
    expect(getRingingId(phone)).toBeUndefined();
  });

  test('Snooze works on a notification that rings again after travel west', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '09:05', DAILY);
    await phone.advanceTo('2027-01-11T09:05');
    await answerAlarm(phone, 'stop');
    await phone.setForeground(false);
    setTimeZone('Europe/London');
    killAndSetClock(phone, '2027-01-11T09:05Z');
    await pressButtonWhileClosed(phone, 'snooze');
    expect(listPendingTimes(phone)[0]).toBe('Mon 09:10');
  });

  test('an alarm rings on time if the clock jumps while the app is open', async () => {
    const phone = await launchPhone();
    await addAlarm(phone, '10:00');
    jest.setSystemTime(new Date('2027-01-11T10:00'));
    await phone.perform(phone.device.notificationCenter.deliveryListener);
    expect(getRingingId(phone)).toBe('10:00');
  });

  test('an alarm saved under a clock that was ahead rings after the correction', async () => {
    jest.setSystemTime(new Date('2028-01-11T09:00'));
    const phone = await launchPhone();
    await addAlarm(phone, '09:05', DAILY);
    killAndSetClock(phone, '2027-01-11T09:00');
    await phone.launch();
    await phone.advanceTo('2027-01-11T09:05');
    expect(getRingingId(phone)).toBe('09:05');
  });
});
