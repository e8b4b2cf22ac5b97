import type {Page} from 'playwright-core';
import {
  installOutputMeter,
  measureOutputLevel,
  waitForOutputLevel,
} from '../../dev/automation/outputMeter';
import {
  clickPanelButton,
  openTab,
  tapControl,
} from '../../dev/automation/pageActions';
import {setUpPreviewBrowser} from './support/setUpPreviewBrowser';

const getPreview = setUpPreviewBrowser();

/** Saves a one-time alarm for tomorrow at 07:00, with white noise for its steady level. */
async function openWithAlarm(): Promise<Page> {
  const page = await getPreview().openScenario(
    {name: 'alarm'},
    {preparePage: installOutputMeter},
  );
  await openTab(page, 'Alarms');
  await tapControl(page, 'Add alarm');
  await tapControl(page, /^Sound/);
  await tapControl(page, /^White noise/);
  await tapControl(page, 'Done');
  await tapControl(page, 'Save');
  await page.getByText('New alarm').waitFor({state: 'detached'});
  return page;
}

const readWidget = (page: Page) => page.getByTestId('widget').textContent();

async function swipeRow(page: Page, distance: number) {
  const row = await page.getByRole('button', {name: /^07:00/}).boundingBox();
  const y = row!.y + row!.height - 20;
  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(330 - distance, y, {steps: 12});
  await page.mouse.up();
}

test('an alarm rings with a rising level until Stop', async () => {
  const page = await openWithAlarm();
  expect(await readWidget(page)).toBe('Tue 07:00Alarm');

  await clickPanelButton(page, 'Skip to 5 s before it');
  await page.getByRole('button', {name: 'Snooze 5 min'}).waitFor();
  await waitForOutputLevel(page, level => level > 0);
  const earlyLevel = await measureOutputLevel(page);
  await clickPanelButton(page, '+5 min');
  const fullLevel = await waitForOutputLevel(page, level => level > 0.03);
  await tapControl(page, 'Stop');

  expect(earlyLevel).toBeGreaterThan(0);
  expect(earlyLevel).toBeLessThan(0.01);
  expect(fullLevel).toBeGreaterThan(0.03);
  expect(await waitForOutputLevel(page, level => level === 0)).toBe(0);
  expect(await readWidget(page)).toBe('No alarm set');
});

test('a swipe deletes an alarm, and Undo restores it', async () => {
  const page = await openWithAlarm();

  await swipeRow(page, 270);
  await page.getByText('No alarms yet').waitFor();
  await tapControl(page, 'Undo');

  expect(await page.getByRole('switch').isChecked()).toBe(true);
  expect(await page.getByText('Edit alarm').count()).toBe(0);
});

test('a short swipe keeps the alarm, which still opens with a tap', async () => {
  const page = await openWithAlarm();

  await swipeRow(page, 40);
  await page.waitForTimeout(2000);
  expect(await page.getByText('Edit alarm').count()).toBe(0);
  await tapControl(page, /^07:00/);

  await page.getByText('Edit alarm').waitFor();
});

test('the widget opens the Alarms tab from a cold start', async () => {
  const page = await openWithAlarm();
  await openTab(page, 'Play');

  await Promise.all([
    page.waitForEvent('load'),
    page.getByTestId('widget').dispatchEvent('click'),
  ]);

  const selectedTab = page.getByRole('tab', {selected: true});
  expect(await selectedTab.textContent()).toBe('Alarms');
});
