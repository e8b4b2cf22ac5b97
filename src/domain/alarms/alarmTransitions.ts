import {SECOND_MS} from '../time/units';
import {addDays, getLocalDate} from '../time/wallClock';
import {
  isOneTime,
  isRinging,
  RING_TIMEOUT_SEC,
  type Alarm,
  type AlarmSettings,
  type RingingAlarm,
} from './alarm';
import {
  getLatestOccurrence,
  getFirstOccurrence,
  getNextRingMs,
} from './occurrence';

export interface AlarmResponse {
  alarmId: string;
  action: 'stop' | 'snooze' | 'open';
  atSec: number;
}

/** The part of an alarm that changes by itself. */
export type AlarmStatus = Pick<
  Alarm,
  'lastOccurrenceDate' | 'ringingSinceSec' | 'snoozedUntilSec'
>;

const IDLE_STATUS: AlarmStatus = {
  lastOccurrenceDate: null,
  ringingSinceSec: null,
  snoozedUntilSec: null,
};

// A smaller step back is a clock correction or a burst of saves.
const CLOCK_ROLLBACK_TOLERANCE_SEC = 60;
// Travel across the date line sets the local date back by at most this much.
const DATE_ROLLBACK_TOLERANCE_DAYS = 2;

/** Switches the alarm on. Its `armedAtSec` always differs from `previousArmedAtSec`. */
export function armAlarm(
  id: string,
  settings: AlarmSettings,
  nowSec: number,
  previousArmedAtSec = 0,
): Alarm {
  const leadSec = previousArmedAtSec - nowSec;
  const armedAtSec =
    leadSec >= 0 && leadSec < CLOCK_ROLLBACK_TOLERANCE_SEC
      ? previousArmedAtSec + 1
      : nowSec;
  const dueOccurrence = isOneTime(settings)
    ? getFirstOccurrence(settings, armedAtSec * SECOND_MS)
    : null;
  return {
    ...settings,
    ...IDLE_STATUS,
    id,
    enabled: true,
    armedAtSec,
    dueDate: dueOccurrence?.date ?? null,
  };
}

export function disableAlarm(alarm: Alarm): Alarm {
  return {...alarm, ...IDLE_STATUS, enabled: false};
}

export function getFadeEndSec(alarm: RingingAlarm): number {
  return alarm.ringingSinceSec + alarm.fadeInSec;
}

export function getTimeoutSec(alarm: RingingAlarm): number {
  return getFadeEndSec(alarm) + RING_TIMEOUT_SEC;
}

function isOverdue(alarm: Alarm, dueSec: number, nowSec: number): boolean {
  return nowSec >= getTimeoutSec({...alarm, ringingSinceSec: dueSec});
}

/** Turns a one-time alarm off once it has nothing left to ring. */
export function disableIfFinished(alarm: Alarm, nowSec: number): Alarm {
  if (!isOneTime(alarm) || isRinging(alarm) || alarm.snoozedUntilSec !== null) {
    return alarm;
  }
  const occurrence = getLatestOccurrence(alarm, nowSec * SECOND_MS);
  const isFinished =
    alarm.lastOccurrenceDate !== null ||
    (!!occurrence && isOverdue(alarm, occurrence.timeMs / SECOND_MS, nowSec));
  return isFinished ? disableAlarm(alarm) : alarm;
}

/** Marks the occurrence or snooze that is due at `atSec` as rung. */
function consumeDueRing(
  alarm: Alarm,
  atSec: number,
): {alarm: Alarm; dueSec: number} | null {
  const occurrence = getLatestOccurrence(alarm, atSec * SECOND_MS);
  const occurrenceSec = (occurrence?.timeMs ?? 0) / SECOND_MS;
  if (occurrence && occurrenceSec > alarm.armedAtSec) {
    return {
      alarm: {...alarm, ...IDLE_STATUS, lastOccurrenceDate: occurrence.date},
      dueSec: occurrenceSec,
    };
  }
  const {snoozedUntilSec} = alarm;
  return snoozedUntilSec !== null && snoozedUntilSec <= atSec
    ? {alarm: {...alarm, snoozedUntilSec: null}, dueSec: snoozedUntilSec}
    : null;
}

/** An occurrence or snooze has come due, and was neither answered nor taken over. */
export function isDue(alarm: Alarm, nowSec: number): boolean {
  return consumeDueRing(alarm, nowSec) !== null;
}

/**
 * Ends what was ringing or due at `atSec`. A Stop can be applied any number of
 * times. A Snooze always counts, even for an alert that the app did not expect.
 */
export function applyResponse(
  alarm: Alarm,
  {action, atSec}: AlarmResponse,
): Alarm {
  if (!alarm.enabled || action === 'open') {
    return alarm;
  }
  const answeredAlarm = consumeDueRing(alarm, atSec)?.alarm ?? alarm;
  if (action === 'snooze') {
    const snoozedUntilSec = atSec + alarm.snoozeMin * 60;
    return {...answeredAlarm, ringingSinceSec: null, snoozedUntilSec};
  }
  const isRingingLater =
    isRinging(answeredAlarm) && answeredAlarm.ringingSinceSec > atSec;
  return isRingingLater
    ? answeredAlarm
    : disableIfFinished({...answeredAlarm, ringingSinceSec: null}, atSec);
}

/** Timestamps recorded under a clock that was ahead would keep the alarm silent. */
function correctClockRollback(alarm: Alarm, nowSec: number): Alarm {
  const {armedAtSec, lastOccurrenceDate, ringingSinceSec} = alarm;
  const maxDate = addDays(
    getLocalDate(nowSec * SECOND_MS),
    DATE_ROLLBACK_TOLERANCE_DAYS,
  );
  const isRolledBack =
    armedAtSec > nowSec + CLOCK_ROLLBACK_TOLERANCE_SEC ||
    (lastOccurrenceDate ?? '') > maxDate;
  if (isRolledBack) {
    return {...alarm, ...IDLE_STATUS, armedAtSec: nowSec};
  }
  return {
    ...alarm,
    ringingSinceSec: ringingSinceSec && Math.min(ringingSinceSec, nowSec),
  };
}

export interface AdvanceOptions {
  nowSec: number;
  /** In the background, whatever is due is left to the system's alert. */
  isInForeground: boolean;
  /** The system's alert is sounding or was just opened, however late. */
  isAlerting: boolean;
}

/** Starts what is due and ends what has timed out, where JavaScript owns ringing. */
export function advanceAlarm(
  storedAlarm: Alarm,
  {nowSec, isInForeground, isAlerting}: AdvanceOptions,
): Alarm {
  if (!storedAlarm.enabled) {
    return storedAlarm;
  }
  let alarm = correctClockRollback(storedAlarm, nowSec);
  if (isRinging(alarm) && !isAlerting && nowSec >= getTimeoutSec(alarm)) {
    alarm = disableIfFinished({...alarm, ringingSinceSec: null}, nowSec);
  }
  if (!isInForeground || !alarm.enabled) {
    return alarm;
  }
  const dueRing = consumeDueRing(alarm, nowSec);
  if (dueRing) {
    const shouldRing = isAlerting || !isOverdue(alarm, dueRing.dueSec, nowSec);
    alarm = {...dueRing.alarm, ringingSinceSec: shouldRing ? nowSec : null};
  }
  return disableIfFinished(alarm, nowSec);
}

/** The earliest time after `nowMs` at which an alarm starts ringing or times out. */
export function getNextTransitionMs(
  alarms: Alarm[],
  nowMs: number,
): number | null {
  const timesMs = alarms
    .flatMap(alarm => [
      getNextRingMs(alarm, nowMs) ?? 0,
      isRinging(alarm) ? getTimeoutSec(alarm) * SECOND_MS : 0,
    ])
    .filter(timeMs => timeMs > nowMs);
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}
