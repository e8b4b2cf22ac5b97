import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {FakeDevice} from '../support/FakeDevice';
import {launchApp} from '../support/TestApp';
import {
  addAlarm,
  addAlarmInEditor,
  getAlarm,
  listPendingTimes,
} from './alarmSteps';

async function openAlarms(device?: FakeDevice) {
  const app = await launchApp(device);
  await app.openTab('Alarms');
  return app;
}

async function openEditor(device?: FakeDevice) {
  const app = await openAlarms(device);
  await app.press('Add alarm');
  return app;
}

describe('list', () => {
  test('it starts empty', async () => {
    await openAlarms();
    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  test('rows are sorted by time, in the system’s 12-hour style', async () => {
    const device = new FakeDevice();
    device.system.locale = {uses24HourClock: false, firstWeekday: 0};
    const app = await openAlarms(device);
    await addAlarm(app, '19:00');
    await addAlarm(app, '12:05');
    await addAlarm(app, '00:05');

    const times = screen.getAllByLabelText(/^\d+:\d+ [AP]M$/);

    expect(times.map(time => time.props['aria-label'])).toEqual([
      '12:05 AM',
      '12:05 PM',
      '7:00 PM',
    ]);
  });

  test('a screen reader can delete an alarm, and Undo schedules it again', async () => {
    const app = await openAlarms();
    await addAlarm(app, '06:30');
    await app.perform(() =>
      fireEvent(
        screen.getByRole('button', {name: /^06:30/}),
        'accessibilityAction',
        {nativeEvent: {actionName: 'delete'}},
      ),
    );
    expect(listPendingTimes(app)).toEqual([]);

    await app.press('Undo');

    expect(listPendingTimes(app)).toEqual(['Tue 06:30']);
  });

  test('Undo keeps an alarm off that was off', async () => {
    const app = await openAlarms();
    await addAlarm(app, '06:30');
    await app.press('Alarm at 06:30', 'switch');
    await app.press(/^06:30/);
    await app.press('Delete alarm');
    await app.press('Undo');
    expect(getAlarm(app, '06:30')?.enabled).toBe(false);
  });

  test('a snooze shows in its row after a relaunch', async () => {
    const app = await launchApp();
    await addAlarm(app, '09:01');
    await app.advanceTo('2027-01-11T09:02');
    await app.press('Snooze 5 min');
    await app.launch();
    await app.openTab('Alarms');
    expect(screen.getByText('Snoozed until 09:07')).toBeOnTheScreen();
  });

  test.each([
    ['canScheduleExactAlarms', 'exactAlarm'],
    ['canUseFullScreenIntent', 'fullScreenIntent'],
  ] as const)('without %s a banner opens %s', async (permission, page) => {
    const device = new FakeDevice('android');
    const {alarmClock} = device.alarmSystem;
    alarmClock.permissions[permission] = false;
    const app = await openAlarms(device);
    await app.press('Open Settings');
    expect(alarmClock.openedSettingsPages).toEqual([page]);
  });

  test('the widget hint stays dismissed', async () => {
    const app = await openAlarms();
    await addAlarm(app, '06:30');
    await app.press('Dismiss widget hint');
    await app.launch();
    await app.openTab('Alarms');
    expect(screen.queryByText(/next-alarm widget/)).toBeNull();
  });

  test('the chip on Play leads to the list', async () => {
    const app = await launchApp();
    await app.press('Rain');
    await addAlarm(app, '06:30');
    await app.press('Next alarm, Tomorrow at 06:30');
    expect(screen.getByRole('tab', {name: 'Alarms'})).toBeSelected();
  });
});

describe('editor', () => {
  test('Save says when the alarm rings', async () => {
    jest.setSystemTime(new Date('2027-01-11T22:48'));
    await addAlarmInEditor(await openAlarms(), '06:30');
    expect(screen.getByText('Rings in 7 h 42 min')).toBeOnTheScreen();
  });

  test('every choice is saved', async () => {
    const app = await openEditor();
    await app.press('Repeat on Friday', 'checkbox');
    await app.press('Repeat on Tuesday', 'checkbox');
    await app.press(/^Label/);
    await app.typeText(/^Label, up to/, '  朝のラン 🏃‍♀️ ');
    await app.press('Done');
    await app.press(/^Sound/);
    await app.press(/^Rain/);
    await app.press('Done');
    await app.press(/^Fade-in/);
    await app.dragSlider('Fade-in', 600);
    await app.press('Done');
    await app.press('10 min', 'radio');
    await app.press('Save');

    expect(app.store.getState().alarms.alarms).toMatchObject([
      {
        repeatDays: [2, 5],
        label: '朝のラン 🏃‍♀️',
        soundId: 'rain',
        fadeInSec: 600,
        snoozeMin: 10,
      },
    ]);
  });

  test('a label of 31 characters is refused with the reason', async () => {
    const app = await openEditor();
    await app.press(/^Label/);
    await app.typeText(/^Label, up to/, 'a'.repeat(31));
    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  test('a chosen sound plays until its sheet closes', async () => {
    const app = await openEditor();
    await app.press(/^Sound/);
    await app.press(/^Rain/);
    expect(await app.getSettledGains()).toHaveProperty('rain');
    await app.press('Done');
    expect(await app.getSettledGains()).toEqual({});
  });

  test('two quick taps on Save create one alarm', async () => {
    const app = await openEditor();
    const button = screen.getByRole('button', {name: 'Save'});
    await app.perform(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listPendingTimes(app)).toEqual(['Tue 07:00']);
  });

  test.each([
    ['Save alarm', ['Tue 05:00']],
    ['Discard changes', []],
  ])('leaving with changes asks first: %s', async (button, expectedTimes) => {
    const app = await openEditor();
    await app.typeText('Time', '05:00');
    await app.press('Cancel');
    await app.press(button);
    await app.finishTransition();
    expect(listPendingTimes(app)).toEqual(expectedTimes);
    expect(screen.queryByText('New alarm')).toBeNull();
  });

  test.each([
    ['ios', /silent mode mutes it/],
    ['android', /even in silent mode/],
  ] as const)('it states the limits on %s', async (platform, note) => {
    await openEditor(new FakeDevice(platform));
    expect(screen.getByText(note)).toBeOnTheScreen();
  });
});

describe('ringing screen', () => {
  test('it shows the time in the system’s 12-hour style', async () => {
    const device = new FakeDevice();
    device.system.locale = {uses24HourClock: false, firstWeekday: 0};
    const app = await launchApp(device);
    await addAlarm(app, '12:05');
    await app.advanceTo('2027-01-11T12:05');
    expect(screen.getByLabelText('12:05 PM')).toBeOnTheScreen();
  });

  test('it replaces an open sheet', async () => {
    const app = await openEditor();
    await app.press(/^Sound/);
    await addAlarm(app, '09:01', {label: 'Tea'});
    await app.advanceTo('2027-01-11T09:01');
    expect(screen.getByRole('heading', {name: 'Tea'})).toBeOnTheScreen();
    expect(screen.queryByText('Alarm sound')).toBeNull();
  });

  test('it consumes Android’s Back button', async () => {
    const app = await launchApp();
    await addAlarm(app, '09:01');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.advanceTo('2027-01-11T09:01');
    const [, handleBack] = addListener.mock.lastCall ?? [];
    expect(handleBack?.({type: 'hardwareBackPress', timeStamp: 0})).toBe(true);
  });
});
