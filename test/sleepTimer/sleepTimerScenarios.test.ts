import {
  selectIsPlaying,
  selectSleepTimer,
} from '../../src/redux/selectors/playback';
import {mixDeleted} from '../../src/redux/slice/mixesSlice';
import {playbackPaused} from '../../src/redux/slice/playbackSlice';
import {
  sleepTimerCancelled,
  sleepTimerStarted,
} from '../../src/redux/slice/sleepTimerSlice';
import {resumePlayback} from '../../src/redux/thunks/playback';
import {createDevice, playMix, playSound} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';

const HALF_FADED = '2027-01-11T23:27:30';

/** 30 minutes with a 300 s fade, from 23:00, with the screen locked. */
async function startNightTimer() {
  jest.setSystemTime(new Date('2027-01-11T23:00:00'));
  const phone = await launchPhone(createDevice({Night: {rain: 100}}));
  await playMix(phone, 'Night');
  await phone.dispatch(sleepTimerStarted({durationMin: 30, fadeSec: 300}));
  await phone.setForeground(false);
  return {phone, audio: phone.device.audio};
}

test.each([
  ['2027-01-11T23:25:00', 1],
  [HALF_FADED, 0.5],
  ['2027-01-11T23:29:57', 0.01],
])('at %s the fade gain is %d', async (time, expectedGain) => {
  const {phone, audio} = await startNightTimer();

  await phone.advanceTo(time);

  expect(audio.getOutputGains()).toEqual({rain: expectedGain});
});

test('at the end the app holds no stream, session or controls', async () => {
  const {phone, audio} = await startNightTimer();

  await phone.advanceTo('2027-01-11T23:30:01');

  expect(selectIsPlaying(phone.store.getState())).toBe(false);
  expect(audio).toMatchObject({
    context: null,
    sessionMode: 'inactive',
    mediaControls: null,
  });
});

test('the sound does not swell while it stops', async () => {
  const {phone, audio} = await startNightTimer();

  await phone.advanceTo('2027-01-11T23:30:00.100');

  expect(audio.getOutputGains()).toEqual({rain: 0});
});

test('a headset that connects after the end and sends Play starts nothing', async () => {
  const {phone, audio} = await startNightTimer();
  await phone.advanceTo('2027-01-12T02:00:00');

  await phone.perform(() =>
    audio.emit({type: 'remoteCommand', command: 'play'}),
  );

  expect(audio).toMatchObject({context: null, mediaControls: null});
});

test('Play in the morning has fade gain 1', async () => {
  const {phone} = await startNightTimer();
  await phone.advanceTo('2027-01-12T07:00:00');
  await phone.setForeground(true);

  await phone.dispatch(resumePlayback());

  expect(await phone.getSettledGains()).toEqual({rain: 1});
});

test('a call during the fade resumes at the gain of the wall clock', async () => {
  const {phone, audio} = await startNightTimer();
  await phone.advanceTo('2027-01-11T23:26:00');
  await phone.perform(() => audio.emit({type: 'interruptionBegan'}));
  await phone.advanceTo('2027-01-11T23:29:00');

  await phone.perform(() =>
    audio.emit({type: 'interruptionEnded', mayResume: true}),
  );

  expect((await phone.getSettledGains()).rain).toBeCloseTo(0.2);
});

test('cancelling during the fade ramps back up over 2 s', async () => {
  const {phone, audio} = await startNightTimer();
  await phone.advanceTo(HALF_FADED);
  await phone.dispatch(sleepTimerCancelled());

  await phone.advanceTime(1000);
  expect(audio.getOutputGains()).toEqual({rain: 0.75});

  await phone.advanceTime(1000);
  expect(audio.getOutputGains()).toEqual({rain: 1});
});

test('a cancelled timer does not stop playback', async () => {
  const {phone, audio} = await startNightTimer();
  await phone.dispatch(sleepTimerCancelled());

  await phone.advanceTo('2027-01-12T07:00:00');

  expect(audio.getOutputGains()).toEqual({rain: 1});
});

test('a new item takes the current fade gain', async () => {
  const {phone} = await startNightTimer();
  await phone.advanceTo(HALF_FADED);

  await playSound(phone, 'pink-noise');

  expect((await phone.getSettledGains())['pink-noise']).toBeCloseTo(0.5);
});

test('the countdown continues through a manual pause', async () => {
  const {phone} = await startNightTimer();
  await phone.dispatch(playbackPaused());
  await phone.advanceTo(HALF_FADED);

  await phone.dispatch(resumePlayback());

  expect((await phone.getSettledGains()).rain).toBeCloseTo(0.5);
});

test('a timer that ran out while paused does not affect lock-screen Play', async () => {
  const {phone, audio} = await startNightTimer();
  await phone.dispatch(playbackPaused());
  await phone.advanceTo('2027-01-12T01:00:00');

  await phone.perform(() =>
    audio.emit({type: 'remoteCommand', command: 'play'}),
  );

  expect(await phone.getSettledGains()).toEqual({rain: 1});
});

test('a timer that ran out while the app was not running is cleared at launch', async () => {
  const {phone} = await startNightTimer();
  phone.kill();
  await phone.advanceTo('2027-01-12T07:00:00');

  await phone.launch();

  expect(selectSleepTimer(phone.store.getState())).toBeNull();
});

test('the timer continues when the playing mix is deleted', async () => {
  const {phone} = await startNightTimer();

  await phone.dispatch(mixDeleted('Night'));

  expect(selectSleepTimer(phone.store.getState())).not.toBeNull();
});

test('the fade is at most as long as the timer', async () => {
  const {phone} = await startNightTimer();

  await phone.dispatch(sleepTimerStarted({durationMin: 5, fadeSec: 600}));

  expect(selectSleepTimer(phone.store.getState())?.fadeSec).toBe(300);
});
