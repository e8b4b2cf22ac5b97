import type {BlockOptions} from '../../src/domain/blocking/block';
import {formatClockTime} from '../../src/domain/time/format';
import {SECOND_MS} from '../../src/domain/time/units';
import {selectBlock} from '../../src/redux/selectors/blocking';
import {selectSessionStatus} from '../../src/redux/selectors/pomodoro';
import {blockOptionsChanged} from '../../src/redux/slice/blockingSlice';
import {durationsChanged} from '../../src/redux/slice/focusSlice';
import {lockIn, stopBlock} from '../../src/redux/thunks/blocking';
import {
  pausePomodoro,
  resumePomodoro,
  skipPomodoroPhase,
  startPomodoro,
  stopPomodoro,
} from '../../src/redux/thunks/pomodoro';
import {VIDEO_APP} from '../fakes/FakeNativeBlocker';
import {createBlockingDevice} from '../support/focusFixtures';
import {launchPhone, type TestPhone} from '../support/TestPhone';

const FOCUS_WINDOWS = [
  '09:00-09:25',
  '09:30-09:55',
  '10:00-10:25',
  '10:30-10:55',
];

async function startBlock(options: Partial<BlockOptions> = {}) {
  const phone = await launchPhone(createBlockingDevice(options));
  await phone.dispatch(lockIn());
  return phone;
}

function listPlannedWindows({device}: TestPhone): string[] {
  return (device.nativeBlocker.plan?.windows ?? []).map(({startSec, endSec}) =>
    [startSec, endSec]
      .map(timeSec => formatClockTime(timeSec * SECOND_MS, true))
      .join('-'),
  );
}

describe('a fixed block', () => {
  test.each([
    ['00:05', true],
    ['00:21', false],
  ])(
    'Locked from 23:50 to 00:20 with the app killed shields at %s: %s',
    async (time, isShielded) => {
      jest.setSystemTime(new Date('2027-01-11T23:50'));
      const phone = await startBlock({intensity: 'locked', durationMin: 30});
      phone.kill();

      await phone.advanceTo(`2027-01-12T${time}`);

      expect(phone.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(isShielded);
    },
  );

  test('ignores the Pomodoro', async () => {
    const phone = await startBlock({intensity: 'locked'});

    await phone.dispatch(startPomodoro());
    await phone.dispatch(skipPomodoroPhase());
    await phone.dispatch(stopPomodoro());

    expect(selectSessionStatus(phone.store.getState())).toBe('idle');
    expect(listPlannedWindows(phone)).toEqual(['09:00-09:45']);
  });

  test.each([
    ['gentle', []],
    ['firm', []],
    ['locked', ['09:00-09:45']],
  ] as const)('after Stop, %s leaves %j', async (intensity, windows) => {
    const phone = await startBlock({intensity});

    await phone.dispatch(stopBlock());

    expect(listPlannedWindows(phone)).toEqual(windows);
  });

  test('is not replaced by a second Lock in', async () => {
    const phone = await startBlock();
    await phone.dispatch(blockOptionsChanged({durationMin: 5}));

    await phone.dispatch(lockIn());

    expect(listPlannedWindows(phone)).toEqual(['09:00-09:45']);
  });

  test('of 5 minutes is monitored by an interval above the minimum of iOS', async () => {
    const phone = await startBlock({durationMin: 5});

    expect(phone.device.nativeBlocker.plan?.activities[0]).toMatchObject({
      startSec: Date.parse('2027-01-11T08:49') / SECOND_MS,
      endSec: Date.parse('2027-01-11T09:05') / SECOND_MS,
    });
  });

  test('hands Gentle’s 10 s wait to the system', async () => {
    const phone = await startBlock({intensity: 'gentle'});

    expect(phone.device.nativeBlocker.plan).toMatchObject({
      intensity: 'gentle',
      dismissDelaySec: 10,
    });
  });
});

describe('a block during focus phases', () => {
  const mode = 'focusPhases';

  test('starts a session and covers its focus phases', async () => {
    const phone = await startBlock({mode});

    expect(selectSessionStatus(phone.store.getState())).toBe('running');
    expect(listPlannedWindows(phone)).toEqual(FOCUS_WINDOWS);
  });

  test('resumes a paused session', async () => {
    const phone = await launchPhone(createBlockingDevice({mode}));
    await phone.dispatch(startPomodoro());
    await phone.advanceTo('2027-01-11T09:10');
    await phone.dispatch(pausePomodoro());
    await phone.advanceTo('2027-01-11T09:20');

    await phone.dispatch(lockIn());

    expect(listPlannedWindows(phone)[0]).toBe('09:20-09:35');
  });

  test('starts a new session from the long break', async () => {
    const phone = await launchPhone(createBlockingDevice({mode}));
    await phone.dispatch(startPomodoro());
    await phone.advanceTo('2027-01-11T11:00');

    await phone.dispatch(lockIn());

    expect(listPlannedWindows(phone)[0]).toBe('11:00-11:25');
  });

  test('keeps the shield for 240 minutes of a pause in focus', async () => {
    const phone = await startBlock({mode});
    await phone.advanceTo('2027-01-11T09:10');

    await phone.dispatch(pausePomodoro());

    expect(listPlannedWindows(phone)).toEqual(['09:10-13:10']);
  });

  test('shields nothing while a break is paused', async () => {
    const phone = await startBlock({mode});
    await phone.advanceTo('2027-01-11T09:27');

    await phone.dispatch(pausePomodoro());

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('returns after a paused break is resumed', async () => {
    const phone = await startBlock({mode});
    await phone.advanceTo('2027-01-11T09:27');
    await phone.dispatch(pausePomodoro());
    await phone.advanceTo('2027-01-11T09:37');

    await phone.dispatch(resumePomodoro());

    expect(listPlannedWindows(phone)[0]).toBe('09:40-10:05');
  });

  test('ends when the session is stopped', async () => {
    const phone = await startBlock({mode});

    await phone.dispatch(stopPomodoro());

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('does not carry over to the next session', async () => {
    const phone = await startBlock({mode});
    await phone.advanceTo('2027-01-11T11:10');

    await phone.dispatch(startPomodoro());

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('when Locked, refuses Pause, Skip and Stop in a break', async () => {
    const phone = await startBlock({mode, intensity: 'locked'});
    await phone.advanceTo('2027-01-11T09:27');

    await phone.dispatch(pausePomodoro());
    await phone.dispatch(skipPomodoroPhase());
    await phone.dispatch(stopPomodoro());

    expect(selectSessionStatus(phone.store.getState())).toBe('running');
    expect(listPlannedWindows(phone)).toEqual(FOCUS_WINDOWS);
  });

  test('when Locked, ends with the last focus phase within 240 minutes', async () => {
    const device = createBlockingDevice({mode, intensity: 'locked'});
    const phone = await launchPhone(device);
    await phone.dispatch(durationsChanged({focusMin: 90}));

    await phone.dispatch(lockIn());

    expect(listPlannedWindows(phone)).toEqual(['09:00-10:30', '10:35-12:05']);
  });
});

describe('recovery', () => {
  test('a relaunch restores a plan that the system lost', async () => {
    const phone = await startBlock();
    phone.device.nativeBlocker.plan = null;

    await phone.launch();

    expect(listPlannedWindows(phone)).toEqual(['09:00-09:45']);
  });

  test('a launch in the background leaves the plan alone', async () => {
    const phone = await startBlock();
    phone.device.nativeBlocker.failingMethods.add('applyBlockPlan');

    await phone.launch({isInForeground: false});

    expect(listPlannedWindows(phone)).toEqual(['09:00-09:45']);
  });

  test('a plan without a stored block is cleared at launch', async () => {
    const phone = await startBlock();
    phone.device.storage.items.delete('focus');

    await phone.launch();

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('a Stop that failed is repeated on return to the foreground', async () => {
    const phone = await startBlock();
    const {failingMethods} = phone.device.nativeBlocker;
    failingMethods.add('clearBlockPlan');
    await phone.dispatch(stopBlock());
    failingMethods.clear();

    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('a Locked block outlasts a launch that reads no access', async () => {
    const phone = await startBlock({intensity: 'locked'});
    phone.device.nativeBlocker.accessStatus = 'notDetermined';

    await phone.launch();

    expect(selectBlock(phone.store.getState())).not.toBeNull();
    expect(listPlannedWindows(phone)).toEqual(['09:00-09:45']);
  });

  test('an outdated plan is cleared while access is off', async () => {
    const phone = await startBlock({mode: 'focusPhases'});
    phone.device.nativeBlocker.accessStatus = 'denied';

    await phone.dispatch(skipPomodoroPhase());

    expect(listPlannedWindows(phone)).toEqual([]);
  });

  test('a block whose status cannot be confirmed leaves no shield', async () => {
    const phone = await launchPhone(createBlockingDevice());
    phone.device.nativeBlocker.failingMethods.add('getBlockStatus');

    await phone.dispatch(lockIn());

    expect(listPlannedWindows(phone)).toEqual([]);
  });
});
