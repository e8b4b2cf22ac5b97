import {createSelector} from '@reduxjs/toolkit';
import {
  compareAlarmTimes,
  DEFAULT_ALARM_SOUND_ID,
  isRinging,
} from '../../domain/alarms/alarm';
import {formatAlarmName} from '../../domain/alarms/alarmFormat';
import {
  countRequests,
  MAX_ALARM_REQUEST_COUNT,
} from '../../domain/alarms/alarmNotifications';
import {getNextTransitionMs} from '../../domain/alarms/alarmTransitions';
import {getNextRingMs} from '../../domain/alarms/occurrence';
import {SOUNDS} from '../../domain/library/catalog';
import {ALARM_TONE_SOURCE} from '../../domain/playback/soundSource';
import {SECOND_MS} from '../../domain/time/units';
import type {RootState} from '../store';
import {selectNowMs, selectUses24HourClock} from './app';
import {selectAvailableSources} from './downloads';
import {selectNotificationPermission} from './notifications';

export type AlarmProblem =
  | 'notificationsDenied'
  | 'notificationsNotRequested'
  | 'exactAlarm'
  | 'schedulingFailed'
  | 'fullScreen'
  | 'notificationLimit';

export const selectAlarms = (state: RootState) => state.alarms.alarms;
export const selectAlarmAccess = (state: RootState) => state.alarms.access;
export const selectAlertingAlarmIds = (state: RootState) =>
  state.alarms.alertingAlarmIds;
export const selectIsWidgetHintDismissed = (state: RootState) =>
  state.alarms.isWidgetHintDismissed;

export const selectAlarm = (state: RootState, alarmId: string | undefined) =>
  selectAlarms(state).find(({id}) => id === alarmId);

export const selectSortedAlarms = createSelector([selectAlarms], alarms =>
  [...alarms].sort(compareAlarmTimes),
);

export const selectEnabledAlarms = createSelector([selectAlarms], alarms =>
  alarms.filter(alarm => alarm.enabled),
);

/** The alarm that started first comes first. */
const selectRingingAlarms = createSelector(
  [selectAlarms, selectAlarmAccess],
  (alarms, access) =>
    (access ? alarms : [])
      .filter(isRinging)
      .sort((first, second) => first.ringingSinceSec - second.ringingSinceSec),
);

export const selectRingingAlarm = (state: RootState) =>
  selectRingingAlarms(state)[0];
export const selectIsAlarmRinging = (state: RootState) =>
  selectRingingAlarms(state).length > 0;

export const selectNextTransitionMs = createSelector(
  [selectEnabledAlarms, selectNowMs],
  getNextTransitionMs,
);

/** The first ring after the store's time, so it can be in the past. Infinity without one. */
export const selectNextRingMs = createSelector(
  [selectEnabledAlarms, selectNowMs],
  (alarms, nowMs) =>
    Math.min(
      ...alarms.map(
        alarm =>
          getNextRingMs(alarm, Math.max(nowMs, alarm.armedAtSec * SECOND_MS)) ??
          Infinity,
      ),
    ),
);

/** The next alarm, if it rings as a notification: playback in the background would drown it out. */
export const selectNotifiedAlarmTimeMs = createSelector(
  [selectNextRingMs, selectAlarmAccess],
  (timeMs, access) =>
    access?.path === 'notification' && timeMs !== Infinity ? timeMs : null,
);

/** The label, or the time of an alarm without one. Includes alarms that are off. */
export function selectAlarmNamesUsingSounds(
  state: RootState,
  soundIds: string[],
): string[] {
  return selectSortedAlarms(state)
    .filter(({soundId}) => soundIds.includes(soundId))
    .map(alarm => formatAlarmName(alarm, selectUses24HourClock(state)));
}

/** Morning bells, then the bundled and downloaded sounds in catalog order. */
export const selectAlarmSoundIds = createSelector(
  [selectAvailableSources],
  sources => [
    DEFAULT_ALARM_SOUND_ID,
    ...SOUNDS.map(({id}) => id).filter(id => sources.has(id)),
  ],
);

/** The catalog sounds that alarms use. Morning bells needs no preparation. */
export const selectAlarmSources = createSelector(
  [selectAlarms, selectAvailableSources],
  (alarms, sources) =>
    [...new Set(alarms.map(({soundId}) => soundId))].flatMap(
      soundId => sources.get(soundId) ?? [],
    ),
);

/** The most serious reason why an alarm may not ring as it should. */
export function selectAlarmProblem(state: RootState): AlarmProblem | null {
  const permission = selectNotificationPermission(state);
  if (permission === 'denied') {
    return 'notificationsDenied';
  }
  if (permission === 'notDetermined' && selectEnabledAlarms(state).length > 0) {
    return 'notificationsNotRequested';
  }
  const access = selectAlarmAccess(state);
  if (access?.canScheduleExactly === false) {
    return 'exactAlarm';
  }
  if (state.alarms.hasSchedulingFailed) {
    return 'schedulingFailed';
  }
  if (access?.canUseFullScreen === false) {
    return 'fullScreen';
  }
  // Reached when AlarmKit, which has no such limit, is turned off later.
  return access?.path === 'notification' &&
    countRequests(selectEnabledAlarms(state)) > MAX_ALARM_REQUEST_COUNT
    ? 'notificationLimit'
    : null;
}

export const selectAlarmSource = (state: RootState, soundId: string) =>
  selectAvailableSources(state).get(soundId) ?? ALARM_TONE_SOURCE;
