import {screen} from '@testing-library/react-native';
import {mixCreated} from '../../src/redux/slice/mixesSlice';
import {addAlarm} from '../alarms/alarmSteps';
import type {FakeDevice} from '../support/FakeDevice';
import {createBlockingDevice} from '../support/focusFixtures';
import {createLayers, downloadSounds} from '../support/playbackSetup';
import {launchApp, type TestApp} from '../support/TestApp';
import {StyleSheet} from 'react-native';

type Element = typeof screen.root;
type Name = string | RegExp;

const MIN_TARGET_SIZE = 44;

/** A tab, then the buttons that lead from it to a screen or a sheet. */
const PATHS: [tab: string, ...buttons: Name[]][] = [
  ['Play'],
  ['Play', 'Sleep timer'],
  ['Play', 'Open Mixer'],
  ['Play', 'Open Mixer', 'Add layer'],
  ['Play', 'Open Mixer', 'Rename mix'],
  ['Play', 'Open Mixer', 'Delete this mix'],
  ['Play', 'Open Mixer', 'Remove Rain', 'Close Mixer'],
  ['Play', 'Settings'],
  ['Play', 'Settings', 'Remove all downloads'],
  ['Play', 'Settings', 'Sound credits'],
  ['Play', /^Block Apps,/],
  ['Play', 'Lock in', /^1 app blocked/],
  ['Library'],
  ['Library', 'Tile view'],
  ['Library', 'Options for White noise'],
  ['Focus'],
  ['Focus', /^Start/],
  ['Focus', 'Focus settings'],
  ['Focus', /sound/i],
  ['Alarms'],
  ['Alarms', /^09:30/],
  ['Alarms', 'Add alarm', /^Sound/],
  ['Alarms', 'Add alarm', /^Label/],
  ['Alarms', 'Add alarm', /^Fade-in/],
];

function isControl({type, props}: Element): boolean {
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    (String(type) === 'TextInput' ||
      'onClick' in props ||
      props.role === 'slider')
  );
}

function listControlFaults(): string[] {
  const controls = screen.root.findAll(isControl);
  expect(controls.length).toBeGreaterThan(1);
  return controls.flatMap(({type, props}) => {
    const label = props['aria-label'] ?? props.accessibilityLabel;
    const isButton = 'onClick' in props;
    const {minWidth, minHeight} = StyleSheet.flatten(props.style) ?? {};
    if (!label) {
      return `${type} has no label`;
    }
    if (isButton && !(props.role ?? props.accessibilityRole)) {
      return `"${label}" has no role`;
    }
    // Day buttons share one row, so only their height is fixed.
    const size =
      props.role === 'checkbox' ? minHeight : Math.min(minWidth, minHeight);
    return isButton && !(size >= MIN_TARGET_SIZE)
      ? `"${label}" is ${minWidth} × ${minHeight}`
      : [];
  });
}

async function launchUsedApp(
  platform?: FakeDevice['platform'],
): Promise<TestApp> {
  const app = await launchApp(createBlockingDevice({}, platform));
  await downloadSounds(app, 'cafe');
  await app.dispatch(mixCreated('Study', createLayers({rain: 60, cafe: 40})));
  await addAlarm(app, '09:30');
  return app;
}

test.each(PATHS.map(path => [path.join(' › '), path] as const))(
  'every control is labelled and large enough on %s',
  async (_name, [tab, ...buttons]) => {
    const app = await launchUsedApp();

    await app.openTab(tab);
    for (const button of buttons) {
      await app.press(button);
    }

    expect(listControlFaults()).toEqual([]);
  },
);

test('every control is labelled and large enough at first launch', async () => {
  await launchApp();

  expect(listControlFaults()).toEqual([]);
});

test('every control is labelled and large enough in Android’s app list', async () => {
  const app = await launchUsedApp('android');

  await app.press(/^Block Apps,/);
  await app.press(/^Apps,/);

  expect(listControlFaults()).toEqual([]);
});

test('the ringing screen exposes only Stop and Snooze', async () => {
  const app = await launchUsedApp();

  await app.advanceTo('2027-01-11T09:30:06');

  expect(
    screen.getAllByRole('button').map(({props}) => props.accessibilityLabel),
  ).toEqual(['Stop', 'Snooze 5 min']);
});
