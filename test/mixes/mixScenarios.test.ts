import {selectMixes} from '../../src/redux/selectors/mixes';
import {
  selectIsPlaying,
  selectNowPlaying,
  selectSelection,
} from '../../src/redux/selectors/playback';
import {downloadsRemoved} from '../../src/redux/slice/downloadsSlice';
import {mixCreated, mixDeleted} from '../../src/redux/slice/mixesSlice';
import {
  layerAdded,
  layerRemoved,
  volumeChanged,
  volumeDragged,
} from '../../src/redux/slice/playbackSlice';
import {saveDraftAsMix} from '../../src/redux/thunks/mixes';
import {
  addLayer,
  editMix,
  resumePlayback,
  startNewMix,
} from '../../src/redux/thunks/playback';
import {
  createDevice,
  createLayers,
  downloadSounds,
  getToastMessage,
  playMix,
  playSound,
} from '../support/playbackSetup';
import {launchPhone} from '../support/TestPhone';

const MIXES = {
  Pair: {'brown-noise': 80, rain: 40},
  Study: {'brown-noise': 80, cafe: 40, 'soft-piano': 60},
  Hosted: {cafe: 40, wind: 60},
  Full: {
    'white-noise': 10,
    'pink-noise': 20,
    'brown-noise': 30,
    'green-noise': 40,
    rain: 50,
  },
};

async function launchWithMix(
  name: keyof typeof MIXES,
  networkType: 'wifi' | 'offline' | 'cellular' = 'wifi',
) {
  const device = createDevice(MIXES);
  device.network.setNetworkType(networkType);
  const phone = await launchPhone(device);
  await playMix(phone, name);
  await phone.advanceTime(1000);
  return phone;
}

describe('editing', () => {
  test('adding a layer does not stop, restart or change the others', async () => {
    const phone = await launchWithMix('Pair');
    const sources = phone.device.audio.listSources();
    const describeSources = () =>
      sources.map(({stopTimeSec, output}) => [
        stopTimeSec,
        output?.gain.eventCount,
      ]);
    const expectedSources = describeSources();

    await phone.dispatch(addLayer('cafe'));

    expect(await phone.getSettledGains()).toEqual({
      'brown-noise': 0.8,
      rain: 0.4,
      cafe: 0.5,
    });
    expect(describeSources()).toEqual(expectedSources);
  });

  test('a volume is audible while the finger still moves', async () => {
    const phone = await launchWithMix('Pair');

    await phone.dispatch(volumeDragged({soundId: 'rain', volume: 10}));

    expect(await phone.getSettledGains()).toEqual({
      'brown-noise': 0.8,
      rain: 0.1,
    });
  });

  test('a drag writes to storage once', async () => {
    const phone = await launchWithMix('Pair');
    phone.device.storage.writeCount = 0;

    for (let volume = 41; volume < 70; volume++) {
      await phone.dispatch(volumeDragged({soundId: 'rain', volume}));
    }
    await phone.dispatch(volumeChanged({soundId: 'rain', volume: 70}));

    expect(phone.device.storage.writeCount).toBe(1);
  });

  test('a sound cannot be added twice', async () => {
    const phone = await launchWithMix('Pair');

    await phone.dispatch(layerAdded('rain'));

    expect(selectSelection(phone.store.getState())?.layers).toEqual(
      createLayers(MIXES.Pair),
    );
  });

  test('a sixth layer is refused', async () => {
    const phone = await launchWithMix('Full');

    await phone.dispatch(layerAdded('cafe'));

    expect(selectSelection(phone.store.getState())?.layers).toHaveLength(5);
  });

  test('the last layer cannot be removed', async () => {
    const phone = await launchWithMix('Pair');
    await phone.dispatch(layerRemoved('rain'));

    await phone.dispatch(layerRemoved('brown-noise'));

    expect(await phone.getSettledGains()).toEqual({'brown-noise': 0.8});
  });

  test('the draft is what resumes after a relaunch', async () => {
    const phone = await launchWithMix('Pair');
    await phone.dispatch(volumeChanged({soundId: 'rain', volume: 5}));

    await phone.launch();
    await phone.dispatch(resumePlayback());

    expect(await phone.getSettledGains()).toEqual({
      'brown-noise': 0.8,
      rain: 0.05,
    });
  });

  test('a draft leaves the saved mix unchanged', async () => {
    const phone = await launchWithMix('Pair');

    await phone.dispatch(volumeChanged({soundId: 'rain', volume: 5}));

    expect(selectMixes(phone.store.getState())[0]?.layers).toEqual(
      createLayers(MIXES.Pair),
    );
  });
});

test('a saved mix never exceeds its gains while it starts after a relaunch', async () => {
  const phone = await launchWithMix('Study');
  await phone.launch();
  await phone.dispatch(resumePlayback());

  const peakGains: Record<string, number> = {};
  for (let step = 0; step < 30; step++) {
    for (const [soundId, gain] of Object.entries(
      phone.device.audio.getOutputGains(),
    )) {
      peakGains[soundId] = Math.max(gain, peakGains[soundId] ?? 0);
    }
    await phone.advanceTime(10);
  }

  expect(peakGains).toEqual({'brown-noise': 0.8, cafe: 0.4, 'soft-piano': 0.6});
});

test('a mix saved just before the app goes to the background is on disk', async () => {
  const phone = await launchWithMix('Pair');

  await phone.perform(() => {
    phone.store.dispatch(mixCreated('Evening', createLayers({rain: 30})));
    phone.device.system.setForeground(false);
  });
  await phone.launch();

  expect(selectMixes(phone.store.getState())[0]?.name).toBe('Evening');
});

describe('a layer that is not downloaded', () => {
  test('is downloaded and joins in', async () => {
    const phone = await launchWithMix('Study');

    expect(await phone.getSettledGains()).toEqual({
      'brown-noise': 0.8,
      cafe: 0.4,
      'soft-piano': 0.6,
    });
  });

  test.each([
    ['offline', 'Playing without Café, Soft piano. Available when online.'],
    [
      'cellular',
      'Playing without Café, Soft piano. Wi-Fi only — change in Settings',
    ],
  ] as const)(
    'is skipped and named when %s',
    async (networkType, expectedMessage) => {
      const phone = await launchWithMix('Study', networkType);

      expect(await phone.getSettledGains()).toEqual({'brown-noise': 0.8});
      expect(getToastMessage(phone)).toBe(expectedMessage);
    },
  );

  test('leaves playback paused if no layer can play', async () => {
    const phone = await launchWithMix('Hosted', 'offline');

    expect(selectIsPlaying(phone.store.getState())).toBe(false);
    expect(getToastMessage(phone)).toMatch(/offline/);
  });
});

test('removing a download fades its layer out, and the saved mix keeps it', async () => {
  const phone = await launchWithMix('Study');

  await phone.dispatch(downloadsRemoved(['cafe']));

  expect(await phone.getSettledGains()).toEqual({
    'brown-noise': 0.8,
    'soft-piano': 0.6,
  });
  expect(selectMixes(phone.store.getState())[1]?.layers).toEqual(
    createLayers(MIXES.Study),
  );
});

test('deleting the playing mix fades it out and clears Now playing', async () => {
  const phone = await launchWithMix('Pair');

  await phone.dispatch(mixDeleted('Pair'));

  expect(await phone.getSettledGains()).toEqual({});
  expect(selectNowPlaying(phone.store.getState())).toBeNull();
});

test('the decoded audio of a removed layer is released', async () => {
  const phone = await launchPhone(createDevice());
  await downloadSounds(phone, 'cafe');
  await playSound(phone, 'rain');
  await phone.dispatch(addLayer('cafe'));
  await phone.dispatch(layerRemoved('cafe'));
  await phone.advanceTime(1000);

  await phone.dispatch(addLayer('cafe'));

  expect(
    phone.device.audio.decodedSoundIds.filter(soundId => soundId === 'cafe'),
  ).toHaveLength(2);
});

describe('a slow download', () => {
  async function launchWithSlowDownloads() {
    const device = createDevice(MIXES);
    device.downloader.completesImmediately = false;
    const phone = await launchPhone(device);
    return {
      phone,
      completeDownload: () =>
        phone.perform(() => device.downloader.getLastRequest().complete()),
    };
  }

  test('does not replace a draft made after the tap', async () => {
    const {phone, completeDownload} = await launchWithSlowDownloads();
    await playSound(phone, 'rain');
    await playSound(phone, 'ocean-waves');
    await phone.dispatch(addLayer('brown-noise'));

    await completeDownload();

    expect(await phone.getSettledGains()).toEqual({
      rain: 1,
      'brown-noise': 0.5,
    });
  });

  test('starts the mix that was saved meanwhile', async () => {
    const {phone, completeDownload} = await launchWithSlowDownloads();
    await phone.dispatch(startNewMix('ocean-waves'));
    await phone.dispatch(saveDraftAsMix('Sea'));

    await completeDownload();

    expect(phone.device.audio.mediaControls).toMatchObject({
      title: 'Sea',
      isPlaying: true,
    });
  });

  test('does not bring back a layer that was removed meanwhile', async () => {
    const {phone, completeDownload} = await launchWithSlowDownloads();
    await phone.dispatch(editMix('Hosted'));
    await phone.dispatch(layerRemoved('wind'));

    await completeDownload();

    expect(selectSelection(phone.store.getState())?.layers).toEqual(
      createLayers({cafe: 40}),
    );
  });
});
