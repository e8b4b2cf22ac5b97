import fc from 'fast-check';
import {getAlarmSettings} from '../../src/domain/alarms/alarm';
import {selectAlarms} from '../../src/redux/selectors/alarms';
import {selectMixes} from '../../src/redux/selectors/mixes';
import type {FakeDevice} from '../support/FakeDevice';
import {createBlockingDevice} from '../support/focusFixtures';
import {createDevice} from '../support/playbackSetup';
import {launchPhone, type TestPhone} from '../support/TestPhone';
import {
  expectEnabledAlarmsToBeScheduled,
  expectNoPlayingStateWithoutSound,
  expectNoSoundWithoutPlayingState,
  expectOutputToMatchScreen,
  expectShieldToMatchBlock,
} from './invariants';
import {
  ALL_STEPS,
  createStepsArbitrary,
  PLAYBACK_STEPS,
  runStep,
} from './randomSteps';

const PARAMETERS = {
  seed: Number(process.env.WALK_SEED ?? 2027),
  numRuns: Number(process.env.WALK_RUNS ?? 40),
};
const START_TIME = new Date('2027-01-11T09:00:00');
const WALK_TIMEOUT_MS = PARAMETERS.numRuns * 5000;
// Outlasts the slowest ramp, the recovery from a cancelled fade.
const RAMP_TIMEOUT_MS = 2100;

function createAlarmKitDevice(): FakeDevice {
  const device = createBlockingDevice();
  device.alarmSystem.alarmKit.authorization = 'authorized';
  return device;
}

function listUserData(phone: TestPhone) {
  const state = phone.store.getState();
  return {
    mixes: selectMixes(state),
    alarms: selectAlarms(state).map(getAlarmSettings),
  };
}

test(
  'the output always equals what the screen shows',
  () =>
    fc.assert(
      fc.asyncProperty(createStepsArbitrary(PLAYBACK_STEPS), async steps => {
        jest.setSystemTime(START_TIME);
        const phone = await launchPhone(
          createDevice({Night: {rain: 70, cafe: 30, 'brown-noise': 0}}),
        );
        for (const step of steps) {
          await runStep(phone, step);
          await phone.advanceTime(RAMP_TIMEOUT_MS);
          expectOutputToMatchScreen(phone);
        }
        phone.kill();
      }),
      PARAMETERS,
    ),
  WALK_TIMEOUT_MS,
);

test.each([
  ['iOS with notifications', () => createBlockingDevice()],
  ['iOS with AlarmKit', createAlarmKitDevice],
  ['Android', () => createBlockingDevice({}, 'android')],
])(
  'on %s, the device follows the state through any actions, events and kills',
  (_name, createWalkDevice) =>
    fc.assert(
      fc.asyncProperty(createStepsArbitrary(ALL_STEPS), async steps => {
        jest.setSystemTime(START_TIME);
        const phone = await launchPhone(createWalkDevice());
        for (const step of steps) {
          await runStep(phone, step);
          await phone.advanceTime(RAMP_TIMEOUT_MS);
          expectNoSoundWithoutPlayingState(phone);
          expectNoPlayingStateWithoutSound(phone);
          expectShieldToMatchBlock(phone);
          expectEnabledAlarmsToBeScheduled(phone);
        }

        const expectedData = listUserData(phone);
        await phone.launch();
        expect(listUserData(phone)).toEqual(expectedData);
        phone.kill();
      }),
      PARAMETERS,
    ),
  WALK_TIMEOUT_MS,
);

test(
  'a launch repairs a kill that came between any two device calls',
  () =>
    fc.assert(
      fc.asyncProperty(
        createStepsArbitrary(ALL_STEPS),
        fc.nat(12),
        async (steps, callCount) => {
          jest.setSystemTime(START_TIME);
          const phone = await launchPhone(createBlockingDevice());
          for (const [index, step] of steps.entries()) {
            if (index % 3 > 0) {
              await runStep(phone, step);
              continue;
            }
            const {mixes, alarms} = listUserData(phone);
            phone.killAfterDeviceCalls(callCount);
            await runStep(phone, step);
            await phone.launch();

            expect(listUserData(phone).mixes.length).toBeGreaterThanOrEqual(
              mixes.length - Number(step.name === 'deleteMix'),
            );
            expect(listUserData(phone).alarms.length).toBeGreaterThanOrEqual(
              alarms.length - Number(step.name === 'deleteAlarm'),
            );
            expectShieldToMatchBlock(phone);
            expectEnabledAlarmsToBeScheduled(phone);
          }
          phone.kill();
        },
      ),
      PARAMETERS,
    ),
  WALK_TIMEOUT_MS,
);
