import {
  getAlarmTitle,
  isOneTime,
  isRinging,
  type Alarm,
} from '../../domain/alarms/alarm';
import {getFadeEndSec} from '../../domain/alarms/alarmTransitions';
import {
  getFirstOccurrence,
  getLatestOccurrence,
  getNextOccurrence,
} from '../../domain/alarms/occurrence';
import {SECOND_MS} from '../../domain/time/units';
import {matchesTimeOfDay} from '../../domain/time/wallClock';
import type {AlarmKitPlan, AlarmKitRequest} from '../../native/alarmKitFormats';

type RequestTime = {key: string; fixedAtSec: number | null};

/**
 * A relative request follows the time zone, but a one-time one rings at the next
 * `hour`:`minute`. Any other due time needs a fixed request.
 */
function getOccurrenceTime(alarm: Alarm, nowMs: number): RequestTime | null {
  if (!isOneTime(alarm)) {
    return {key: 'weekly', fixedAtSec: null};
  }
  // An occurrence that is due but has not rung stays in the plan, because AlarmKit can alert late.
  const timeMs = (
    getNextOccurrence(alarm, nowMs) ?? getLatestOccurrence(alarm, nowMs)
  )?.timeMs;
  if (timeMs === undefined) {
    return null;
  }
  const isRelative =
    timeMs === getFirstOccurrence(alarm, nowMs).timeMs &&
    matchesTimeOfDay(timeMs, alarm);
  return {key: 'once', fixedAtSec: isRelative ? null : timeMs / SECOND_MS};
}

function listRequestTimes(alarm: Alarm, nowMs: number): RequestTime[] {
  const {snoozedUntilSec} = alarm;
  return [
    getOccurrenceTime(alarm, nowMs),
    snoozedUntilSec === null
      ? null
      : {key: 'snooze', fixedAtSec: snoozedUntilSec},
    // The ringing screen plays at the media volume and ends if the app is killed.
    isRinging(alarm) ? {key: 'backup', fixedAtSec: getFadeEndSec(alarm)} : null,
  ].filter(time => time !== null);
}

export function createAlarmKitPlan(
  alarms: Alarm[],
  getSoundFileName: (soundId: string) => string,
  nowMs: number,
): AlarmKitPlan {
  const requests = alarms.flatMap(alarm =>
    listRequestTimes(alarm, nowMs).map(
      ({key, fixedAtSec}): AlarmKitRequest => ({
        id: `${alarm.id}.${key}`,
        alarmId: alarm.id,
        title: getAlarmTitle(alarm),
        soundFileName: getSoundFileName(alarm.soundId),
        fixedAtSec,
        hour: alarm.hour,
        minute: alarm.minute,
        repeatDays: alarm.repeatDays,
      }),
    ),
  );
  return {version: 1, requests, stopLabel: 'Stop', openLabel: 'Open'};
}
