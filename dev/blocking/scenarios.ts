import type {Page} from 'playwright-core';
import {createPackageSelection} from '../../src/domain/blocking/appSelection';
import type {BlockOptions} from '../../src/domain/blocking/block';
import {DEFAULT_DURATIONS} from '../../src/domain/pomodoro/durations';
import {createSession} from '../../src/domain/pomodoro/session';
import {clickPanelButton, tapControl} from '../automation/pageActions';
import type {Scenario} from '../automation/Scenario';
import {
  createFocusScenario,
  parseScenarioTime,
} from '../pomodoro/createFocusScenario';
import {SAMPLE_APPS} from './sampleApps';

type Setup = Pick<Scenario, 'storedState' | 'previewSettings'>;

const SELECTION = createPackageSelection(
  SAMPLE_APPS.slice(0, 6).map(({packageName}) => packageName),
);

/** Access is granted, six apps are chosen and a session has run since `sessionTime`. */
export function createReadySetup({
  sessionTime = '09:04',
  selection = SELECTION,
  previewSettings = {},
  ...options
}: Partial<BlockOptions> & {
  sessionTime?: string;
  selection?: typeof SELECTION;
  previewSettings?: Scenario['previewSettings'];
} = {}): Setup {
  return {
    previewSettings: {blockerAccess: 'granted', ...previewSettings},
    storedState: {
      blocking: {
        selection,
        options: {
          intensity: 'firm',
          mode: 'fixed',
          durationMin: 45,
          ...options,
        },
      },
      focus: {
        session: createSession(
          DEFAULT_DURATIONS,
          parseScenarioTime(sessionTime),
        ),
        focusItem: {type: 'sound', id: 'rain'},
      },
    },
  };
}

function createAndroidSetup(blockerFault = 'none'): Setup {
  return createReadySetup({
    previewSettings: {blockerPlatform: 'android', blockerFault},
  });
}

function tapInOrder(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) {
      await tapControl(page, name);
    }
  };
}

const CARD = /^Block Apps, (?!Checking)/;
const LOCK_IN = 'Lock in';
const CONFIRM = /^Lock until/;
const openAppList = tapInOrder(CARD, /^Apps,/);

async function lockInAndRevoke(page: Page) {
  await tapControl(page, LOCK_IN);
  await page.getByRole('button', {name: 'Stop block'}).waitFor();
  await clickPanelButton(page, 'Off', 'Access');
}

const scenarios: Scenario[] = [
  {name: 'block-access-ios', act: tapInOrder(CARD)},
  {
    name: 'block-access-android',
    previewSettings: {blockerPlatform: 'android', blockerAccess: 'partial'},
    act: tapInOrder(CARD),
  },
  {name: 'block-unavailable', previewSettings: {blockerAccess: 'partial'}},
  {
    name: 'block-unavailable-sheet',
    previewSettings: {blockerAccess: 'partial'},
    act: tapInOrder(CARD),
  },
  {name: 'block-no-apps', previewSettings: {blockerAccess: 'granted'}},
  {
    name: 'block-too-many-apps',
    ...createReadySetup({selection: {...SELECTION, applicationCount: 51}}),
    act: tapInOrder(CARD),
  },
  {
    name: 'block-ready',
    ...createReadySetup({intensity: 'gentle', durationMin: 235}),
  },
  {name: 'block-options', ...createReadySetup(), act: tapInOrder(CARD)},
  {
    name: 'block-options-focus-phases',
    ...createReadySetup({intensity: 'gentle', mode: 'focusPhases'}),
    act: tapInOrder(CARD),
  },
  {name: 'block-app-list', ...createAndroidSetup(), act: openAppList},
  {
    name: 'block-app-list-loading',
    ...createAndroidSetup('slowAppList'),
    act: openAppList,
  },
  {
    name: 'block-app-list-failed',
    ...createAndroidSetup('appList'),
    act: openAppList,
  },
  {
    name: 'block-app-list-no-match',
    ...createAndroidSetup(),
    async act(page) {
      await openAppList(page);
      await page.getByLabel('Search apps').fill('clock');
    },
  },
  {
    name: 'block-confirmation',
    ...createReadySetup({intensity: 'locked', mode: 'focusPhases'}),
    act: tapInOrder(LOCK_IN),
  },
  {name: 'block-firm', ...createReadySetup(), act: tapInOrder(LOCK_IN)},
  {
    name: 'block-locked',
    ...createReadySetup({intensity: 'locked'}),
    act: tapInOrder(LOCK_IN, CONFIRM),
  },
  {
    name: 'block-locked-break',
    ...createReadySetup({
      intensity: 'locked',
      mode: 'focusPhases',
      sessionTime: '09:14',
      previewSettings: {uses24HourClock: false},
    }),
    act: tapInOrder(LOCK_IN, CONFIRM),
  },
  {
    name: 'block-details',
    ...createReadySetup({intensity: 'locked', mode: 'focusPhases'}),
    act: tapInOrder(LOCK_IN, CONFIRM, /^6 apps blocked/),
  },
  {
    name: 'block-start-failed',
    ...createReadySetup({previewSettings: {blockerFault: 'plan'}}),
    act: tapInOrder(LOCK_IN),
  },
  {name: 'block-interrupted', ...createReadySetup(), act: lockInAndRevoke},
  {
    name: 'block-interrupted-sheet',
    ...createReadySetup(),
    async act(page) {
      await lockInAndRevoke(page);
      await tapControl(page, 'Fix blocking');
    },
  },
  {
    name: 'block-shield',
    ...createReadySetup({intensity: 'gentle'}),
    async act(page) {
      await tapControl(page, LOCK_IN);
      await clickPanelButton(page, 'Open Video');
    },
  },
];

export const SCENARIOS = scenarios.map(createFocusScenario);
