import type {
  NotificationRequest,
  NotificationTrigger,
} from '../notifications/notification';
import {MAX_PENDING_COUNT} from '../notifications/notificationPlan';
import {getTriggerTimeMs} from '../notifications/triggerTime';
import {SECOND_MS} from '../time/units';
import {
  getAlarmTitle,
  isOneTime,
  isRinging,
  type Alarm,
  type AlarmSettings,
} from './alarm';
import {getFadeEndSec, getTimeoutSec} from './alarmTransitions';
import {getNextOccurrence} from './occurrence';

/** One request stays free for a snooze. */
export const MAX_ALARM_REQUEST_COUNT = MAX_PENDING_COUNT - 1;

// The timeout itself removes the request, so the delivery must precede it.
const MISSED_LEAD_SEC = 2;

export function countRequests(alarms: AlarmSettings[]): number {
  return alarms.reduce(
    (count, {repeatDays}) => count + Math.max(1, repeatDays.length),
    0,
  );
}

function listTriggers(
  alarm: Alarm,
  nowMs: number,
): {key: string | number; trigger: NotificationTrigger}[] {
  const {hour, minute, repeatDays, snoozedUntilSec} = alarm;
  const occurrence = isOneTime(alarm) ? getNextOccurrence(alarm, nowMs) : null;
  const triggers: ReturnType<typeof listTriggers> = repeatDays.map(weekday => ({
    key: weekday,
    trigger: {type: 'weekly', weekday, hour, minute},
  }));
  if (occurrence) {
    const {timeMs} = occurrence;
    triggers.push({key: 'once', trigger: {type: 'once', timeMs}});
  }
  if (snoozedUntilSec !== null) {
    const timeMs = snoozedUntilSec * SECOND_MS;
    triggers.push({key: 'snooze', trigger: {type: 'once', timeMs}});
  }
  // A kill or an interruption silences the ringing screen.
  if (isRinging(alarm)) {
    const timeMs = getFadeEndSec(alarm) * SECOND_MS;
    triggers.push({key: 'backup', trigger: {type: 'once', timeMs}});
  }
  return triggers;
}

/** One request per repeat day, due date and snooze, soonest first. */
export function listAlarmNotifications(
  alarms: Alarm[],
  getSoundFileName: (soundId: string) => string,
  nowMs: number,
): NotificationRequest[] {
  return alarms
    .flatMap(alarm =>
      listTriggers(alarm, nowMs).map(({key, trigger}) => ({
        timeMs: getTriggerTimeMs(trigger, nowMs),
        request: {
          kind: 'alarm' as const,
          id: `alarm.${alarm.id}.${key}`,
          alarmId: alarm.id,
          title: getAlarmTitle(alarm),
          body: 'Tap to open, or hold to snooze or stop.',
          soundFileName: getSoundFileName(alarm.soundId),
          trigger,
        },
      })),
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({request}) => request);
}

/** Scheduled while an alarm rings, and cancelled by Stop or Snooze. */
export function listMissedNotifications(
  alarms: Alarm[],
): NotificationRequest[] {
  return alarms.filter(isRinging).map(alarm => ({
    kind: 'missedAlarm',
    id: `missedAlarm.${alarm.id}`,
    title: getAlarmTitle(alarm),
    body: 'Missed alarm. It rang without an answer.',
    trigger: {
      type: 'once',
      timeMs: (getTimeoutSec(alarm) - MISSED_LEAD_SEC) * SECOND_MS,
    },
  }));
}
