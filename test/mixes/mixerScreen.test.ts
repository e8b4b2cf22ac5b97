import {screen} from '@testing-library/react-native';
import {selectMixes} from '../../src/redux/selectors/mixes';
import {createDevice, createLayers, playMix} from '../support/playbackSetup';
import {launchApp, type TestApp} from '../support/TestApp';

const getMixes = (app: TestApp) => selectMixes(app.store.getState());

async function openSavedMix() {
  const app = await launchApp(
    createDevice({Study: {'brown-noise': 80, cafe: 40}}),
  );
  await playMix(app, 'Study');
  await app.press('Open Mixer');
  return app;
}

async function saveRainAs(name: string) {
  const app = await launchApp();
  await app.press('Rain');
  await app.press('Open Mixer');
  await app.press('Save mix');
  await app.typeText('Mix name', name);
  await app.press('Save');
  return app;
}

async function openMyMixes(mixes: Parameters<typeof createDevice>[0]) {
  const device = createDevice(mixes);
  device.storage.seedSlice('settings', {expandedCategories: ['mixes']});
  const app = await launchApp(device);
  await app.openTab('Library');
  return app;
}

test('a layer’s slider is announced with its name and value', async () => {
  await openSavedMix();

  expect(
    screen.getByRole('slider', {name: 'Café volume'}),
  ).toHaveAccessibilityValue({text: '40 percent'});
});

test('the picker disables a sound that is already in the mix', async () => {
  const app = await openSavedMix();

  await app.press('Add layer');

  expect(
    screen.getByRole('button', {name: 'Brown noise, Already in this mix'}),
  ).toBeDisabled();
});

describe('naming', () => {
  test('keeps any script and emoji, and trims spaces', async () => {
    const app = await saveRainAs('  雨の夜 <b>🌧️</b> ');

    expect(getMixes(app)[0]?.name).toBe('雨の夜 <b>🌧️</b>');
  });

  test.each([
    ['   ', 'Give your mix a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses "%s" with the reason', async (name, expectedReason) => {
    const app = await saveRainAs(name);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(getMixes(app)).toEqual([]);
  });

  test('renames a saved mix', async () => {
    const app = await openSavedMix();
    await app.press('Rename mix');
    await app.typeText('Mix name', 'Exam week');

    await app.press('Save');

    expect(screen.getByRole('heading', {name: 'Exam week'})).toBeOnTheScreen();
  });
});

describe('leaving a changed mix', () => {
  async function leaveChangedMix(answer: string) {
    const app = await openSavedMix();
    await app.dragSlider('Café volume', 10);
    await app.press('Close Mixer');
    await app.press(answer);
    await app.finishTransition();
    return app;
  }

  test('"Save changes" stores them and closes the Mixer', async () => {
    const app = await leaveChangedMix('Save changes');

    expect(getMixes(app)[0]?.layers).toEqual(
      createLayers({'brown-noise': 80, cafe: 10}),
    );
    expect(screen.queryByRole('heading', {name: 'Mixer'})).toBeNull();
  });

  test('"Discard changes" returns to the saved levels', async () => {
    const app = await leaveChangedMix('Discard changes');

    expect(await app.getSettledGains()).toEqual({
      'brown-noise': 0.8,
      cafe: 0.4,
    });
  });

  test('"Keep editing" stays in the Mixer', async () => {
    await leaveChangedMix('Keep editing');

    expect(
      screen.getByRole('slider', {name: 'Café volume'}),
    ).toHaveAccessibilityValue({text: '10 percent'});
  });
});

describe('deleting', () => {
  test('a changed mix closes the Mixer without asking about the changes', async () => {
    const app = await openSavedMix();
    await app.dragSlider('Café volume', 10);
    await app.press('Delete this mix');

    await app.press('Delete mix');
    await app.finishTransition();

    expect(getMixes(app)).toEqual([]);
    expect(
      screen.getByRole('heading', {name: 'Pick a sound'}),
    ).toBeOnTheScreen();
  });

  test('can be declined', async () => {
    const app = await openMyMixes({Study: {rain: 50}});
    await app.press('Options for Study');
    await app.press('Delete');

    await app.press('Keep mix');

    expect(getMixes(app)).toHaveLength(1);
  });
});

describe('opening', () => {
  test('"New mix" starts from the first chosen layer', async () => {
    const app = await openMyMixes({});
    await app.press('New mix');
    await app.press('Add layer');

    await app.press(/^Pink noise,/);

    expect(screen.getByText('1 of 5 layers')).toBeOnTheScreen();
    expect(await app.getSettledGains()).toEqual({'pink-noise': 0.5});
  });

  test('"Edit mix" shows the layers of that mix', async () => {
    const app = await openMyMixes({Study: {rain: 35}});
    await app.longPress(/^Study,/);

    await app.press('Edit mix');

    expect(
      screen.getByRole('slider', {name: 'Rain volume'}),
    ).toHaveAccessibilityValue({text: '35 percent'});
  });

  test('"Add to mix" adds the sound at 50 to what is playing', async () => {
    const app = await launchApp(createDevice());
    await app.press('Rain');
    await app.openTab('Library');
    await app.longPress(/^Brown noise,/);

    await app.press('Add to mix');

    expect(screen.getByRole('heading', {name: 'Mixer'})).toBeOnTheScreen();
    expect(await app.getSettledGains()).toEqual({rain: 1, 'brown-noise': 0.5});
  });
});
