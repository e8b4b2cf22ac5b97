import dayjs from 'dayjs';
import {
  DEFAULT_ALARM_SETTINGS,
  type Alarm,
  type AlarmSettings,
} from '../../src/domain/alarms/alarm';
import {formatAlarmTime} from '../../src/domain/alarms/alarmFormat';
import {
  selectAlarm,
  selectRingingAlarm,
} from '../../src/redux/selectors/alarms';
import {alarmAnswered} from '../../src/redux/slice/alarmsSlice';
import {saveAlarm} from '../../src/redux/thunks/alarms';
import type {TestApp} from '../support/TestApp';
import type {TestPhone} from '../support/TestPhone';

/** `time` is "06:30". The alarm's id is `time` too, unless `id` is given. */
export function addAlarm(
  phone: TestPhone,
  time: string,
  {id = time, ...settings}: Partial<AlarmSettings> & {id?: string} = {},
): Promise<void> {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return phone.dispatch(
    saveAlarm({...DEFAULT_ALARM_SETTINGS, hour, minute, ...settings}, id),
  );
}

/** Creates a one-time alarm through the editor. The Alarms tab must be open. */
export async function addAlarmInEditor(
  app: TestApp,
  time: string,
): Promise<void> {
  await app.press('Add alarm');
  await app.typeText('Time', time);
  await app.press('Save');
  await app.finishTransition();
}

export function getAlarm(phone: TestPhone, id: string): Alarm | undefined {
  return selectAlarm(phone.store.getState(), id);
}

export function getRingingId(phone: TestPhone): string | undefined {
  return selectRingingAlarm(phone.store.getState())?.id;
}

export function answerAlarm(
  phone: TestPhone,
  action: 'stop' | 'snooze',
): Promise<void> {
  const alarmId = getRingingId(phone);
  if (!alarmId) {
    throw new Error(`Expected a ringing alarm to ${action}`);
  }
  return phone.dispatch(alarmAnswered(alarmId, action));
}

/** Each time as "Tue 06:30". */
export function formatTimes(items: {timeMs: number}[]): string[] {
  return items.map(({timeMs}) => dayjs(timeMs).format('ddd HH:mm'));
}

export function listPendingTimes({device}: TestPhone): string[] {
  return formatTimes(
    device.notificationCenter
      .getPending()
      .filter(({request}) => request.kind === 'alarm'),
  );
}

export function getWidgetText({device}: TestPhone): string {
  const entry = device.lockScreenWidget.getShownEntry();
  return entry
    ? `${dayjs(entry.date).format('ddd')} ${formatAlarmTime(entry, true)} ${entry.label}`
    : 'No alarm set';
}

/** Kills the app and moves the clock to `time`, which is local unless it has an offset. */
export function killAndSetClock(phone: TestPhone, time: string): void {
  phone.kill();
  jest.setSystemTime(new Date(time));
}
