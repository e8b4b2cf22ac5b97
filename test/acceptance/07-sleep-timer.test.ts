import {screen} from '@testing-library/react-native';
import {createDevice} from '../support/playbackSetup';
import {launchApp} from '../support/TestApp';

async function startTimerAtNine() {
  const app = await launchApp(createDevice());
  await app.press('Rain');
  await app.press('Sleep timer');
  await app.press('15 min', 'radio');
  await app.dragSlider('Fade out', 300);
  await app.press('Start');
  await app.setForeground(false);
  return app;
}

test('the volume starts to drop at 10 minutes', async () => {
  const app = await startTimerAtNine();

  await app.advanceTo('2027-01-11T09:10:00');
  expect(app.device.audio.getOutputGains()).toEqual({rain: 1});

  await app.advanceTo('2027-01-11T09:10:30');
  expect(app.device.audio.getOutputGains()).toEqual({rain: 0.9});
});

test('playback is paused at 15 minutes', async () => {
  const app = await startTimerAtNine();

  await app.advanceTo('2027-01-11T09:15:00');

  expect(screen.getByRole('button', {name: 'Paused, Rain'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sleep timer'})).toBeOnTheScreen();
  expect(await app.getSettledGains()).toEqual({});
});
