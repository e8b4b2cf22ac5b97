import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time/units';
import {FakeDevice} from '../support/FakeDevice';
import {getGainsAfterRamp} from '../support/focusFixtures';
import {launchApp, type TestApp} from '../support/TestApp';

async function openFocusTab(device?: FakeDevice) {
  const app = await launchApp(device);
  await app.openTab('Focus');
  return app;
}

async function startSession(device?: FakeDevice) {
  const app = await openFocusTab(device);
  await app.press('Start');
  return app;
}

async function relaunchAt(app: TestApp, time: string) {
  app.kill();
  await app.advanceTo(`2027-01-11T${time}`);
  await app.launch();
  await app.openTab('Focus');
}

test('the ring counts down each second', async () => {
  const app = await startSession();

  await app.advanceTime(SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent(/24:59/);
});

test('the ring’s spoken label names whole minutes', async () => {
  const app = await startSession();

  await app.advanceTime(70 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName(
    'Focus, 24 minutes left, Cycle 1 of 4',
  );
});

test('a session killed at 09:00 shows Long break, 12:00 at 10:58', async () => {
  const app = await startSession();

  await relaunchAt(app, '10:58');

  expect(screen.getByRole('timer')).toHaveTextContent(/Long break12:00/);
});

test('a paused timer survives a relaunch', async () => {
  const app = await startSession();
  await app.advanceTime(MINUTE_MS);
  await app.press('Pause session');

  await relaunchAt(app, '15:00');

  expect(screen.getByRole('timer')).toHaveTextContent(/Focus paused24:00/);
});

test('Skip moves to the break', async () => {
  const app = await startSession();

  await app.press('Skip phase');

  expect(screen.getByRole('timer')).toHaveTextContent(/Short break5:00/);
});

test('a screen reader hears a new phase once, and no ticks', async () => {
  const app = await startSession();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  announce.mockClear();

  await app.press('Skip phase');
  await app.advanceTime(3 * SECOND_MS);

  expect(announce.mock.calls).toEqual([['Short break']]);
});

test('a finished session shows its focused time', async () => {
  const app = await startSession();

  await relaunchAt(app, '11:10');

  expect(screen.getByRole('timer')).toHaveAccessibleName(
    'Session complete, 1 hour 40 minutes of focus',
  );
});

test('Done returns a finished session to Start', async () => {
  const app = await startSession();
  await relaunchAt(app, '11:10');

  await app.press('Done');

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

test('today’s time gains a minute with each focused minute', async () => {
  const app = await openFocusTab();
  await app.advanceTime(20 * SECOND_MS);
  await app.press('Start');

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('1 min today')).toBeOnTheScreen();
});

test('the settings stop at the shortest focus', async () => {
  const app = await openFocusTab();
  await app.press('Focus settings');

  for (let step = 0; step < 4; step++) {
    await app.press('Decrease Focus');
  }

  expect(screen.getByLabelText('Focus, 5 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Decrease Focus'})).toBeDisabled();
});

test('a changed focus time is kept across a relaunch', async () => {
  const app = await openFocusTab();
  await app.press('Focus settings');
  await app.press('Increase Focus');

  await relaunchAt(app, '09:30');

  expect(screen.getByRole('timer')).toHaveTextContent(/30:00/);
});

test('the sound chosen from the chip plays at Start', async () => {
  const app = await openFocusTab();
  await app.press('Add a focus sound');
  await app.press('Brown noise, Built in');

  await app.press('Start');

  expect(await getGainsAfterRamp(app)).toEqual({'brown-noise': 0.8});
});

test('without notification permission the timer runs and says that phase ends are silent', async () => {
  const device = new FakeDevice();
  device.notificationCenter.access.permission = 'denied';

  await startSession(device);

  expect(screen.getByRole('button', {name: 'Pause session'})).toBeEnabled();
  expect(screen.getByText('Phase ends will be silent.')).toBeOnTheScreen();
});

test('without exact alarms the notice opens their Settings page', async () => {
  const device = new FakeDevice('android');
  device.notificationCenter.access.canScheduleExactly = false;
  const app = await openFocusTab(device);

  await app.press(/^Phase ends may arrive late/);

  expect(device.notificationCenter.openedSettingsPages).toEqual(['exactAlarm']);
});

test('tapping a phase-end notification opens the Focus tab', async () => {
  const app = await startSession();
  await app.openTab('Play');
  await app.setForeground(false);
  await app.advanceTo('2027-01-11T09:26');
  await app.setForeground(true);

  await app.perform(() => {
    app.device.notificationCenter.respond('open');
  });

  expect(screen.getByRole('timer')).toHaveTextContent(/Short break4:00/);
});
