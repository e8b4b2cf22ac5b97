import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp} from '../support/TestApp';

const FOLDER_NAME = / folder, /;

async function openCollapsedLibrary() {
  const device = new FakeDevice();
  device.storage.seedSlice('settings', {expandedCategories: []});
  const app = await launchApp(device);
  await app.openTab('Library');
  return app;
}

test('"Expand all" opens every folder', async () => {
  const app = await openCollapsedLibrary();

  await app.press('Expand all');
  await app.revealListRows();

  expect(
    screen.getAllByRole('button', {name: FOLDER_NAME, expanded: true}),
  ).toHaveLength(6);
  expect(screen.getByRole('button', {name: /^Café,/})).toBeOnTheScreen();
});

test('"Collapse all" closes every folder', async () => {
  const app = await openCollapsedLibrary();
  await app.press('Expand all');

  await app.press('Collapse all');

  expect(
    screen.getAllByRole('button', {name: FOLDER_NAME, expanded: false}),
  ).toHaveLength(6);
  expect(screen.queryByRole('button', {name: /^White noise,/})).toBeNull();
});
