import {fireEvent, screen} from '@testing-library/react-native';
import {sleepTimerStarted} from '../../src/redux/slice/sleepTimerSlice';
import {createDevice} from '../support/playbackSetup';
import {launchApp, TestApp} from '../support/TestApp';

test('first launch offers the five bundled sounds', async () => {
  await launchApp();

  expect(screen.getByRole('heading', {name: 'Pick a sound'})).toBeOnTheScreen();
  for (const title of ['White', 'Pink', 'Brown', 'Green', 'Rain']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('first launch leads to the Library', async () => {
  const app = await launchApp();

  await app.press('Browse the Library');

  expect(
    screen.getByRole('tab', {name: 'Library', selected: true}),
  ).toBeOnTheScreen();
});

test('Play resumes the last sound at the last volume after a relaunch', async () => {
  const app = await launchApp();
  await app.press('Pink noise');
  await app.dragSlider('Volume', 35);

  await app.launch();
  await app.press('Play');

  expect(await app.getSettledGains()).toEqual({'pink-noise': 0.35});
});

test('a screen reader can adjust the volume', async () => {
  const app = await launchApp(createDevice());
  await app.press('Rain');
  const slider = screen.getByRole('slider', {name: 'Volume'});

  await app.perform(() =>
    fireEvent(slider, 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    }),
  );

  expect(slider).toHaveAccessibilityValue({text: '95 percent'});
  expect(await app.getSettledGains()).toEqual({rain: 0.95});
});

test('the mini player pauses the sound that a Library row started', async () => {
  const app = await launchApp(createDevice());
  await app.openTab('Library');
  await app.press(/^Green noise,/);
  expect(await app.getSettledGains()).toEqual({'green-noise': 1});

  await app.press('Pause');

  expect(await app.getSettledGains()).toEqual({});
});

test('steady playback in the background leaves no JavaScript timer', async () => {
  const app = await launchApp();
  await app.press('Rain');
  await app.dispatch(sleepTimerStarted({durationMin: 480, fadeSec: 300}));
  await app.finishTransition();

  await app.setForeground(false);
  await app.perform(() => jest.advanceTimersByTime(1000));

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  'whitenoisefocus://unknown',
  'whitenoisefocus://%E0%A4%A',
  'whitenoisefocus://Mixer',
  'https://example.invalid/alarms',
])('the link %s opens Play', async initialUrl => {
  await new TestApp().launch({initialUrl});

  expect(
    screen.getByRole('tab', {name: 'Play', selected: true}),
  ).toBeOnTheScreen();
});
