import type {Page} from 'playwright-core';
import {clickPanelButton, openTab, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {downloadSound, tapDownload, waitForButton} from './downloadActions';

const FOREST_ALARM = {
  id: 'run',
  hour: 6,
  minute: 30,
  repeatDays: [1, 2, 3, 4, 5],
  label: 'Morning run',
  soundId: 'forest',
  fadeInSec: 120,
  snoozeMin: 5,
  enabled: false,
  armedAtSec: 0,
  dueDate: null,
  lastOccurrenceDate: null,
  ringingSinceSec: null,
  snoozedUntilSec: null,
};

function createLibraryState(viewMode: 'list' | 'tile', category: string) {
  return {settings: {viewMode, expandedCategories: [category]}};
}

async function showEveryDownloadState(page: Page) {
  await openTab(page, 'Library');
  await downloadSound(page, 'Light rain');
  await clickPanelButton(page, 'Status 500', 'Server');
  await tapDownload(page, 'Rain on a tent');
  await waitForButton(page, 'Retry downloading Rain on a tent');
  await clickPanelButton(page, 'Stall', 'Server');
  await tapDownload(page, 'Thunderstorm');
  await tapDownload(page, 'Ocean waves');
}

async function downloadThreeSounds(page: Page) {
  await openTab(page, 'Library');
  for (const title of ['Light rain', 'Ocean waves', 'Forest']) {
    await downloadSound(page, title);
  }
}

async function openSettingsWithDownloads(page: Page) {
  await downloadThreeSounds(page);
  await openTab(page, 'Play');
  await tapControl(page, 'Settings');
}

async function openSoundCredits(page: Page) {
  await tapControl(page, 'Settings');
  await tapControl(page, 'Sound credits');
}

async function requestLightRain(page: Page) {
  await openTab(page, 'Library');
  await tapDownload(page, 'Light rain');
}

export const SCENARIOS: Scenario[] = [
  ...(['list', 'tile'] as const).flatMap((viewMode): Scenario[] => [
    {
      name: `downloads-states-${viewMode}`,
      storedState: createLibraryState(viewMode, 'nature'),
      act: showEveryDownloadState,
    },
    {
      name: `downloads-offline-${viewMode}`,
      storedState: createLibraryState(viewMode, 'nature'),
      previewSettings: {networkType: 'offline'},
      act: page => openTab(page, 'Library'),
    },
  ]),
  {
    name: 'downloads-wifi-only',
    previewSettings: {networkType: 'cellular'},
    act: requestLightRain,
  },
  {
    name: 'downloads-not-enough-storage',
    previewSettings: {disk: 'full'},
    act: requestLightRain,
  },
  {
    name: 'downloads-folder-empty',
    storedState: createLibraryState('list', 'downloads'),
    act: page => openTab(page, 'Library'),
  },
  {
    name: 'downloads-folder',
    async act(page) {
      await downloadThreeSounds(page);
      await tapControl(page, 'Collapse all');
      await tapControl(page, /^Downloads folder/);
    },
  },
  {name: 'settings-no-downloads', act: page => tapControl(page, 'Settings')},
  {name: 'settings', act: openSettingsWithDownloads},
  {
    name: 'settings-remove-all',
    storedState: {alarms: {alarms: [FOREST_ALARM]}},
    async act(page) {
      await openSettingsWithDownloads(page);
      await tapControl(page, 'Remove all downloads');
    },
  },
  {name: 'settings-sound-credits', act: openSoundCredits},
  {
    name: 'settings-sound-credits-end',
    async act(page) {
      await openSoundCredits(page);
      await page
        .getByRole('link', {name: 'Source of Lucide'})
        .scrollIntoViewIfNeeded();
    },
  },
];
