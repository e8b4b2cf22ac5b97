import type {Alarm} from './alarm';
import {
  advanceAlarm,
  applyResponse,
  disableIfFinished,
  type AlarmResponse,
  type AlarmStatus,
} from './alarmTransitions';

/** How this phone rings: Android's alarm clock, AlarmKit or a local notification. */
export type AlarmPath = 'alarmClock' | 'alarmKit' | 'notification';

export interface AlarmAccess {
  path: AlarmPath;
  /** iOS 26 and newer, where the user could allow AlarmKit in Settings. */
  isAlarmKitDenied: boolean;
  canScheduleExactly: boolean;
  canUseFullScreen: boolean;
}

/** Android's alarm clock rings by itself, and the store mirrors its statuses. */
export interface StatusReport {
  type: 'statuses';
  statuses: (AlarmStatus & Pick<Alarm, 'id' | 'armedAtSec'>)[];
}

/** iOS only alerts. The store derives each status from the clock and the responses. */
export interface AlertReport {
  type: 'alerts';
  alertingAlarmIds: string[];
  responses: AlarmResponse[];
}

export type AlarmReport = StatusReport | AlertReport;

// Covers unlocking the phone and a cold launch after Open.
const OPEN_RESPONSE_LIFETIME_SEC = 120;

function mirrorStatuses(
  alarms: Alarm[],
  {statuses}: StatusReport,
  nowSec: number,
): Alarm[] {
  const statusesById = new Map(statuses.map(status => [status.id, status]));
  return alarms.map(alarm => {
    if (!alarm.enabled) {
      return alarm;
    }
    const status = statusesById.get(alarm.id);
    const isCurrent = status?.armedAtSec === alarm.armedAtSec;
    return disableIfFinished(isCurrent ? {...alarm, ...status} : alarm, nowSec);
  });
}

function deriveStatuses(
  alarms: Alarm[],
  {alertingAlarmIds, responses}: AlertReport,
  nowSec: number,
  isInForeground: boolean,
): Alarm[] {
  // A response lies in the future only if the clock has been set back since.
  const responsesById = new Map(
    responses
      .filter(({atSec}) => atSec <= nowSec)
      .map(response => [response.alarmId, response]),
  );
  return alarms.map(alarm => {
    const response = responsesById.get(alarm.id);
    const wasJustOpened =
      response?.action === 'open' &&
      nowSec - response.atSec < OPEN_RESPONSE_LIFETIME_SEC;
    return advanceAlarm(response ? applyResponse(alarm, response) : alarm, {
      nowSec,
      isInForeground,
      isAlerting: wasJustOpened || alertingAlarmIds.includes(alarm.id),
    });
  });
}

/** Returns one alarm per element of `alarms`, in the same order. */
export function applyReport(
  alarms: Alarm[],
  report: AlarmReport,
  nowSec: number,
  isInForeground: boolean,
): Alarm[] {
  return report.type === 'statuses'
    ? mirrorStatuses(alarms, report, nowSec)
    : deriveStatuses(alarms, report, nowSec, isInForeground);
}
