import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {version} from '../../package.json';
import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarms/alarm';
import {formatFileSize} from '../../src/domain/downloads/format';
import {getSound} from '../../src/domain/library/catalog';
import {SOUND_CREDITS} from '../../src/domain/settings/credits';
import {saveAlarm} from '../../src/redux/thunks/alarms';
import {requestDownloads} from '../../src/redux/thunks/downloads';
import {playItem} from '../../src/redux/thunks/playback';
import {launchApp} from '../support/TestApp';

async function openSettings(...downloadedSoundIds: string[]) {
  const app = await launchApp();
  await app.dispatch(requestDownloads(downloadedSoundIds));
  await app.press('Settings');
  return app;
}

test('shows the privacy statement and the version', async () => {
  await openSettings();

  expect(screen.getByText('No data leaves this device')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Version, ${version}`)).toBeOnTheScreen();
});

test('"Tiles" changes the view of the Library', async () => {
  const app = await openSettings();

  await app.press('Tiles', 'radio');
  await app.press('Back');
  await app.openTab('Library');

  expect(screen.getByRole('button', {name: 'List view'})).toBeOnTheScreen();
});

test('"Play alongside other apps" changes the audio session of what is playing', async () => {
  const app = await openSettings();
  await app.dispatch(playItem({type: 'sound', id: 'rain'}));

  await app.press('Play alongside other apps', 'switch');

  expect(app.device.audio.sessionMode).toBe('mixing');
});

test('the Wi-Fi refusal leads to the switch that allows the download', async () => {
  const app = await launchApp();
  await app.perform(() => app.device.network.setNetworkType('cellular'));
  await app.openLibrary();
  await app.press('Download Forest');

  await app.press('Settings');
  await app.press('Download over mobile data', 'switch');
  await app.press('Back');
  await app.press('Download Forest');

  expect(app.device.downloader.requests).toHaveLength(1);
});

test('shows the number and total size of the downloads', async () => {
  await openSettings('cafe', 'forest');

  const size = formatFileSize(
    getSound('cafe').sizeBytes + getSound('forest').sizeBytes,
  );
  expect(
    screen.getByLabelText(`Storage used, 2 sounds · ${size}`),
  ).toBeOnTheScreen();
});

describe('"Remove all downloads"', () => {
  async function confirmWithAlarmOnForest() {
    const app = await openSettings('cafe', 'forest');
    await app.dispatch(
      saveAlarm({
        ...DEFAULT_ALARM_SETTINGS,
        label: 'Morning run',
        soundId: 'forest',
      }),
    );
    await app.press('Remove all downloads');
    return app;
  }

  test('is disabled without downloads', async () => {
    await openSettings();

    expect(
      screen.getByRole('button', {name: 'Remove all downloads'}),
    ).toBeDisabled();
  });

  test('keeps the files on Cancel', async () => {
    const app = await openSettings('cafe', 'forest');

    await app.press('Remove all downloads');
    await app.press('Cancel');

    expect(app.device.files.files.size).toBe(2);
  });

  test('deletes every file once confirmed', async () => {
    const app = await openSettings('cafe', 'forest');

    await app.press('Remove all downloads');
    await app.press('Remove all');

    expect(app.device.files.files.size).toBe(0);
    expect(
      screen.getByLabelText('Storage used, No downloads'),
    ).toBeOnTheScreen();
  });

  test('names the alarm that will lose its sound', async () => {
    await confirmWithAlarmOnForest();

    expect(
      screen.getByText(/will ring with Morning bells instead: Morning run/),
    ).toBeOnTheScreen();
  });

  test('changes that alarm to Morning bells', async () => {
    const app = await confirmWithAlarmOnForest();

    await app.press('Remove all');

    expect(app.store.getState().alarms.alarms).toMatchObject([
      {soundId: 'morning-bells'},
    ]);
  });
});

describe('Sound credits', () => {
  async function openCredits() {
    const app = await openSettings();
    await app.press('Sound credits');
    return app;
  }

  test('gives the author and licence of every work, and says that it was modified', async () => {
    await openCredits();

    for (const {work, author, licence} of SOUND_CREDITS) {
      expect(screen.getAllByText(author)).not.toEqual([]);
      expect(
        screen.getByLabelText(`${licence}, licence of ${work}`),
      ).toBeOnTheScreen();
    }
    expect(screen.getAllByText(/^Modified for /)).toHaveLength(
      SOUND_CREDITS.length,
    );
  });

  test('opens the licence of the typeface in the browser', async () => {
    const openUrl = jest
      .spyOn(Linking, 'openURL')
      .mockResolvedValueOnce(undefined);
    const app = await openCredits();

    await app.press('SIL OFL 1.1, licence of Figtree', 'link');

    expect(openUrl).toHaveBeenLastCalledWith(
      expect.stringContaining('openfontlicense.org'),
    );
  });

  test('shows the address when no browser can open it', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('No activity'));
    const app = await openCredits();

    await app.press('ISC and MIT, licence of Lucide', 'link');

    expect(
      screen.getByText(/https:\/\/lucide\.dev\/license/),
    ).toBeOnTheScreen();
  });
});
