import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/TestApp';

test('tile view is still selected after a restart', async () => {
  const app = await launchApp();
  await app.openTab('Library');
  await app.press('Tile view');

  await app.launch();
  await app.openTab('Library');

  expect(screen.getByRole('button', {name: 'List view'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Tile view'})).toBeNull();
});
