import type {Page} from 'playwright-core';
import {clickPanelButton, openTab, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {
  createMixPlayback,
  createSoundPlayback,
  LONGEST_MIX,
  STUDY_MIX,
} from '../storedState';

const STUDY = {
  mixes: {mixes: [STUDY_MIX]},
  playback: createMixPlayback(STUDY_MIX),
};
const LONGEST = {
  mixes: {mixes: [LONGEST_MIX]},
  playback: createMixPlayback(LONGEST_MIX),
};
const RAIN = {playback: createSoundPlayback('rain')};

function createMixerScenario(
  name: string,
  storedState: Scenario['storedState'],
  act?: (page: Page) => Promise<void>,
): Scenario {
  return {
    name,
    storedState,
    async act(page) {
      await tapControl(page, 'Open Mixer');
      await act?.(page);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createMixerScenario('mixer', STUDY, async page => {
    await tapControl(page, 'Play');
    await page.getByRole('slider', {name: 'Soft piano volume'}).waitFor();
  }),
  createMixerScenario('mixer-offline', STUDY, async page => {
    await clickPanelButton(page, 'Offline');
    await tapControl(page, 'Play');
  }),
  createMixerScenario('mixer-full', LONGEST),
  createMixerScenario('mixer-add-layer', RAIN, page =>
    tapControl(page, 'Add layer'),
  ),
  createMixerScenario('mixer-name-refused', RAIN, async page => {
    await tapControl(page, 'Save mix');
    await tapControl(page, 'Save');
  }),
  createMixerScenario('mixer-delete', LONGEST, page =>
    tapControl(page, 'Delete this mix'),
  ),
  createMixerScenario('mixer-unsaved-changes', LONGEST, async page => {
    await tapControl(page, 'Remove White noise');
    await tapControl(page, 'Close Mixer');
  }),
  {
    name: 'mixer-empty',
    storedState: {settings: {expandedCategories: ['mixes']}},
    async act(page) {
      await openTab(page, 'Library');
      await tapControl(page, 'New mix');
    },
  },
];
