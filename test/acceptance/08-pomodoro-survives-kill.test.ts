import {screen} from '@testing-library/react-native';
import {SECOND_MS} from '../../src/domain/time/units';
import {durationsChanged} from '../../src/redux/slice/focusSlice';
import {launchApp} from '../support/TestApp';

async function startSessionAndKillFor70Seconds() {
  const app = await launchApp();
  await app.dispatch(durationsChanged({focusMin: 1}));
  await app.openTab('Focus');
  await app.press('Start');
  app.kill();
  await app.advanceTime(70 * SECOND_MS);
  return app;
}

test('reopening 70 s into a 1-minute focus shows Short break', async () => {
  const app = await startSessionAndKillFor70Seconds();

  await app.launch();
  await app.openTab('Focus');

  expect(screen.getByText('Short break')).toBeOnTheScreen();
  expect(screen.getByText('4:50')).toBeOnTheScreen();
});

test('the phase-end notification fires while the app is killed', async () => {
  const app = await startSessionAndKillFor70Seconds();

  expect(app.device.notificationCenter.getDeliveries()).toEqual([
    {
      timeMs: Date.parse('2027-01-11T09:01:00'),
      request: expect.objectContaining({title: 'Time for a short break'}),
    },
  ]);
});
