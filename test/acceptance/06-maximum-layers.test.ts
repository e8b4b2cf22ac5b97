import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/TestApp';

test('"Add layer" is disabled with "Maximum 5 layers" at five layers', async () => {
  const app = await launchApp();
  await app.press('White noise');
  await app.press('Open Mixer');

  for (const title of [
    /^Pink noise,/,
    /^Brown noise,/,
    /^Green noise,/,
    /^Rain,/,
  ]) {
    await app.press('Add layer');
    await app.press(title);
  }

  expect(screen.getAllByRole('slider', {name: / volume$/})).toHaveLength(5);
  expect(screen.getByRole('button', {name: 'Add layer'})).toBeDisabled();
  expect(screen.getByText('Maximum 5 layers')).toBeOnTheScreen();
});
