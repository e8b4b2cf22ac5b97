import {screen} from '@testing-library/react-native';
import {createPackageSelection} from '../../src/domain/blocking/appSelection';
import type {NativeAccessStatus} from '../../src/native/blockerFormats';
import {CHAT_APP, VIDEO_APP} from '../fakes/FakeNativeBlocker';
import {FakeDevice} from '../support/FakeDevice';
import {createBlockingDevice} from '../support/focusFixtures';
import {launchApp, type TestApp} from '../support/TestApp';

async function openFocusTab(device?: FakeDevice) {
  const app = await launchApp(device);
  await app.openTab('Focus');
  return app;
}

/** Runs `change` while the app is in the background. */
async function leaveAndReturn(app: TestApp, change: () => unknown) {
  await app.setForeground(false);
  await change();
  await app.setForeground(true);
}

function setAccessInSettings(app: TestApp, status: NativeAccessStatus) {
  return leaveAndReturn(app, () => {
    app.device.nativeBlocker.accessStatus = status;
  });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

describe('setting up on iOS', () => {
  test('the card first asks for Screen Time access', async () => {
    await openFocusTab();

    expect(screen.getByText('Allow Screen Time access')).toBeOnTheScreen();
  });

  test('after a refusal blocking is unavailable and the timer still starts', async () => {
    const app = await openFocusTab();
    app.device.nativeBlocker.promptAnswer = 'denied';

    await app.press('Allow');
    await app.press('Start');

    expect(screen.getByText('Blocking unavailable')).toBeOnTheScreen();
    expect(getButton('Pause session')).toBeEnabled();
  });

  test('Allow, Choose and Lock in shield the chosen app', async () => {
    const app = await openFocusTab();

    await app.press('Allow');
    await app.press('Choose apps');
    await app.press('Lock in');

    expect(getButton('1 app blocked, Firm until 09:45')).toBeOnTheScreen();
    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
  });

  test('cancelling the picker keeps the earlier choice', async () => {
    const app = await openFocusTab(createBlockingDevice());
    app.device.nativeBlocker.pickerAnswer = null;
    await app.press(/^Block Apps/);

    await app.press('Apps, 1 selected');

    expect(getButton('Apps, 1 selected')).toBeOnTheScreen();
  });

  test('51 apps are refused with the reason', async () => {
    const app = await openFocusTab(createBlockingDevice());
    app.device.nativeBlocker.pickerAnswer = createPackageSelection(
      Array.from({length: 51}, (_, index) => `app${index}`),
    );
    await app.press(/^Block Apps/);

    await app.press('Apps, 1 selected');

    expect(screen.getByText(/up to 50 apps/)).toBeOnTheScreen();
    expect(getButton(/^Lock in until/)).toBeDisabled();
  });

  test('a picker that fails to open says so', async () => {
    const app = await openFocusTab();
    app.device.nativeBlocker.failingMethods.add('presentAppPicker');
    await app.press('Allow');

    await app.press('Choose apps');

    expect(screen.getByText(/app list couldn’t open/)).toBeOnTheScreen();
  });
});

test.each([
  [55, 'Increase', '1 h'],
  [60, 'Increase', '1 h 15 min'],
  [75, 'Decrease', '1 h'],
  [60, 'Decrease', '55 min'],
  [225, 'Increase', '4 h'],
])('from %i minutes, %s sets %s', async (durationMin, verb, expectedText) => {
  const app = await openFocusTab(createBlockingDevice({durationMin}));
  await app.press(/^Block Apps/);

  await app.press(`${verb} Duration`);

  expect(screen.getByLabelText(`Duration, ${expectedText}`)).toBeOnTheScreen();
});

describe('setting up on Android', () => {
  async function openAppList(device = createBlockingDevice({}, 'android')) {
    const app = await openFocusTab(device);
    await app.press(/^Block Apps/);
    await app.press(/^Apps,/);
    return app;
  }

  function listAppLabels() {
    return screen
      .queryAllByRole('checkbox')
      .map(({props}) => props.accessibilityLabel);
  }

  test('Allow explains the permissions before Settings opens', async () => {
    const app = await openFocusTab(new FakeDevice('android'));

    await app.press('Allow');

    expect(screen.getByText('1. Usage access')).toBeOnTheScreen();
    expect(app.device.nativeBlocker.openedSettingsPages).toEqual([]);
  });

  test('the two permissions lead to the options', async () => {
    const app = await openFocusTab(new FakeDevice('android'));
    await app.press('Allow');

    await app.press('Allow usage access');
    await setAccessInSettings(app, 'needsOverlay');
    await app.press('Allow display over apps');
    await setAccessInSettings(app, 'granted');

    expect(getButton('Apps, None')).toBeOnTheScreen();
  });

  test('a phone without the Settings page makes blocking unavailable', async () => {
    const app = await openFocusTab(new FakeDevice('android'));
    app.device.nativeBlocker.failingMethods.add('requestAccess');
    await app.press('Allow');

    await app.press('Allow usage access');

    expect(screen.getByText(/didn’t offer the permissions/)).toBeOnTheScreen();
  });

  test('the list is sorted by name', async () => {
    await openAppList();

    expect(listAppLabels()).toEqual(['Chat', 'Video']);
  });

  test('a search narrows the list', async () => {
    const app = await openAppList();

    await app.typeText('Search apps', 'vid');

    expect(listAppLabels()).toEqual(['Video']);
  });

  test('choices are kept when the sheet is closed', async () => {
    const app = await openAppList();
    await app.press('Chat', 'checkbox');
    await app.press('Video', 'checkbox');
    await app.press('Close');

    await app.press('Lock in');

    expect(app.device.nativeBlocker.plan?.selectionToken).toBe(
      JSON.stringify([CHAT_APP]),
    );
  });

  test('an uninstalled app leaves the selection', async () => {
    const device = createBlockingDevice({}, 'android');
    device.nativeBlocker.apps.shift();
    const app = await openAppList(device);

    await app.press('Done');

    expect(getButton('Apps, None')).toBeOnTheScreen();
  });

  test('a failed list can be loaded again', async () => {
    const device = createBlockingDevice({}, 'android');
    device.nativeBlocker.failingMethods.add('listLaunchableApps');
    const app = await openAppList(device);
    device.nativeBlocker.failingMethods.clear();

    await app.press('Try again');

    expect(listAppLabels()).toEqual(['Chat', 'Video']);
  });
});

describe('Locked during focus phases', () => {
  const createDevice = () =>
    createBlockingDevice({intensity: 'locked', mode: 'focusPhases'});

  async function lockInAndReturnAt(time: string) {
    const app = await openFocusTab(createDevice());
    await app.press('Lock in');
    await app.press('Lock until 10:55');
    await leaveAndReturn(app, () => app.advanceTo(`2027-01-11T${time}`));
    return app;
  }

  test('shows its end time before anything is blocked', async () => {
    const app = await openFocusTab(createDevice());

    await app.press('Lock in');

    expect(screen.getByText('Locked until 10:55')).toBeOnTheScreen();
    expect(app.device.nativeBlocker.plan).toBeNull();
  });

  test('opens the apps in a break', async () => {
    const app = await lockInAndReturnAt('09:27');

    expect(getButton('Open for a break, Resumes at 09:30')).toBeOnTheScreen();
    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(false);
  });

  test('keeps every control disabled in a break', async () => {
    await lockInAndReturnAt('09:27');

    const controls = screen.getAllByRole('button', {
      name: /^(Stop session|Pause session|Skip phase|Stop block)/,
      disabled: true,
    });
    expect(controls).toHaveLength(4);
  });

  test('shields again when the break ends', async () => {
    const app = await lockInAndReturnAt('09:29:58');

    await app.advanceTo('2027-01-11T09:30');

    expect(getButton('1 app blocked, Locked until 10:55')).toBeOnTheScreen();
    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
  });

  test('frees the controls after the last focus phase', async () => {
    await lockInAndReturnAt('10:55');

    expect(getButton('Stop session')).toBeEnabled();
    expect(getButton('Lock in')).toBeEnabled();
  });

  test('locks nothing if the system refuses it', async () => {
    const device = createDevice();
    device.nativeBlocker.failingMethods.add('applyBlockPlan');
    const app = await openFocusTab(device);
    await app.press('Lock in');

    await app.press('Lock until 10:55');

    expect(screen.getByText(/block couldn’t start/)).toBeOnTheScreen();
    expect(getButton('Stop session')).toBeEnabled();
  });
});

describe('a running block', () => {
  async function startBlock(platform?: FakeDevice['platform']) {
    const app = await openFocusTab(createBlockingDevice({}, platform));
    await app.press('Lock in');
    return app;
  }

  test('is ended by Stop', async () => {
    const app = await startBlock();

    await app.press('Stop block');

    expect(app.device.nativeBlocker.isShielded(VIDEO_APP)).toBe(false);
  });

  test('is not shown as active after access is turned off', async () => {
    const app = await startBlock();

    await setAccessInSettings(app, 'denied');

    expect(screen.getByText('Blocking interrupted')).toBeOnTheScreen();
  });

  test('resumes on Android when access returns', async () => {
    const app = await startBlock('android');
    await setAccessInSettings(app, 'needsOverlay');

    await setAccessInSettings(app, 'granted');

    expect(screen.getByText('1 app blocked')).toBeOnTheScreen();
  });

  test('resumes on iOS with apps chosen again after access returns', async () => {
    const app = await startBlock();
    await setAccessInSettings(app, 'notDetermined');
    app.device.nativeBlocker.pickerAnswer = createPackageSelection([CHAT_APP]);

    await app.press('Fix blocking');
    await app.press('Allow Screen Time access');
    await app.press('Choose apps again');

    expect(app.device.nativeBlocker.isShielded(CHAT_APP)).toBe(true);
  });

  test('can be retried after the system refused it on return', async () => {
    const app = await startBlock();
    const {nativeBlocker} = app.device;
    await leaveAndReturn(app, () =>
      nativeBlocker.failingMethods.add('applyBlockPlan'),
    );
    nativeBlocker.failingMethods.clear();

    await app.press('Fix blocking');
    await app.press('Try again');

    expect(nativeBlocker.isShielded(VIDEO_APP)).toBe(true);
  });
});
