import {selectIsPlaying} from '../../src/redux/selectors/playback';
import {playbackPaused} from '../../src/redux/slice/playbackSlice';
import {allowsOtherAudioChanged} from '../../src/redux/slice/settingsSlice';
import {sleepTimerStarted} from '../../src/redux/slice/sleepTimerSlice';
import type {OutputEvent} from '../../src/services/audioEngine/AudioOutput';
import {createDevice, getToastMessage, playMix} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';

const MIX_GAINS = {'brown-noise': 0.8, rain: 0.4, 'pink-noise': 0.6};
const CALL_BEGAN: OutputEvent = {type: 'interruptionBegan'};
const CALL_ENDED: OutputEvent = {type: 'interruptionEnded', mayResume: true};

async function playWithScreenLocked() {
  const phone = await launchPhone(
    createDevice({Night: {'brown-noise': 80, rain: 40, 'pink-noise': 60}}),
  );
  await playMix(phone, 'Night');
  await phone.advanceTime(1000);
  await phone.setForeground(false);
  const {audio} = phone.device;
  return {
    phone,
    audio,
    emit: (event: OutputEvent) => phone.perform(() => audio.emit(event)),
  };
}

describe('a call', () => {
  test('silences playback', async () => {
    const {phone, audio, emit} = await playWithScreenLocked();

    await emit(CALL_BEGAN);

    expect(audio.getOutputGains()).toEqual({});
    expect(selectIsPlaying(phone.store.getState())).toBe(false);
  });

  test('keeps the session and the controls, which resuming in the background needs', async () => {
    const {audio, emit} = await playWithScreenLocked();

    await emit(CALL_BEGAN);

    expect(audio.sessionMode).toBe('exclusive');
    expect(audio.mediaControls).toMatchObject({isPlaying: false});
  });

  test('that ends with "may resume" returns every layer at its gain', async () => {
    const {phone, emit} = await playWithScreenLocked();
    await emit(CALL_BEGAN);

    await emit(CALL_ENDED);

    expect(await phone.getSettledGains()).toEqual(MIX_GAINS);
  });

  test('that ends without "may resume" leaves playback paused', async () => {
    const {phone, emit} = await playWithScreenLocked();
    await emit(CALL_BEGAN);

    await emit({type: 'interruptionEnded', mayResume: false});

    expect(await phone.getSettledGains()).toEqual({});
    expect(selectIsPlaying(phone.store.getState())).toBe(false);
  });

  test.each<[string, OutputEvent]>([
    ['a pause', {type: 'remoteCommand', command: 'pause'}],
    ['a headphone disconnect', {type: 'headphonesDisconnected'}],
  ])('is not followed by playback after %s', async (_name, event) => {
    const {phone, emit} = await playWithScreenLocked();
    await emit(CALL_BEGAN);
    await emit(event);

    await emit(CALL_ENDED);

    expect(await phone.getSettledGains()).toEqual({});
  });

  test('is not followed by playback after the sleep timer ran out', async () => {
    const {phone, emit} = await playWithScreenLocked();
    await phone.dispatch(sleepTimerStarted({durationMin: 5, fadeSec: 10}));
    await emit(CALL_BEGAN);
    await phone.advanceTime(6 * 60_000);

    await emit(CALL_ENDED);

    expect(phone.device.audio.context).toBeNull();
  });

  test('that began while paused does not start playback', async () => {
    const {phone, emit} = await playWithScreenLocked();
    await phone.dispatch(playbackPaused());
    await emit(CALL_BEGAN);

    await emit(CALL_ENDED);

    expect(await phone.getSettledGains()).toEqual({});
  });
});

test('disconnecting headphones silences playback without a ramp', async () => {
  const {phone, audio, emit} = await playWithScreenLocked();

  await emit({type: 'headphonesDisconnected'});

  expect(audio.context).toBeNull();
  expect(selectIsPlaying(phone.store.getState())).toBe(false);
});

describe('an output stream that dies', () => {
  test('is replaced on return to the foreground', async () => {
    const {phone, audio} = await playWithScreenLocked();
    audio.context!.state = 'suspended';

    await phone.setForeground(true);

    expect(await phone.getSettledGains()).toEqual(MIX_GAINS);
  });

  test('and cannot be replaced ends playback with a message', async () => {
    const {phone, audio} = await playWithScreenLocked();
    audio.context!.state = 'suspended';
    audio.canOpenStream = false;

    await phone.setForeground(true);

    expect(selectIsPlaying(phone.store.getState())).toBe(false);
    expect(getToastMessage(phone)).toMatch(/Sound isn’t available/);
  });
});

describe('the lock-screen controls', () => {
  test('show the title and the scene of the mix', async () => {
    const {audio} = await playWithScreenLocked();

    expect(audio.mediaControls).toEqual({
      title: 'Night',
      artworkId: 'rain',
      isPlaying: true,
    });
  });

  test('resume after their own pause', async () => {
    const {phone, emit} = await playWithScreenLocked();
    await emit({type: 'remoteCommand', command: 'pause'});
    expect(await phone.getSettledGains()).toEqual({});

    await emit({type: 'remoteCommand', command: 'play'});

    expect(await phone.getSettledGains()).toEqual(MIX_GAINS);
  });

  test('disappear on Stop', async () => {
    const {audio, emit} = await playWithScreenLocked();

    await emit({type: 'remoteCommand', command: 'stop'});

    expect(audio.mediaControls).toBeNull();
  });
});

test('"Play alongside other apps" changes the session while playing', async () => {
  const {phone, audio} = await playWithScreenLocked();

  await phone.dispatch(allowsOtherAudioChanged(true));

  expect(audio.sessionMode).toBe('mixing');
  expect(audio.getOutputGains()).toEqual(MIX_GAINS);
});

test('an hour of playback changes no state and writes nothing', async () => {
  const {phone} = await playWithScreenLocked();
  await phone.dispatch(sleepTimerStarted({durationMin: 480, fadeSec: 300}));
  const storeListener = jest.fn();
  phone.store.subscribe(storeListener);
  phone.device.storage.writeCount = 0;

  await phone.advanceTime(60 * 60_000);

  expect(storeListener).not.toHaveBeenCalled();
  expect(phone.device.storage.writeCount).toBe(0);
});
