/** @jest-environment ./test/alarms/TimeZoneEnvironment.js */
import type * as Notifee from '@notifee/react-native';
import '../../../test/support/setUpTest';
import type {NotificationRequest} from '../../domain/notifications/notification';
import {createNotifeeCenter} from './createNotifeeCenter';

// The library's own test double, which has its real enumerations.
const library = jest.requireActual<typeof Notifee>(
  '@notifee/react-native/jest-mock',
);
const notifee = jest.mocked(library.default);
const {AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType} =
  library;

const ALARM: NotificationRequest = {
  kind: 'alarm',
  id: 'alarm.run.0',
  alarmId: 'run',
  title: 'Tea & <toast>',
  body: 'Body',
  soundFileName: 'alarm-rain.wav',
  trigger: {type: 'weekly', weekday: 0, hour: 2, minute: 30},
};
const PHASE_END: NotificationRequest = {
  kind: 'phaseEnd',
  id: 'phase.0',
  title: 'Tea & <toast>',
  body: 'Body',
  trigger: {type: 'once', timeMs: Date.parse('2027-01-11T09:25+01:00')},
};

const linking = {openSettings: jest.fn(async () => {})};

function createCenter(OS: 'ios' | 'android', Version = 35) {
  return createNotifeeCenter(library, {OS, Version}, linking);
}

function setSettings(
  authorizationStatus: Notifee.AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  } as Notifee.NotificationSettings);
}

async function scheduleRequest(
  OS: 'ios' | 'android',
  request: NotificationRequest,
) {
  const center = createCenter(OS);
  await center.scheduleNotification(request);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall!;
  notifee.getTriggerNotifications.mockResolvedValue([{notification, trigger}]);
  return {center, notification, trigger: trigger as Notifee.TimestampTrigger};
}

beforeEach(() => {
  jest.clearAllMocks();
  setSettings(AuthorizationStatus.AUTHORIZED);
});

test('an alarm is time-sensitive, has its sound and is silent in the foreground', async () => {
  const {notification} = await scheduleRequest('ios', ALARM);
  expect(notification.ios).toMatchObject({
    categoryId: 'alarm',
    sound: 'alarm-rain.wav',
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: {banner: false, sound: false},
  });
});

test.each(['2027-03-15T12:00', '2027-03-27T12:00'])(
  'a weekly trigger made on %s keeps a time that daylight saving skips once',
  async now => {
    jest.setSystemTime(new Date(now));
    const {trigger} = await scheduleRequest('ios', ALARM);
    expect(trigger).toMatchObject({
      repeatFrequency: library.RepeatFrequency.WEEKLY,
      timestamp: Date.parse('2027-04-04T02:30+02:00'),
    });
  },
);

test.each([
  ['ios', 'Tea & <toast>'],
  ['android', 'Tea &amp; &lt;toast&gt;'],
] as const)('text stays text on %s', async (OS, expectedTitle) => {
  const {notification} = await scheduleRequest(OS, PHASE_END);
  expect(notification.title).toBe(expectedTitle);
});

test.each([
  [
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('exact-alarm setting %i gives alarm type %i', async (setting, type) => {
  setSettings(AuthorizationStatus.AUTHORIZED, setting);
  const {trigger} = await scheduleRequest('android', PHASE_END);
  expect(trigger.alarmManager).toEqual({type});
});

test('a pending request reads back unchanged', async () => {
  const {center} = await scheduleRequest('ios', ALARM);
  expect(await center.listPending()).toEqual([
    {request: ALARM, isStale: false},
  ]);
});

test('a one-time request is stale in another time zone', async () => {
  const {center} = await scheduleRequest('ios', PHASE_END);
  setTimeZone('Europe/London');
  expect(await center.listPending()).toMatchObject([{isStale: true}]);
});

test.each([
  ['ios', 26, 'denied'],
  ['android', 32, 'denied'],
  ['android', 33, 'notDetermined'],
] as const)('DENIED on %s %i is %s', async (OS, version, permission) => {
  setSettings(AuthorizationStatus.DENIED);
  expect(await createCenter(OS, version).getAccess()).toMatchObject({
    permission,
  });
});

test('a background action waits for the listener', async () => {
  const {center, notification} = await scheduleRequest('ios', ALARM);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall!;
  const handling = handleEvent({
    type: EventType.ACTION_PRESS,
    detail: {notification, pressAction: {id: 'snooze'}},
  });
  const listener = jest.fn(async () => {});

  center.setResponseListener(listener);
  await handling;

  expect(listener).toHaveBeenCalledWith({request: ALARM, action: 'snooze'});
});

test('Android removes a notification that is delivered in the foreground', async () => {
  const {notification} = await scheduleRequest('android', PHASE_END);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall!;
  handleEvent({type: EventType.DELIVERED, detail: {notification}});
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('phase.0');
});

test('iOS opens the app’s page in Settings, which notifee cannot', async () => {
  await createCenter('ios').openSettings('notifications');
  expect(linking.openSettings).toHaveBeenCalled();
});
