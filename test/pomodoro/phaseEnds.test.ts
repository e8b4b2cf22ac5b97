import {selectTodayFocusedMs} from '../../src/redux/selectors/pomodoro';
import {MINUTE_MS} from '../../src/domain/time/units';
import {durationsChanged} from '../../src/redux/slice/focusSlice';
import {
  pausePomodoro,
  resumePomodoro,
  skipPomodoroPhase,
  startPomodoro,
  stopPomodoro,
} from '../../src/redux/thunks/pomodoro';
import {FakeDevice} from '../support/FakeDevice';
import {formatDeliveryTimes} from '../support/focusFixtures';
import {launchPhone, type TestPhone} from '../support/TestPhone';

const DEFAULT_END_TIMES =
  '09:25 09:30 09:55 10:00 10:25 10:30 10:55 11:10'.split(' ');

async function startSession(device?: FakeDevice) {
  const phone = await launchPhone(device);
  await phone.dispatch(startPomodoro());
  return phone;
}

function listPendingTimes({device}: TestPhone): string[] {
  return formatDeliveryTimes(device.notificationCenter.getPending());
}

describe('notifications', () => {
  test('every phase end is notified with the app killed, and nothing after the session', async () => {
    const phone = await startSession();
    await phone.advanceTo('2027-01-11T09:01');

    phone.kill();
    await phone.advanceTo('2027-01-12T09:00');

    expect(
      formatDeliveryTimes(phone.device.notificationCenter.getDeliveries()),
    ).toEqual(DEFAULT_END_TIMES);
  });

  test('each one says what comes next', async () => {
    const phone = await launchPhone();
    await phone.dispatch(durationsChanged({longBreakInterval: 2}));

    await phone.dispatch(startPomodoro());

    const texts = phone.device.notificationCenter
      .getPending()
      .map(({request}) => `${request.title}: ${request.body}`);
    expect(texts).toEqual([
      'Time for a short break: Cycle 1 of 2 is done. Rest for 5 min.',
      'Back to focus: Cycle 2 of 2 has started: 25 min.',
      'Time for a long break: Cycle 2 of 2 is done. Rest for 15 min.',
      'Session complete: That was 2 cycles. Start another when you’re ready.',
    ]);
  });

  test('a pause from 09:10 to 09:20 moves the first from 09:25 to 09:35', async () => {
    const phone = await startSession();
    await phone.advanceTo('2027-01-11T09:10');
    await phone.dispatch(pausePomodoro());
    await phone.advanceTo('2027-01-11T09:20');
    await phone.dispatch(resumePomodoro());

    await phone.advanceTo('2027-01-11T09:36');

    expect(
      formatDeliveryTimes(phone.device.notificationCenter.getDeliveries()),
    ).toEqual(['09:35']);
  });

  test('a second Start changes nothing', async () => {
    const phone = await startSession();
    await phone.advanceTime(MINUTE_MS);

    await phone.dispatch(startPomodoro());

    expect(listPendingTimes(phone)).toEqual(DEFAULT_END_TIMES);
  });

  test('Skip reschedules them from the next phase', async () => {
    const phone = await startSession();

    await phone.dispatch(skipPomodoroPhase());

    expect(listPendingTimes(phone)).toEqual(
      '09:05 09:30 09:35 10:00 10:05 10:30 10:45'.split(' '),
    );
  });

  test.each([
    ['Pause', pausePomodoro],
    ['Stop', stopPomodoro],
  ])('%s cancels them', async (_name, createThunk) => {
    const phone = await startSession();

    await phone.dispatch(createThunk());

    expect(listPendingTimes(phone)).toEqual([]);
  });

  test('changed times leave the running session alone', async () => {
    const phone = await startSession();

    await phone.dispatch(durationsChanged({focusMin: 50}));

    expect(listPendingTimes(phone)).toEqual(DEFAULT_END_TIMES);
  });

  test('they are scheduled once the prompt at Start is accepted', async () => {
    const device = new FakeDevice();
    device.notificationCenter.access.permission = 'notDetermined';

    const phone = await startSession(device);

    expect(listPendingTimes(phone)).toEqual(DEFAULT_END_TIMES);
  });
});

describe('the chime', () => {
  test('sounds when a phase ends in the foreground', async () => {
    const phone = await startSession();

    await phone.advanceTo('2027-01-11T09:25');

    expect(await phone.getSettledGains()).toEqual({'phase-chime': 0.6});
  });

  test('does not sound for a phase that ended in the background', async () => {
    const phone = await startSession();
    await phone.setForeground(false);
    await phone.advanceTo('2027-01-11T09:26');

    await phone.setForeground(true);

    expect(await phone.getSettledGains()).toEqual({});
  });

  test('does not sound for Skip', async () => {
    const phone = await startSession();
    await phone.advanceTime(MINUTE_MS);

    await phone.dispatch(skipPomodoroPhase());

    expect(await phone.getSettledGains()).toEqual({});
  });
});

describe('today’s focused time', () => {
  function getFocusedMin({store}: TestPhone): number {
    return selectTodayFocusedMs(store.getState(), Date.now()) / MINUTE_MS;
  }

  test('leaves out breaks', async () => {
    const phone = await startSession();

    await phone.advanceTo('2027-01-11T09:40');

    expect(getFocusedMin(phone)).toBe(35);
  });

  test('leaves out pauses', async () => {
    const phone = await startSession();
    await phone.advanceTo('2027-01-11T09:10');
    await phone.dispatch(pausePomodoro());
    await phone.advanceTo('2027-01-11T09:20');
    await phone.dispatch(resumePomodoro());

    await phone.advanceTo('2027-01-11T09:22');

    expect(getFocusedMin(phone)).toBe(12);
  });

  test('adds up sessions across a relaunch', async () => {
    const phone = await startSession();
    await phone.advanceTo('2027-01-11T09:10');
    await phone.dispatch(stopPomodoro());
    await phone.launch();
    await phone.dispatch(startPomodoro());

    await phone.advanceTo('2027-01-11T09:15');

    expect(getFocusedMin(phone)).toBe(15);
  });

  test('restarts at local midnight', async () => {
    jest.setSystemTime(new Date('2027-01-11T23:50'));
    const phone = await startSession();

    await phone.advanceTo('2027-01-12T00:07');

    expect(getFocusedMin(phone)).toBe(7);
  });
});
