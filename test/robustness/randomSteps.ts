import fc from 'fast-check';
import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarms/alarm';
import {MINUTE_MS} from '../../src/domain/time/units';
import {
  selectAlarms,
  selectRingingAlarm,
} from '../../src/redux/selectors/alarms';
import {selectMixes} from '../../src/redux/selectors/mixes';
import {
  alarmAnswered,
  alarmSwitchedOff,
} from '../../src/redux/slice/alarmsSlice';
import {blockOptionsChanged} from '../../src/redux/slice/blockingSlice';
import {
  downloadCancelled,
  downloadsRemoved,
} from '../../src/redux/slice/downloadsSlice';
import {mixDeleted, mixEdited} from '../../src/redux/slice/mixesSlice';
import {layerRemoved, volumeChanged} from '../../src/redux/slice/playbackSlice';
import {
  cellularDownloadsChanged,
  allowsOtherAudioChanged,
} from '../../src/redux/slice/settingsSlice';
import {
  sleepTimerCancelled,
  sleepTimerStarted,
} from '../../src/redux/slice/sleepTimerSlice';
import type {RootState} from '../../src/redux/store';
import {deleteAlarm, saveAlarm} from '../../src/redux/thunks/alarms';
import {lockIn, stopBlock} from '../../src/redux/thunks/blocking';
import {
  removeAllDownloads,
  requestDownloads,
} from '../../src/redux/thunks/downloads';
import {saveDraftAsMix, saveMixChanges} from '../../src/redux/thunks/mixes';
import {
  addLayer,
  discardDraft,
  editMix,
  playItem,
  startNewMix,
  togglePlayback,
} from '../../src/redux/thunks/playback';
import {
  chooseFocusItem,
  pausePomodoro,
  resumePomodoro,
  skipPomodoroPhase,
  startPomodoro,
  stopPomodoro,
} from '../../src/redux/thunks/pomodoro';
import type {OutputEvent} from '../../src/services/audioEngine/AudioOutput';
import type {TestPhone} from '../support/TestPhone';

/** `choice` selects the step's arguments. */
type StepRunner = (phone: TestPhone, choice: number) => Promise<void>;
type Action = Parameters<TestPhone['dispatch']>[0];

const SOUND_IDS = [
  'rain',
  'brown-noise',
  'pink-noise',
  'cafe',
  'wind',
  'soft-piano',
];

function pickElement<Element>(
  elements: readonly Element[],
  choice: number,
): Element {
  return elements[choice % elements.length]!;
}

const pickSoundId = (choice: number) => pickElement(SOUND_IDS, choice);
const pickMixId = (state: RootState, choice: number) =>
  pickElement(selectMixes(state), choice)?.id ?? 'absent';
const pickAlarmId = (state: RootState, choice: number) =>
  pickElement(selectAlarms(state), choice)?.id ?? 'absent';

/** The user has to open the app to act in it. */
function createUserStep(
  createAction: (choice: number, state: RootState) => Action,
): StepRunner {
  return async (phone, choice) => {
    await phone.setForeground(true);
    await phone.dispatch(createAction(choice, phone.store.getState()));
  };
}

function createOutputStep(
  createEvent: (choice: number) => OutputEvent,
): StepRunner {
  return (phone, choice) =>
    phone.perform(() => phone.device.audio.emit(createEvent(choice)));
}

export const PLAYBACK_STEPS = {
  playSound: createUserStep(choice =>
    playItem({type: 'sound', id: pickSoundId(choice)}),
  ),
  playMix: createUserStep((choice, state) =>
    playItem({type: 'mix', id: pickMixId(state, choice)}),
  ),
  togglePlayback: createUserStep(togglePlayback),
  addLayer: createUserStep(choice => addLayer(pickSoundId(choice))),
  removeLayer: createUserStep(choice => layerRemoved(pickSoundId(choice))),
  setLayerVolume: createUserStep(choice =>
    volumeChanged({soundId: pickSoundId(choice), volume: choice % 101}),
  ),
  setMasterVolume: createUserStep(choice =>
    volumeChanged({soundId: null, volume: choice % 101}),
  ),
  startTimer: createUserStep(choice =>
    sleepTimerStarted({
      durationMin: 5 + (choice % 20),
      fadeSec: 10 + (choice % 590),
    }),
  ),
  cancelTimer: createUserStep(() => sleepTimerCancelled()),
  beginCall: createOutputStep(() => ({type: 'interruptionBegan'})),
  endCall: createOutputStep(choice => ({
    type: 'interruptionEnded',
    mayResume: choice % 4 > 0,
  })),
  disconnectHeadphones: createOutputStep(() => ({
    type: 'headphonesDisconnected',
  })),

  useLockScreen: createOutputStep(choice => ({
    type: 'remoteCommand',
    command: pickElement(['play', 'pause', 'stop'] as const, choice),
  })),
  async lockScreenAndWait(phone, choice) {
    await phone.setForeground(false);
    await phone.advanceTime((choice % 15) * MINUTE_MS);
  },
  relaunch: phone => phone.launch(),
} satisfies Record<string, StepRunner>;

export const ALL_STEPS = {
  ...PLAYBACK_STEPS,
  startNewMix: createUserStep(choice => startNewMix(pickSoundId(choice))),
  editMix: createUserStep((choice, state) => editMix(pickMixId(state, choice))),
  saveDraft: createUserStep(choice => saveDraftAsMix(`Mix ${choice} 🌙`)),
  saveMixChanges: createUserStep(saveMixChanges),
  discardDraft: createUserStep(discardDraft),
  renameMix: createUserStep((choice, state) =>
    mixEdited({
      id: pickMixId(state, choice),
      name: pickElement(['雨', ' ', 'x'.repeat(41)], choice),
    }),
  ),
  deleteMix: createUserStep((choice, state) =>
    mixDeleted(pickMixId(state, choice)),
  ),
  download: createUserStep(choice => requestDownloads([pickSoundId(choice)])),
  cancelDownload: createUserStep(choice =>
    downloadCancelled(pickSoundId(choice)),
  ),
  removeDownload: createUserStep(choice =>
    downloadsRemoved([pickSoundId(choice)]),
  ),
  removeAllDownloads: createUserStep(removeAllDownloads),
  setCellularDownloads: createUserStep(choice =>
    cellularDownloadsChanged(choice % 2 === 0),
  ),
  setMixing: createUserStep(choice =>
    allowsOtherAudioChanged(choice % 2 === 0),
  ),
  chooseFocusSound: createUserStep(choice =>
    chooseFocusItem({type: 'sound', id: pickSoundId(choice)}),
  ),
  chooseFocusMix: createUserStep((choice, state) =>
    chooseFocusItem({type: 'mix', id: pickMixId(state, choice)}),
  ),
  startPomodoro: createUserStep(startPomodoro),
  controlPomodoro: createUserStep(choice =>
    pickElement(
      [pausePomodoro, resumePomodoro, skipPomodoroPhase, stopPomodoro],
      choice,
    )(),
  ),
  setBlockOptions: createUserStep(choice =>
    blockOptionsChanged({
      intensity: pickElement(['gentle', 'firm', 'locked'] as const, choice),
      mode: pickElement(['fixed', 'focusPhases'] as const, choice),
      durationMin: 5 + (choice % 30),
    }),
  ),
  lockIn: createUserStep(lockIn),
  stopBlock: createUserStep(stopBlock),
  addAlarm: createUserStep(choice => {
    const time = new Date(Date.now() + (1 + (choice % 20)) * MINUTE_MS);
    const repeatDays = pickElement(
      [[], [time.getDay()], [0, 1, 2, 3, 4, 5, 6]],
      choice,
    );
    return saveAlarm({
      ...DEFAULT_ALARM_SETTINGS,
      hour: time.getHours(),
      minute: time.getMinutes(),
      repeatDays,
      soundId: pickSoundId(choice),
    });
  }),
  switchAlarmOff: createUserStep((choice, state) =>
    alarmSwitchedOff(pickAlarmId(state, choice)),
  ),
  deleteAlarm: createUserStep((choice, state) =>
    deleteAlarm(pickAlarmId(state, choice)),
  ),
  answerAlarm: createUserStep((choice, state) =>
    alarmAnswered(
      selectRingingAlarm(state)?.id ?? 'absent',
      pickElement(['stop', 'snooze'] as const, choice),
    ),
  ),
  changeNetwork: (phone, choice) =>
    phone.perform(() =>
      phone.device.network.setNetworkType(
        pickElement(['wifi', 'wifi', 'cellular', 'offline'] as const, choice),
      ),
    ),
  wait: (phone, choice) => phone.advanceTime((choice % 30) * MINUTE_MS),
  async setClock(phone, choice) {
    await phone.setForeground(false);
    const offsetMs =
      pickElement([-90, -5, 5, 90, 60 * 24 * 3], choice) * MINUTE_MS;
    phone.device.audio.context?.ignoreClockChange(offsetMs);
    jest.setSystemTime(Date.now() + offsetMs);
    await phone.setForeground(true);
  },
} satisfies Record<string, StepRunner>;

export interface Step {
  name: keyof typeof ALL_STEPS;
  choice: number;
}

export function createStepsArbitrary(
  steps: Partial<typeof ALL_STEPS>,
): fc.Arbitrary<Step[]> {
  const names = Object.keys(steps) as Step['name'][];
  return fc.array(
    fc.record({name: fc.constantFrom(...names), choice: fc.nat(9999)}),
    {maxLength: 40, size: 'max'},
  );
}

export function runStep(phone: TestPhone, {name, choice}: Step): Promise<void> {
  return ALL_STEPS[name](phone, choice);
}
