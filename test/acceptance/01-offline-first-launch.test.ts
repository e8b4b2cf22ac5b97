import {screen} from '@testing-library/react-native';
import {SOUNDS} from '../../src/domain/library/catalog';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp} from '../support/TestApp';

const BUILT_IN_SOUNDS = {
  'white-noise': 'White noise',
  'pink-noise': 'Pink noise',
  'brown-noise': 'Brown noise',
  'green-noise': 'Green noise',
  rain: 'Rain',
};

async function openLibraryInAirplaneMode() {
  const device = new FakeDevice();
  device.network.setNetworkType('offline');
  const app = await launchApp(device);
  await app.openLibrary();
  return app;
}

test('the noise colours and rain play on a fresh install in airplane mode', async () => {
  const app = await openLibraryInAirplaneMode();

  for (const [soundId, title] of Object.entries(BUILT_IN_SOUNDS)) {
    await app.press(new RegExp(`^${title}, .*Built in$`));

    expect(await app.getSettledGains()).toEqual({[soundId]: 0.8});
  }
});

test('every other row reads "Available when online"', async () => {
  await openLibraryInAirplaneMode();

  const labels = screen
    .getAllByLabelText(/, Available when online$/)
    .map(row => row.props.accessibilityLabel);

  expect(labels.sort()).toEqual(
    SOUNDS.filter(({id}) => !(id in BUILT_IN_SOUNDS))
      .map(({title}) => `${title}, Available when online`)
      .sort(),
  );
});

test('tapping an unavailable row says why, and makes no request', async () => {
  const app = await openLibraryInAirplaneMode();

  await app.press('Ocean waves, Available when online');

  expect(
    screen.getByText(/This sound needs to download first/),
  ).toBeOnTheScreen();
  expect(app.device.downloader.requests).toEqual([]);
});
