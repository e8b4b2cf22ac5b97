import {createCompletedDownload} from '../../src/domain/downloads/download';
import {getSound} from '../../src/domain/library/catalog';
import {downloadsRemoved} from '../../src/redux/slice/downloadsSlice';
import {mixCreated} from '../../src/redux/slice/mixesSlice';
import {playItem, resumePlayback} from '../../src/redux/thunks/playback';
import {FakeDevice} from '../support/FakeDevice';
import {launchPhone} from '../support/TestPhone';
import {
  getDownloadState,
  getToast,
  launchWithDownloads,
  launchWithQueue,
  listFileNames,
} from './downloadTestSupport';

const CAFE = getSound('cafe');

describe('at launch', () => {
  test('a download whose file is missing returns to none', async () => {
    const phone = await launchWithDownloads('cafe', 'forest');
    phone.device.files.files.delete(CAFE.fileName);

    await phone.launch();

    expect(getDownloadState(phone, 'cafe')).toBe('none');
    expect(getDownloadState(phone, 'forest')).toBe('downloaded');
  });

  test('a truncated file is deleted and its download returns to none', async () => {
    const phone = await launchWithDownloads('cafe');
    phone.device.files.files.set(CAFE.fileName, new Uint8Array(10));

    await phone.launch();

    expect(getDownloadState(phone, 'cafe')).toBe('none');
    expect(listFileNames(phone)).toEqual([]);
  });

  test('a file from an earlier catalog is kept', async () => {
    const device = new FakeDevice();
    const earlierCafe = {...CAFE, fileName: 'cafe.0.mp3', sizeBytes: 10};
    device.files.files.set(earlierCafe.fileName, new Uint8Array(10));
    device.storage.seedSlice('downloads', {
      downloads: [createCompletedDownload(earlierCafe)],
    });

    const phone = await launchPhone(device);

    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
    expect(listFileNames(phone)).toEqual([earlierCafe.fileName]);
  });

  test('an unreadable directory loses no download, and says so', async () => {
    const phone = await launchWithDownloads('cafe');
    jest
      .spyOn(phone.device.files, 'listFiles')
      .mockRejectedValue(new Error('EIO'));

    await phone.launch();

    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
    expect(getToast(phone)?.message).toContain('couldn’t be checked');
  });
});

describe('on return to the foreground', () => {
  test('the partial file of the active download is kept', async () => {
    const {phone} = await launchWithQueue('cafe');
    phone.device.files.files.set(`${CAFE.fileName}.part`, new Uint8Array(10));

    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(listFileNames(phone)).toEqual([`${CAFE.fileName}.part`]);
  });

  test('a download that completes while the files are listed is kept', async () => {
    const {phone, request} = await launchWithQueue('cafe');
    let finishListing = () => {};
    jest.spyOn(phone.device.files, 'listFiles').mockReturnValueOnce(
      new Promise(resolve => {
        finishListing = () => resolve([]);
      }),
    );
    await phone.setForeground(false);
    await phone.setForeground(true);

    await phone.perform(request.complete);
    await phone.perform(finishListing);

    expect(getDownloadState(phone, 'cafe')).toBe('downloaded');
  });
});

test('a file that does not decode is deleted and its download returns to none', async () => {
  const phone = await launchWithDownloads('cafe');
  phone.device.audio.undecodableSoundIds.add('cafe');

  await phone.dispatch(playItem({type: 'sound', id: 'cafe'}));

  expect(getDownloadState(phone, 'cafe')).toBe('none');
  expect(listFileNames(phone)).toEqual([]);
});

describe('removing a download that is a layer of the playing mix', () => {
  const layers = [
    {soundId: 'cafe', volume: 50},
    {soundId: 'forest', volume: 50},
  ];

  async function removeCafe() {
    const phone = await launchWithDownloads('cafe', 'forest');
    await phone.dispatch(mixCreated('Study', layers));
    await phone.dispatch(resumePlayback());
    await phone.dispatch(downloadsRemoved(['cafe']));
    return phone;
  }

  test('deletes only its file', async () => {
    const phone = await removeCafe();

    expect(listFileNames(phone)).toEqual([getSound('forest').fileName]);
  });

  test('silences only that layer', async () => {
    const phone = await removeCafe();

    expect(await phone.getSettledGains()).toEqual({forest: 0.4});
  });

  test('keeps the layer in the saved mix', async () => {
    const phone = await removeCafe();

    expect(phone.store.getState().mixes.mixes[0]?.layers).toEqual(layers);
  });
});
