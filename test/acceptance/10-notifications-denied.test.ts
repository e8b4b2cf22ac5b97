import {screen} from '@testing-library/react-native';
import {addAlarmInEditor, listPendingTimes} from '../alarms/alarmSteps';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp} from '../support/TestApp';

const BANNER = /^Alarms can’t ring while notifications are off/;

async function openAlarms(permission: 'denied' | 'notDetermined') {
  const device = new FakeDevice();
  device.notificationCenter.access.permission = permission;
  device.notificationCenter.promptAnswer = 'denied';
  const app = await launchApp(device);
  await app.openTab('Alarms');
  return app;
}

test('a banner explains the denial and links to Settings', async () => {
  const app = await openAlarms('denied');
  expect(screen.getByText(BANNER)).toBeOnTheScreen();

  await app.press('Open Settings');

  expect(app.device.notificationCenter.openedSettingsPages).toEqual([
    'notifications',
  ]);
});

test('no alarm can be enabled', async () => {
  const app = await openAlarms('denied');
  await addAlarmInEditor(app, '06:30');

  await app.press('Alarm at 06:30', 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(listPendingTimes(app)).toEqual([]);
});

test('refusing the prompt at the first Save keeps the alarm, switched off', async () => {
  const app = await openAlarms('notDetermined');
  expect(screen.queryByText(BANNER)).toBeNull();

  await addAlarmInEditor(app, '06:30');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('accepting the prompt at the first Save schedules the alarm', async () => {
  const app = await openAlarms('notDetermined');
  app.device.notificationCenter.promptAnswer = 'granted';

  await addAlarmInEditor(app, '06:30');

  expect(listPendingTimes(app)).toEqual(['Tue 06:30']);
});

test('the banner goes once notifications are allowed in Settings', async () => {
  const app = await openAlarms('denied');

  await app.setForeground(false);
  app.device.notificationCenter.access.permission = 'granted';
  await app.setForeground(true);

  expect(screen.queryByText(BANNER)).toBeNull();
});
