import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../App';
import {addAlarm} from '../alarms/alarmSteps';
import {fakePlatformComponents} from '../fakes/fakePlatformComponents';
import {gradients} from '../../src/theme';
import type {GradientProps} from '../../src/components/platformComponents';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp, SAFE_AREA_METRICS} from '../support/TestApp';
import {launchPhone} from '../support/TestPhone';

test('unreadable storage shows a message, and "Try again" opens the app', async () => {
  const device = new FakeDevice();
  device.storage.canRead = false;
  const app = await launchApp(device);
  expect(
    screen.getByText('Your saved data couldn’t be opened'),
  ).toBeOnTheScreen();

  device.storage.canRead = true;
  await app.press('Try again');

  expect(screen.getByText('Pick a sound')).toBeOnTheScreen();
});

test('state of a newer version asks for an update', async () => {
  const device = new FakeDevice();
  device.storage.items.set('alarms', '{"version":99}');

  await launchApp(device);

  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
});

function GradientThatFailsOnPlay({colors}: GradientProps) {
  if (colors === gradients.playerScrim.colors) {
    throw new Error('The gradient failed to render');
  }
  return <View />;
}

async function renderFailingApp() {
  const phone = await launchPhone();
  const platformComponents = {
    ...fakePlatformComponents,
    Gradient: GradientThatFailsOnPlay,
  };
  // React logs each error that a boundary catches.
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});

  render(
    <App
      store={phone.store}
      platformComponents={platformComponents}
      initialMetrics={SAFE_AREA_METRICS}
    />,
  );
  await phone.settle();
  consoleError.mockRestore();

  return phone;
}

test('a render error shows the recovery screen', async () => {
  await renderFailingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a ringing alarm can be stopped on the recovery screen', async () => {
  const phone = await renderFailingApp();
  await addAlarm(phone, '09:01');
  await phone.advanceTo('2027-01-11T09:01:10');

  await phone.perform(() =>
    fireEvent.press(screen.getByRole('button', {name: 'Stop alarm'})),
  );

  expect(await phone.getSettledGains()).toEqual({});
});
