import {screen} from '@testing-library/react-native';
import {addAlarmInEditor, getWidgetText} from '../alarms/alarmSteps';
import {launchApp} from '../support/TestApp';

/** It is 09:00 at launch, and 09:01 when this resolves. */
async function ringFirstAlarm(...times: string[]) {
  const app = await launchApp();
  await app.openTab('Alarms');
  for (const time of times) {
    await addAlarmInEditor(app, time);
  }
  await app.advanceTo('2027-01-11T09:01');
  return app;
}

test('the ringing screen fades the sound in over two minutes', async () => {
  const app = await ringFirstAlarm('09:01');
  const gains = [];

  for (const time of ['09:01:00', '09:01:30', '09:02:00', '09:03:00']) {
    await app.advanceTo(`2027-01-11T${time}`);
    gains.push(app.device.audio.getOutputGains()['morning-bells']);
  }

  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  expect(gains).toEqual([0, 0.25, 0.5, 1]);
});

test('after Stop the alarm is silent and off, and the widget is empty', async () => {
  const app = await ringFirstAlarm('09:01');

  await app.press('Stop');

  expect(await app.getSettledGains()).toEqual({});
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(getWidgetText(app)).toBe('No alarm set');
});

test('after Stop the widget shows the next alarm', async () => {
  const app = await ringFirstAlarm('09:01', '06:30');

  await app.press('Stop');

  expect(getWidgetText(app)).toBe('Tue 06:30 Alarm');
});
