import {
  installOutputMeter,
  waitForOutputLevel,
} from '../../dev/automation/outputMeter';
import {clickPanelButton, tapControl} from '../../dev/automation/pageActions';
import {setUpPreviewBrowser} from './support/setUpPreviewBrowser';

const getPreview = setUpPreviewBrowser();

const AUDIBLE_LEVEL = 0.01;
const isAudible = (level: number) => level > AUDIBLE_LEVEL;
const isSilent = (level: number) => level === 0;

function playOnFreshInstall(title: string) {
  return getPreview().openScenario(
    {name: 'fresh-install', act: page => tapControl(page, title)},
    {preparePage: installOutputMeter},
  );
}

test('one tap on a fresh install makes sound', async () => {
  const page = await playOnFreshInstall('Brown noise');

  expect(await waitForOutputLevel(page, isAudible)).toBeGreaterThan(
    AUDIBLE_LEVEL,
  );
});

test('Pause silences the output', async () => {
  const page = await playOnFreshInstall('Pink noise');
  await waitForOutputLevel(page, isAudible);

  await tapControl(page, 'Pause');

  expect(await waitForOutputLevel(page, isSilent)).toBe(0);
});

test('Play resumes the last sound after a reload', async () => {
  const page = await playOnFreshInstall('Rain');
  await waitForOutputLevel(page, isAudible);
  await page.reload();

  await tapControl(page, 'Play');

  expect(await waitForOutputLevel(page, isAudible)).toBeGreaterThan(
    AUDIBLE_LEVEL,
  );
});

test('the sleep timer silences the output', async () => {
  const page = await playOnFreshInstall('White noise');
  await tapControl(page, 'Sleep timer');
  await tapControl(page, 'Start');
  await waitForOutputLevel(page, isAudible);

  await clickPanelButton(page, '+1 h');

  expect(await waitForOutputLevel(page, isSilent)).toBe(0);
});
