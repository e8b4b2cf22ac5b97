import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/TestApp';

const MINUTES_FIELD = 'Minutes, 5 to 480';

async function openSheet() {
  const app = await launchApp();
  await app.press('Rain');
  await app.press('Sleep timer');
  return app;
}

async function startCustomTimer(text: string) {
  const app = await openSheet();
  await app.press('Custom', 'radio');
  await app.typeText(MINUTES_FIELD, text);
  await app.press('Start');
  return app;
}

test('shows the clock times of the fade and the stop', async () => {
  await openSheet();

  expect(
    screen.getByText('Fades from 09:25, silent at 09:30'),
  ).toBeOnTheScreen();
});

test('the chip counts down in seconds and is announced in minutes', async () => {
  const app = await startCustomTimer('15');

  await app.advanceTime(65_000);

  expect(
    screen.getByRole('button', {name: 'Sleep timer, 14 minutes left'}),
  ).toHaveTextContent('Stops in 13:55');
});

test('accepts 480 minutes', async () => {
  await startCustomTimer(' 480 ');

  expect(screen.getByText('Stops in 8:00:00')).toBeOnTheScreen();
});

test.each(['', '4', '481', '1.5'])(
  'refuses "%s" minutes and keeps the text',
  async text => {
    await startCustomTimer(text);

    expect(
      screen.getByText('Enter a whole number from 5 to 480.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(MINUTES_FIELD)).toHaveDisplayValue(text);
  },
);

test('"Cancel timer" removes the countdown', async () => {
  const app = await startCustomTimer('20');
  await app.press(/^Sleep timer,/);

  await app.press('Cancel timer');

  expect(screen.queryByText(/^Stops in/)).toBeNull();
});

test('remembers the last choice after a relaunch', async () => {
  const app = await startCustomTimer('125');

  await app.launch();
  await app.press(/^Sleep timer,/);

  expect(screen.getByLabelText(MINUTES_FIELD)).toHaveDisplayValue('125');
});
