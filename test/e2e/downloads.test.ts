import type {Page} from 'playwright-core';
import {
  installOutputMeter,
  waitForOutputLevel,
} from '../../dev/automation/outputMeter';
import {
  clickPanelButton,
  openTab,
  scrollLibraryTo,
  tapControl,
} from '../../dev/automation/pageActions';
import {
  downloadSound,
  tapDownload,
  waitForButton,
} from '../../dev/downloads/downloadActions';
import {getSound} from '../../src/domain/library/catalog';
import {setUpPreviewBrowser} from './support/setUpPreviewBrowser';

const {fileName} = getSound('ocean-waves');
const OCEAN_WAVES_ROW = /^Ocean waves, Nature/;
const RETRY_BUTTON = 'Retry downloading Ocean waves';
const DOWNLOADED_BUTTON = 'Options for Ocean waves, downloaded';
const AUDIBLE_LEVEL = 0.005;

const getPreview = setUpPreviewBrowser();

let page: Page;
let requestUrls: string[];

async function openLibrary(previewSettings: Record<string, unknown> = {}) {
  requestUrls = [];
  page = await getPreview().openScenario(
    {name: 'downloads', previewSettings},
    {
      preparePage(newPage) {
        newPage.on('request', request => requestUrls.push(request.url()));
        return installOutputMeter(newPage);
      },
    },
  );
  await openTab(page, 'Library');
}

function countStoredFiles(): Promise<number> {
  return page.evaluate(
    '(async () => (await (await caches.open("downloads")).keys()).length)()',
  );
}

/** The preview loads the app's own code and assets over HTTP. The phone does not. */
function listNonAssetRequests(): string[] {
  const {address} = getPreview();
  return requestUrls
    .filter(
      url => url !== `${address}/` && !url.startsWith(`${address}/assets/`),
    )
    .map(url => url.replace(address, ''));
}

afterEach(() => page.close());

test('Ocean waves downloads, then plays offline after a reload, with one request in all', async () => {
  await openLibrary();
  await downloadSound(page, 'Ocean waves');
  await page.waitForFunction('localStorage.downloads.includes("localPath")');
  await clickPanelButton(page, 'Offline', 'Network');
  await page.reload();
  await openTab(page, 'Library');
  await scrollLibraryTo(page, OCEAN_WAVES_ROW);

  await page.getByRole('button', {name: OCEAN_WAVES_ROW}).first().click();

  expect(
    await waitForOutputLevel(page, level => level > AUDIBLE_LEVEL),
  ).toBeGreaterThan(AUDIBLE_LEVEL);
  expect(listNonAssetRequests()).toEqual([`/sounds/normal/${fileName}`]);
});

test('the sound download is the only request on a tour of the app', async () => {
  await openLibrary();

  await downloadSound(page, 'Ocean waves');
  for (const tab of ['Focus', 'Alarms', 'Play']) {
    await openTab(page, tab);
  }
  await tapControl(page, 'Rain');
  await tapControl(page, 'Settings');
  await tapControl(page, 'Sound credits');

  expect(listNonAssetRequests()).toEqual([`/sounds/normal/${fileName}`]);
});

test('a stalled download shows how far it got', async () => {
  await openLibrary({serverMode: 'stall'});

  await tapDownload(page, 'Ocean waves');

  await waitForButton(
    page,
    /^Options for Ocean waves, downloading, (49|50) percent/,
  );
  expect(await countStoredFiles()).toBe(0);
});

test('a slow download completes', async () => {
  await openLibrary({serverMode: 'slow'});

  await downloadSound(page, 'Ocean waves');

  expect(await countStoredFiles()).toBe(1);
});

test.each(['reset', 'error', 'wrongBody', 'oversized'])(
  'the server mode "%s" ends in Retry and no file',
  async serverMode => {
    await openLibrary({serverMode});

    await tapDownload(page, 'Ocean waves');

    await waitForButton(page, RETRY_BUTTON);
    expect(await countStoredFiles()).toBe(0);
  },
);

test('Retry succeeds once the server has recovered', async () => {
  await openLibrary({serverMode: 'reset'});
  await tapDownload(page, 'Ocean waves');
  await waitForButton(page, RETRY_BUTTON);
  await clickPanelButton(page, 'Normal', 'Server');

  await tapControl(page, RETRY_BUTTON);

  await waitForButton(page, DOWNLOADED_BUTTON);
  expect(await countStoredFiles()).toBe(1);
});
