import {screen} from '@testing-library/react-native';
import {createDevice, downloadSounds} from '../support/playbackSetup';
import {launchApp} from '../support/TestApp';

async function buildMixWithSilentCafe() {
  const app = await launchApp(createDevice());
  await downloadSounds(app, 'cafe', 'soft-piano');
  await app.press('Brown noise');
  await app.press('Open Mixer');
  for (const title of [/^Café,/, /^Soft piano,/]) {
    await app.press('Add layer');
    await app.revealListRows();
    await app.press(title);
  }
  await app.dragSlider('Brown noise volume', 80);
  await app.dragSlider('Café volume', 40);
  await app.dragSlider('Soft piano volume', 60);
  await app.dragSlider('Café volume', 20, 0);
  return app;
}

test('setting Café to 0 silences it while the others continue', async () => {
  const app = await buildMixWithSilentCafe();

  expect(await app.getSettledGains()).toEqual({
    'brown-noise': 0.8,
    cafe: 0,
    'soft-piano': 0.6,
  });
});

test('the levels of "Study" are unchanged after a relaunch', async () => {
  const app = await buildMixWithSilentCafe();
  await app.press('Save mix');
  await app.typeText('Mix name', 'Study');
  await app.press('Save');

  await app.launch();
  await app.press('Play');

  expect(
    screen.getByRole('button', {name: 'Now playing, Study'}),
  ).toBeOnTheScreen();
  expect(await app.getSettledGains()).toEqual({
    'brown-noise': 0.8,
    cafe: 0,
    'soft-piano': 0.6,
  });
});
