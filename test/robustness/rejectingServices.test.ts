import {selectAlarms} from '../../src/redux/selectors/alarms';
import {selectMixes} from '../../src/redux/selectors/mixes';
import {toastDismissed} from '../../src/redux/slice/toastSlice';
import {createBlockingDevice} from '../support/focusFixtures';
import {getToastMessage} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';
import {
  expectEnabledAlarmsToBeScheduled,
  expectNoPlayingStateWithoutSound,
} from './invariants';
import {runStep, type Step} from './randomSteps';

// With `choice` 4 the sound is Wind, which is not bundled, and the alarm repeats weekly.
const CHOICE = 4;

const CASES: [method: string, step: Step['name'], expectedMessage: RegExp][] = [
  ['decodeSource', 'playSound', /couldn’t be played/],
  ['openStream', 'togglePlayback', /Sound isn’t available/],
  ['setSessionMode', 'togglePlayback', /Sound isn’t available/],
  ['setMediaControls', 'togglePlayback', /Sound isn’t available/],
  ['downloadFile', 'download', /download/i],
  ['writeFile', 'download', /couldn’t be saved/],
  ['getFreeSpaceBytes', 'download', /download/i],
  ['setItem', 'setMasterVolume', /couldn’t be saved/],
  ['scheduleNotification', 'startPomodoro', /notification|silent/i],
  ['applyAlarms', 'addAlarm', /may not ring/],
  ['getReport', 'addAlarm', /may not ring/],
  ['setNextAlarm', 'addAlarm', /widget/],
  ['applyBlockPlan', 'lockIn', /block/i],
];

async function runStepWhileRejecting(method: string, name: Step['name']) {
  const phone = await launchPhone(createBlockingDevice());
  for (const setupName of ['playSound', 'saveDraft', 'addAlarm'] as const) {
    await runStep(phone, {name: setupName, choice: 1});
  }
  await phone.launch();
  await phone.dispatch(toastDismissed());

  phone.device.rejectingMethods.add(method);
  await runStep(phone, {name, choice: CHOICE});
  return phone;
}

test.each(CASES)(
  'when %s rejects during %s, a message says so',
  async (method, name, expectedMessage) => {
    const phone = await runStepWhileRejecting(method, name);

    expect(getToastMessage(phone)).toMatch(expectedMessage);
    expectNoPlayingStateWithoutSound(phone);
  },
);

test.each(CASES)(
  'when %s rejects during %s, the next launch has lost nothing',
  async (method, name) => {
    const phone = await runStepWhileRejecting(method, name);
    const expectedAlarms = selectAlarms(phone.store.getState());

    phone.device.rejectingMethods.clear();
    await phone.launch();

    expect(selectMixes(phone.store.getState())).toHaveLength(1);
    expect(selectAlarms(phone.store.getState())).toEqual(expectedAlarms);
    expectEnabledAlarmsToBeScheduled(phone);
  },
);
