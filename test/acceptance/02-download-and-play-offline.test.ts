import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/TestApp';

const OCEAN_WAVES_ROW = /^Ocean waves, Nature/;

async function startOceanWavesDownload() {
  const app = await launchApp();
  app.device.downloader.completesImmediately = false;
  await app.openLibrary();
  await app.longPress(OCEAN_WAVES_ROW);
  await app.press('Download');
  return {app, request: app.device.downloader.getLastRequest()};
}

test('the progress of Ocean waves rises to 100 %', async () => {
  const {app, request} = await startOceanWavesDownload();

  for (const percent of [0, 50, 100]) {
    await app.perform(() => request.reportProgress(percent / 100));

    expect(screen.getByText(`${percent}%`)).toBeOnTheScreen();
  }
});

test('Ocean waves appears in the Downloads folder', async () => {
  const {app, request} = await startOceanWavesDownload();

  await app.perform(request.complete);
  await app.press('Collapse all');
  await app.press('Downloads folder, 1 item');

  expect(screen.getByRole('button', {name: OCEAN_WAVES_ROW})).toBeOnTheScreen();
});

test('Ocean waves then plays in airplane mode, also after a restart', async () => {
  const {app, request} = await startOceanWavesDownload();
  await app.perform(request.complete);
  await app.perform(() => app.device.network.setNetworkType('offline'));
  await app.launch();
  await app.openLibrary();

  await app.press(OCEAN_WAVES_ROW);

  expect(await app.getSettledGains()).toEqual({'ocean-waves': 0.8});
  expect(app.device.downloader.requests).toHaveLength(1);
});
