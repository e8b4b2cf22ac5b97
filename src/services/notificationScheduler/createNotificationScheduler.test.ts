import {FakeNotificationCenter} from '../../../test/fakes/FakeNotificationCenter';
import '../../../test/support/setUpTest';
import type {NotificationRequest} from '../../domain/notifications/notification';
import {MINUTE_MS} from '../../domain/time/units';
import {createNotificationScheduler} from './createNotificationScheduler';

/** One request a minute, starting in a minute. */
function createRequests(
  kind: 'phaseEnd' | 'missedAlarm',
  count: number,
): NotificationRequest[] {
  return Array.from({length: count}, (_, index) => ({
    kind,
    id: `${kind}.${index}`,
    title: 'Title',
    body: 'Body',
    trigger: {type: 'once', timeMs: Date.now() + (index + 1) * MINUTE_MS},
  }));
}

function setUp() {
  const center = new FakeNotificationCenter();
  const countPending = (kind: NotificationRequest['kind']) =>
    center.getPending().filter(({request}) => request.kind === kind).length;
  return {center, countPending, scheduler: createNotificationScheduler(center)};
}

test('alarms displace the latest phase ends, which are reported', async () => {
  const {scheduler, countPending} = setUp();
  const onOmitted = jest.fn();
  scheduler.setOmissionListener(onOmitted);
  const phaseEnds = createRequests('phaseEnd', 16);
  await scheduler.replaceNotifications('pomodoro', phaseEnds);

  await scheduler.replaceNotifications(
    'alarms',
    createRequests('missedAlarm', 60),
  );

  expect([countPending('missedAlarm'), countPending('phaseEnd')]).toEqual([
    60, 4,
  ]);
  expect(onOmitted).toHaveBeenLastCalledWith(phaseEnds.slice(4));
});

test('displaced phase ends return when there is room', async () => {
  const {scheduler, countPending} = setUp();
  await scheduler.replaceNotifications(
    'alarms',
    createRequests('missedAlarm', 60),
  );
  await scheduler.replaceNotifications(
    'pomodoro',
    createRequests('phaseEnd', 16),
  );

  await scheduler.replaceNotifications('alarms', []);

  expect(countPending('phaseEnd')).toBe(16);
});

test('after a launch, one group leaves the other group’s requests pending', async () => {
  const {center, scheduler, countPending} = setUp();
  await scheduler.replaceNotifications(
    'alarms',
    createRequests('missedAlarm', 3),
  );

  await createNotificationScheduler(center).replaceNotifications(
    'pomodoro',
    [],
  );

  expect(countPending('missedAlarm')).toBe(3);
});

test('a request whose time has passed is not scheduled', async () => {
  const {center, scheduler} = setUp();
  const requests = createRequests('phaseEnd', 2);
  jest.advanceTimersByTime(MINUTE_MS);

  await scheduler.replaceNotifications('pomodoro', requests);

  expect(center.scheduleCount).toBe(1);
});

test('a stale request is scheduled again', async () => {
  const {center, scheduler} = setUp();
  const requests = createRequests('phaseEnd', 1);
  jest
    .spyOn(center, 'listPending')
    .mockResolvedValue(requests.map(request => ({request, isStale: true})));

  await scheduler.replaceNotifications('pomodoro', requests);

  expect(center.scheduleCount).toBe(1);
});
