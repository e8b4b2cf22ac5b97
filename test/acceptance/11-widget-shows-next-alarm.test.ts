import {screen} from '@testing-library/react-native';
import {addAlarmInEditor, getWidgetText} from '../alarms/alarmSteps';
import {launchApp} from '../support/TestApp';

async function launchWithTwoAlarms() {
  const app = await launchApp();
  await app.openTab('Alarms');
  await addAlarmInEditor(app, '07:00');
  await addAlarmInEditor(app, '06:30');
  return app;
}

test('the widget shows the earlier of two alarms', async () => {
  const app = await launchWithTwoAlarms();

  expect(getWidgetText(app)).toBe('Tue 06:30 Alarm');
});

test('the widget’s link opens the Alarms tab', async () => {
  const app = await launchWithTwoAlarms();

  await app.launch({initialUrl: 'whitenoisefocus://alarms'});

  expect(screen.getByRole('tab', {name: 'Alarms'})).toBeSelected();
  expect(screen.getAllByRole('switch', {checked: true})).toHaveLength(2);
});
