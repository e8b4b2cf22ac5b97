import {openTab, scrollLibraryTo, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {
  CABIN_MIX,
  createSoundPlayback,
  LONGEST_MIX,
  STUDY_MIX,
} from '../storedState';

const MIXES = {mixes: [STUDY_MIX, CABIN_MIX, LONGEST_MIX]};

function createLibraryScenario(
  name: string,
  settings: object,
  storedState: object = {},
): Scenario {
  return {
    name,
    storedState: {
      settings,
      playback: createSoundPlayback('rain'),
      ...storedState,
    },
    async act(page) {
      await tapControl(page, 'Play');
      await openTab(page, 'Library');
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createLibraryScenario('library-list', {}),
  createLibraryScenario('library-tiles', {
    viewMode: 'tile',
    expandedCategories: ['nature'],
  }),
  createLibraryScenario('library-tiles-music', {
    viewMode: 'tile',
    expandedCategories: ['music'],
  }),
  createLibraryScenario('library-collapsed', {expandedCategories: []}),
  createLibraryScenario(
    'library-mixes',
    {expandedCategories: ['mixes']},
    {mixes: MIXES},
  ),
  createLibraryScenario(
    'library-mixes-tiles',
    {viewMode: 'tile', expandedCategories: ['mixes']},
    {mixes: MIXES},
  ),
  {
    name: 'library-empty-folders',
    storedState: {settings: {expandedCategories: ['downloads', 'mixes']}},
    async act(page) {
      await openTab(page, 'Library');
      await scrollLibraryTo(page, /^New mix/);
    },
  },
  {
    name: 'library-mix-options',
    storedState: {settings: {expandedCategories: ['mixes']}, mixes: MIXES},
    async act(page) {
      await openTab(page, 'Library');
      await tapControl(page, 'Options for Study');
    },
  },
];
