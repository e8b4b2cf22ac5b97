import {BUNDLED_SOUNDS} from '../../src/domain/library/catalog';
import {selectDownloadState} from '../../src/redux/selectors/downloads';
import {selectIsPlaying} from '../../src/redux/selectors/playback';
import {downloadsRemoved} from '../../src/redux/slice/downloadsSlice';
import {
  playbackPaused,
  soundTouched,
  volumeChanged,
} from '../../src/redux/slice/playbackSlice';
import {playItem, resumePlayback} from '../../src/redux/thunks/playback';
import {
  createDevice,
  downloadSounds,
  getToastMessage,
  playMix,
  playSound,
} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';

describe('a bundled sound', () => {
  test('has the gain layer volume × master volume', async () => {
    const phone = await launchPhone(createDevice({Quiet: {rain: 40}}));
    await playMix(phone, 'Quiet');

    await phone.dispatch(volumeChanged({soundId: null, volume: 50}));

    expect(await phone.getSettledGains()).toEqual({rain: 0.2});
  });

  test('does not start by itself after a relaunch', async () => {
    const phone = await launchPhone(createDevice());
    await playSound(phone, 'rain');

    await phone.launch();

    expect(await phone.getSettledGains()).toEqual({});
    expect(phone.device.audio.sessionMode).toBe('inactive');
  });

  test('is decoded at launch, so that resuming decodes nothing', async () => {
    const phone = await launchPhone(createDevice());
    await playSound(phone, 'rain');
    await phone.launch();
    const decodeCount = phone.device.audio.decodedSoundIds.length;

    await phone.dispatch(resumePlayback());

    expect(await phone.getSettledGains()).toEqual({rain: 1});
    expect(phone.device.audio.decodedSoundIds).toHaveLength(decodeCount);
  });

  test('is decoded from the start of a touch, so that the tap decodes nothing', async () => {
    const phone = await launchPhone(createDevice());
    await playSound(phone, 'rain');
    await phone.dispatch(soundTouched('pink-noise'));
    phone.device.audio.decodedSoundIds.length = 0;

    await playSound(phone, 'pink-noise');

    expect(await phone.getSettledGains()).toEqual({'pink-noise': 1});
    expect(phone.device.audio.decodedSoundIds).toEqual([]);
  });

  test('resumes from the position at which it was paused', async () => {
    const phone = await launchPhone(createDevice());
    await playSound(phone, 'rain');
    await phone.advanceTime(12_000);
    await phone.dispatch(playbackPaused());
    await phone.advanceTime(60_000);

    await phone.dispatch(resumePlayback());

    const [source] = phone.device.audio.listSources();
    expect(source?.startOffsetSec).toBeCloseTo(source!.loopStart + 12);
  });

  test('that does not decode gives a message and is not shown as playing', async () => {
    const device = createDevice();
    device.audio.undecodableSoundIds.add('rain');
    const phone = await launchPhone(device);

    await playSound(phone, 'rain');

    expect(selectIsPlaying(phone.store.getState())).toBe(false);
    expect(getToastMessage(phone)).toBe(
      'Rain couldn’t be played. Try again, or pick another sound.',
    );
  });

  test('is not shown as playing when the output does not open', async () => {
    const phone = await launchPhone(createDevice());
    phone.device.audio.canOpenStream = false;

    await playSound(phone, 'rain');

    expect(selectIsPlaying(phone.store.getState())).toBe(false);
    expect(getToastMessage(phone)).toMatch(/Sound isn’t available/);
    expect(phone.device.audio.sessionMode).toBe('inactive');
  });
});

test('twenty quick taps end with one sound and the nodes of one sound', async () => {
  const phone = await launchPhone(createDevice());
  await playSound(phone, 'rain');
  const expectedNodeCount = phone.device.audio.context?.connectedNodes.size;

  for (let round = 0; round < 4; round++) {
    for (const {id} of [...BUNDLED_SOUNDS].reverse()) {
      await playSound(phone, id);
      await phone.advanceTime(30);
    }
  }

  expect(await phone.getSettledGains()).toEqual({'white-noise': 1});
  expect(phone.device.audio.context?.connectedNodes.size).toBe(
    expectedNodeCount,
  );
});

test('taps made during a decode skip every file but the last', async () => {
  const phone = await launchPhone(createDevice());
  await playSound(phone, 'rain');
  phone.device.audio.decodedSoundIds.length = 0;

  await phone.perform(() => {
    for (const id of [
      'white-noise',
      'pink-noise',
      'green-noise',
      'brown-noise',
    ]) {
      phone.store.dispatch(playItem({type: 'sound', id}));
    }
  });

  expect(phone.device.audio.decodedSoundIds).toEqual([
    'white-noise',
    'brown-noise',
  ]);
});

describe('a sound that is not downloaded', () => {
  async function tapOceanWavesDuringRain() {
    const phone = await launchPhone(createDevice());
    phone.device.downloader.completesImmediately = false;
    await playSound(phone, 'rain');
    await playSound(phone, 'ocean-waves');
    return {phone, request: phone.device.downloader.getLastRequest()};
  }

  test('leaves the current sound playing while it downloads', async () => {
    const {phone} = await tapOceanWavesDuringRain();

    expect(await phone.getSettledGains()).toEqual({rain: 1});
  });

  test('plays when its download completes', async () => {
    const {phone, request} = await tapOceanWavesDuringRain();

    await phone.perform(() => request.complete());

    expect(await phone.getSettledGains()).toEqual({'ocean-waves': 1});
  });

  test('loses to a later tap', async () => {
    const {phone, request} = await tapOceanWavesDuringRain();
    await playSound(phone, 'pink-noise');

    await phone.perform(() => request.complete());

    expect(await phone.getSettledGains()).toEqual({'pink-noise': 1});
  });

  test('does not start after a pause', async () => {
    const {phone, request} = await tapOceanWavesDuringRain();
    await phone.dispatch(playbackPaused());

    await phone.perform(() => request.complete());

    expect(await phone.getSettledGains()).toEqual({});
  });

  test('says why it cannot play offline', async () => {
    const phone = await launchPhone(createDevice());
    await phone.perform(() => phone.device.network.setNetworkType('offline'));

    await playSound(phone, 'ocean-waves');

    expect(getToastMessage(phone)).toMatch(/offline/);
    expect(selectIsPlaying(phone.store.getState())).toBe(false);
  });
});

describe('a downloaded sound', () => {
  test('that does not decode returns to "none"', async () => {
    const phone = await launchPhone(createDevice());
    phone.device.audio.undecodableSoundIds.add('cafe');

    await playSound(phone, 'cafe');

    expect(selectDownloadState(phone.store.getState(), 'cafe')).toBe('none');
    expect(selectIsPlaying(phone.store.getState())).toBe(false);
    expect(getToastMessage(phone)).toBe(
      'Café couldn’t be played. Download it again.',
    );
  });

  test('stops being shown as playing when its file is removed', async () => {
    const phone = await launchPhone(createDevice());
    await downloadSounds(phone, 'cafe');
    await playSound(phone, 'cafe');

    await phone.dispatch(downloadsRemoved(['cafe']));

    expect(await phone.getSettledGains()).toEqual({});
    expect(selectIsPlaying(phone.store.getState())).toBe(false);
  });
});
