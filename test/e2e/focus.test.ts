import type {Page} from 'playwright-core';
import {
  installOutputMeter,
  waitForOutputLevel,
} from '../../dev/automation/outputMeter';
import {clickPanelButton, tapControl} from '../../dev/automation/pageActions';
import type {Scenario} from '../../dev/automation/Scenario';
import {createReadySetup} from '../../dev/blocking/scenarios';
import {createFocusScenario} from '../../dev/pomodoro/createFocusScenario';
import {setUpPreviewBrowser} from './support/setUpPreviewBrowser';

const AUDIBLE_LEVEL = 0.005;

const getPreview = setUpPreviewBrowser();
let page: Page;

afterEach(() => page.close());

async function openFocusTab(setup: Omit<Scenario, 'name'> = {}) {
  page = await getPreview().openScenario(
    createFocusScenario({name: 'focus', ...setup}),
    {preparePage: installOutputMeter},
  );
}

/** Opens the sample app from the panel, and returns the heading that the phone then shows. */
async function openOtherApp(label: string) {
  await clickPanelButton(page, `Open ${label}`);
  return page.locator('.system-screen h1').textContent();
}

test('a new user goes from Allow to a shielded app', async () => {
  await openFocusTab();
  await tapControl(page, 'Allow');
  await tapControl(page, 'Continue');
  await tapControl(page, 'Choose apps');
  await tapControl(page, 'Video', 'checkbox');
  await tapControl(page, 'Done');
  await tapControl(page, 'Lock in');
  await page.getByRole('button', {name: 'Stop block'}).waitFor();

  expect(await openOtherApp('Video')).toBe('Stay with your focus');
});

test('the shield lifts when the block ends', async () => {
  await openFocusTab(createReadySetup({durationMin: 5}));
  await tapControl(page, 'Lock in');

  await clickPanelButton(page, '+5 min');

  expect(await openOtherApp('Video')).toBe('Video is open');
});

test('Gentle opens an app after its wait', async () => {
  await openFocusTab(
    createReadySetup({
      intensity: 'gentle',
      previewSettings: {blockerPlatform: 'android'},
    }),
  );
  await tapControl(page, 'Lock in');
  await openOtherApp('Video');

  await clickPanelButton(page, '+1 min');
  await tapControl(page, 'Open anyway');

  expect(await page.getByText('Video is open').textContent()).toBe(
    'Video is open',
  );
});

test('the focus sound is audible in focus and silent in a break', async () => {
  await openFocusTab({
    storedState: {focus: {focusItem: {type: 'sound', id: 'brown-noise'}}},
  });

  await tapControl(page, 'Start');
  const focusLevel = await waitForOutputLevel(
    page,
    level => level > AUDIBLE_LEVEL,
  );
  await tapControl(page, 'Skip phase');
  const breakLevel = await waitForOutputLevel(page, level => level === 0);

  expect(focusLevel).toBeGreaterThan(AUDIBLE_LEVEL);
  expect(breakLevel).toBe(0);
});
