import type {PlaybackItem} from '../../src/domain/playback/playbackItem';
import {selectMixes} from '../../src/redux/selectors/mixes';
import {selectPlaybackCaption} from '../../src/redux/selectors/playback';
import {selectFocusItem} from '../../src/redux/selectors/pomodoro';
import {mixCreated, mixDeleted} from '../../src/redux/slice/mixesSlice';
import {sleepTimerStarted} from '../../src/redux/slice/sleepTimerSlice';
import {playItem} from '../../src/redux/thunks/playback';
import {
  chooseFocusItem,
  pausePomodoro,
  resumePomodoro,
  skipPomodoroPhase,
  startPomodoro,
  stopPomodoro,
} from '../../src/redux/thunks/pomodoro';
import {getGainsAfterRamp} from '../support/focusFixtures';
import {launchPhone} from '../support/TestPhone';

const RAIN: PlaybackItem = {type: 'sound', id: 'rain'};
const PINK_NOISE: PlaybackItem = {type: 'sound', id: 'pink-noise'};

async function startSessionWithRain() {
  const phone = await launchPhone();
  await phone.dispatch(chooseFocusItem(RAIN));
  await phone.dispatch(startPomodoro());
  return phone;
}

test('choosing a focus sound while idle plays nothing', async () => {
  const phone = await launchPhone();

  await phone.dispatch(chooseFocusItem(RAIN));

  expect(await getGainsAfterRamp(phone)).toEqual({});
});

test.each([
  ['09:24', {rain: 0.8}],
  ['09:27', {rain: 0}],
  ['09:31', {rain: 0.8}],
  ['10:56', {}],
])('with the screen locked, the gains at %s are %j', async (time, gains) => {
  const phone = await startSessionWithRain();
  await phone.setForeground(false);

  await phone.advanceTo(`2027-01-11T${time}`);

  expect(await getGainsAfterRamp(phone)).toEqual(gains);
});

test('in a break the player says that it resumes', async () => {
  const phone = await startSessionWithRain();

  await phone.advanceTo('2027-01-11T09:26');

  expect(selectPlaybackCaption(phone.store.getState())).toBe(
    'Resumes after the break',
  );
});

test.each([
  ['Pause', pausePomodoro],
  ['Stop', stopPomodoro],
])('%s stops it', async (_name, createThunk) => {
  const phone = await startSessionWithRain();

  await phone.dispatch(createThunk());

  expect(await getGainsAfterRamp(phone)).toEqual({});
});

test('Resume starts it again', async () => {
  const phone = await startSessionWithRain();
  await phone.dispatch(pausePomodoro());

  await phone.dispatch(resumePomodoro());

  expect(await getGainsAfterRamp(phone)).toEqual({rain: 0.8});
});

test('a sound played by hand wins for the rest of the session', async () => {
  const phone = await startSessionWithRain();
  await phone.dispatch(playItem(PINK_NOISE));

  await phone.dispatch(pausePomodoro());
  await phone.dispatch(skipPomodoroPhase());

  expect(await getGainsAfterRamp(phone)).toEqual({'pink-noise': 0.8});
});

test('the next session plays the focus sound again', async () => {
  const phone = await startSessionWithRain();
  await phone.dispatch(playItem(PINK_NOISE));
  await phone.dispatch(stopPomodoro());

  await phone.dispatch(startPomodoro());

  expect(await getGainsAfterRamp(phone)).toEqual({rain: 0.8});
});

test('an expired sleep timer wins for the rest of the session', async () => {
  const phone = await startSessionWithRain();
  await phone.dispatch(sleepTimerStarted({durationMin: 5, fadeSec: 10}));
  await phone.advanceTo('2027-01-11T09:06');

  await phone.dispatch(pausePomodoro());
  await phone.dispatch(resumePomodoro());

  expect(await getGainsAfterRamp(phone)).toEqual({});
});

test('without a focus sound, playback continues through a break', async () => {
  const phone = await launchPhone();
  await phone.dispatch(playItem(PINK_NOISE));
  await phone.dispatch(startPomodoro());

  await phone.advanceTo('2027-01-11T09:27');

  expect(await getGainsAfterRamp(phone)).toEqual({'pink-noise': 0.8});
});

test('a relaunch during focus starts no sound', async () => {
  const phone = await startSessionWithRain();

  await phone.launch();

  expect(await getGainsAfterRamp(phone)).toEqual({});
});

test('a sound chosen during focus plays once it has downloaded', async () => {
  const phone = await startSessionWithRain();
  phone.device.downloader.completesImmediately = false;
  await phone.dispatch(chooseFocusItem({type: 'sound', id: 'ocean-waves'}));

  await phone.perform(() =>
    phone.device.downloader.getLastRequest().complete(),
  );

  expect(await getGainsAfterRamp(phone)).toEqual({'ocean-waves': 0.8});
});

test('deleting its mix clears the focus sound', async () => {
  const phone = await launchPhone();
  await phone.dispatch(mixCreated('Study', [{soundId: 'rain', volume: 50}]));
  const {id} = selectMixes(phone.store.getState())[0]!;
  await phone.dispatch(chooseFocusItem({type: 'mix', id}));

  await phone.dispatch(mixDeleted(id));

  expect(selectFocusItem(phone.store.getState())).toBeNull();
});
