import type {NetworkType} from '../../src/domain/downloads/download';
import {getSound} from '../../src/domain/library/catalog';
import {selectDownloadPercent} from '../../src/redux/selectors/downloads';
import {cellularDownloadsChanged} from '../../src/redux/slice/settingsSlice';
import {requestDownloads} from '../../src/redux/thunks/downloads';
import {FakeDevice} from '../support/FakeDevice';
import {launchPhone} from '../support/TestPhone';
import {
  getDownloadState,
  getToast,
  launchWithQueue,
  listFileNames,
} from './downloadTestSupport';

const CAFE = getSound('cafe');

function launchOnNetwork(networkType: NetworkType | null) {
  const device = new FakeDevice();
  device.network.networkType = networkType;
  return launchPhone(device);
}

describe('before the request', () => {
  test('mobile data is refused, with a way to Settings', async () => {
    const phone = await launchOnNetwork('cellular');

    await phone.dispatch(requestDownloads(['cafe']));

    expect(phone.device.downloader.requests).toEqual([]);
    expect(getToast(phone)).toMatchObject({
      message: 'Wi-Fi only — change in Settings',
      button: {route: 'Settings'},
    });
  });

  test('mobile data is allowed once the setting is on', async () => {
    const phone = await launchOnNetwork('cellular');
    await phone.dispatch(cellularDownloadsChanged(true));

    await phone.dispatch(requestDownloads(['cafe']));

    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
  });

  test('free space below the file’s size is refused', async () => {
    const phone = await launchPhone();
    phone.device.files.freeSpaceBytes = CAFE.sizeBytes - 1;

    await phone.dispatch(requestDownloads(['cafe']));

    expect(phone.device.downloader.requests).toEqual([]);
    expect(getDownloadState(phone, 'cafe')).toBe('none');
    expect(getToast(phone)?.message).toMatch(/^Not enough storage for \w/);
  });

  test('free space equal to the file’s size is enough', async () => {
    const phone = await launchPhone();
    phone.device.files.freeSpaceBytes = CAFE.sizeBytes;

    await phone.dispatch(requestDownloads(['cafe']));

    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
  });

  test.each([
    ['wifi', 1],
    ['cellular', 0],
    ['offline', 0],
  ] as const)(
    'the queue waits for the first network report: %s leads to %i requests',
    async (networkType, expectedRequestCount) => {
      const phone = await launchOnNetwork(null);
      await phone.dispatch(requestDownloads(['cafe']));
      expect(phone.device.downloader.requests).toEqual([]);

      await phone.perform(() =>
        phone.device.network.setNetworkType(networkType),
      );

      expect(phone.device.downloader.requests).toHaveLength(
        expectedRequestCount,
      );
    },
  );
});

describe('during the download', () => {
  test('a failed request fails the download and names the sound', async () => {
    const {phone, request} = await launchWithQueue('cafe');

    await phone.perform(request.fail);

    expect(getDownloadState(phone, 'cafe')).toBe('failed');
    expect(getToast(phone)?.message).toBe('Café couldn’t be downloaded.');
  });

  test('a retry starts from zero', async () => {
    const {phone, request} = await launchWithQueue('cafe');
    await phone.perform(() => request.reportProgress(0.6));
    await phone.perform(request.fail);

    await phone.dispatch(requestDownloads(['cafe']));

    expect(phone.device.downloader.requests).toHaveLength(2);
    expect(selectDownloadPercent(phone.store.getState(), 'cafe')).toBe(0);
  });

  test('a disk that fills up fails the download and says so', async () => {
    const {phone, request} = await launchWithQueue('cafe');
    phone.device.files.freeSpaceBytes = 0;

    await phone.perform(request.complete);

    expect(getDownloadState(phone, 'cafe')).toBe('failed');
    expect(getToast(phone)?.message).toContain('Free up some storage');
  });

  test.each(['offline', 'cellular'] as const)(
    'a change to %s aborts the request and fails the whole queue',
    async networkType => {
      const {phone, request} = await launchWithQueue('cafe', 'forest');

      await phone.perform(() =>
        phone.device.network.setNetworkType(networkType),
      );

      expect(request.signal.aborted).toBe(true);
      expect(phone.device.downloader.requests).toHaveLength(1);
      expect(getDownloadState(phone, 'cafe')).toBe('failed');
      expect(getDownloadState(phone, 'forest')).toBe('failed');
    },
  );

  describe('with mobile downloads on', () => {
    async function switchToMobileData() {
      const {phone, request} = await launchWithQueue('cafe');
      await phone.dispatch(cellularDownloadsChanged(true));
      await phone.perform(() =>
        phone.device.network.setNetworkType('cellular'),
      );
      return {phone, request};
    }

    test('a change to mobile data keeps the request', async () => {
      const {request} = await switchToMobileData();

      expect(request.signal.aborted).toBe(false);
    });

    test('turning the setting off aborts the request', async () => {
      const {phone, request} = await switchToMobileData();

      await phone.dispatch(cellularDownloadsChanged(false));

      expect(request.signal.aborted).toBe(true);
    });
  });

  test('a kill fails the whole queue, and the next launch makes no request', async () => {
    const {phone} = await launchWithQueue('cafe', 'forest');

    await phone.launch();

    expect(getDownloadState(phone, 'cafe')).toBe('failed');
    expect(getDownloadState(phone, 'forest')).toBe('failed');
    expect(phone.device.downloader.requests).toHaveLength(1);
  });

  test('a kill leaves no partial file after the next launch', async () => {
    const {phone} = await launchWithQueue('cafe');
    phone.device.files.files.set(`${CAFE.fileName}.part`, new Uint8Array(10));

    await phone.launch();

    expect(listFileNames(phone)).toEqual([]);
  });
});
