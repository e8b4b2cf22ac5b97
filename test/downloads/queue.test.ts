import {getSound} from '../../src/domain/library/catalog';
import {selectDownloadPercent} from '../../src/redux/selectors/downloads';
import {downloadCancelled} from '../../src/redux/slice/downloadsSlice';
import {
  removeAllDownloads,
  requestDownloads,
} from '../../src/redux/thunks/downloads';
import {playItem} from '../../src/redux/thunks/playback';
import {launchPhone} from '../support/TestPhone';
import {
  getDownloadState,
  getToast,
  launchWithDownloads,
  launchWithQueue,
  listFileNames,
} from './downloadTestSupport';

describe('the queue', () => {
  test('runs one download at a time', async () => {
    const {phone} = await launchWithQueue('cafe', 'forest');

    expect(phone.device.downloader.requests).toHaveLength(1);
    expect(getDownloadState(phone, 'cafe')).toBe('downloading');
    expect(getDownloadState(phone, 'forest')).toBe('queued');
  });

  test('downloads in the order requested', async () => {
    const soundIds = ['wind', 'cafe', 'forest'];

    const phone = await launchWithDownloads(...soundIds);

    expect(listFileNames(phone)).toEqual(
      soundIds.map(id => getSound(id).fileName),
    );
  });

  test.each(['complete', 'fail'] as const)(
    'starts the next download from zero after the request’s "%s"',
    async outcome => {
      const {phone, request} = await launchWithQueue('cafe', 'forest');
      await phone.perform(() => request.reportProgress(0.9));

      await phone.perform(request[outcome]);

      expect(getDownloadState(phone, 'forest')).toBe('downloading');
      expect(selectDownloadPercent(phone.store.getState(), 'forest')).toBe(0);
    },
  );

  test('makes no second request for a sound that is requested twice', async () => {
    const phone = await launchWithDownloads('cafe', 'cafe');

    await phone.dispatch(requestDownloads(['cafe']));

    expect(phone.device.downloader.requests).toHaveLength(1);
  });

  test('makes no request for a bundled sound', async () => {
    const phone = await launchWithDownloads('rain');

    expect(phone.device.downloader.requests).toEqual([]);
  });

  test('continues in the background, where timers do not run', async () => {
    const {phone, request} = await launchWithQueue('cafe', 'forest');
    await phone.setForeground(false);
    phone.device.downloader.completesImmediately = true;

    await phone.perform(request.complete);
    await phone.launch();

    expect(getDownloadState(phone, 'forest')).toBe('downloaded');
  });

  test('writes the stored state at most three times per download', async () => {
    const phone = await launchPhone();
    const {downloader, storage} = phone.device;
    downloader.completesImmediately = false;
    storage.writeCount = 0;

    await phone.dispatch(requestDownloads(['cafe']));
    for (let step = 1; step <= 20; step++) {
      await phone.perform(() =>
        downloader.getLastRequest().reportProgress(step / 20),
      );
    }
    await phone.perform(downloader.getLastRequest().complete);

    expect(storage.writeCount).toBeLessThanOrEqual(3);
  });
});

describe('cancelling', () => {
  test('a queued download leaves the active one running', async () => {
    const {phone, request} = await launchWithQueue('cafe', 'forest');

    await phone.dispatch(downloadCancelled('forest'));

    expect(getDownloadState(phone, 'forest')).toBe('none');
    expect(request.signal.aborted).toBe(false);
  });

  test('the active download aborts its request without a failure message', async () => {
    const {phone, request} = await launchWithQueue('cafe');

    await phone.dispatch(downloadCancelled('cafe'));

    expect(request.signal.aborted).toBe(true);
    expect(getDownloadState(phone, 'cafe')).toBe('none');
    expect(getToast(phone)).toBeNull();
  });

  test('and requesting again at once starts a new request', async () => {
    const {phone} = await launchWithQueue('cafe');

    await phone.perform(() => {
      phone.store.dispatch(downloadCancelled('cafe'));
      phone.store.dispatch(requestDownloads(['cafe']));
    });
    await phone.perform(phone.device.downloader.getLastRequest().complete);

    expect(phone.device.downloader.requests).toHaveLength(2);
    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
  });

  test('during the write leaves no file', async () => {
    const {phone, request} = await launchWithQueue('cafe');
    const {files} = phone.device;
    const writeFile = files.writeFile.bind(files);
    jest.spyOn(files, 'writeFile').mockImplementation(async (...parameters) => {
      phone.store.dispatch(downloadCancelled('cafe'));
      await new Promise(resolve => setImmediate(resolve));
      await writeFile(...parameters);
    });

    await phone.perform(request.complete);

    expect(listFileNames(phone)).toEqual([]);
  });

  test('is part of removing all downloads', async () => {
    const {phone, request} = await launchWithQueue('cafe', 'forest');

    await phone.dispatch(removeAllDownloads());

    expect(request.signal.aborted).toBe(true);
    expect(phone.device.downloader.requests).toHaveLength(1);
  });
});

describe('tapping a sound that is not downloaded', () => {
  async function tapWhileRainPlays(...soundIds: string[]) {
    const phone = await launchPhone();
    phone.device.downloader.completesImmediately = false;
    for (const id of ['rain', ...soundIds]) {
      await phone.dispatch(playItem({type: 'sound', id}));
    }
    return phone;
  }

  test('keeps the current sound playing meanwhile', async () => {
    const phone = await tapWhileRainPlays('cafe');

    expect(await phone.getSettledGains()).toEqual({rain: 0.8});
  });

  test('plays the sound that was tapped last', async () => {
    const phone = await tapWhileRainPlays('cafe', 'forest');
    const {downloader} = phone.device;

    await phone.perform(downloader.getLastRequest().complete);
    expect(await phone.getSettledGains()).toEqual({rain: 0.8});

    await phone.perform(downloader.getLastRequest().complete);
    expect(await phone.getSettledGains()).toEqual({forest: 0.8});
  });

  test('keeps looping it when the network drops, with no further request', async () => {
    const phone = await tapWhileRainPlays('ocean-waves');
    await phone.perform(phone.device.downloader.getLastRequest().complete);

    await phone.perform(() => phone.device.network.setNetworkType('offline'));
    await phone.advanceTime(600_000);

    expect(await phone.getSettledGains()).toEqual({'ocean-waves': 0.8});
    expect(phone.device.downloader.requests).toHaveLength(1);
  });
});
