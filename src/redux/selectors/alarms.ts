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
import {getUpcomingAlarm} from '../../domain/alarms/occurrence';
import {SOUNDS} from '../../domain/library/catalog';
import type {RootState} from '../store';
import {selectNowMs, selectUses24HourClock} from './app';
import {selectAvailableSources} from './downloads';
import {selectNotificationPermission} from './notifications';

export type AlarmProblem =
  'notificationsDenied' | 'exactAlarm' | 'fullScreen' | 'notificationLimit';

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
export const selectRingingAlarms = createSelector(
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

/** The next alarm, if it rings as a notification: playback in the background would drown it out. */
export const selectNotifiedAlarmTimeMs = createSelector(
  [selectEnabledAlarms, selectAlarmAccess, selectNowMs],
  (alarms, access, nowMs) =>
    access?.path === 'notification'
      ? (getUpcomingAlarm(alarms, nowMs)?.timeMs ?? null)
      : null,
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
  if (selectNotificationPermission(state) === 'denied') {
    return 'notificationsDenied';
  }
  const access = selectAlarmAccess(state);
  if (!access) {
    return null;
  }
  if (!access.canScheduleExactly) {
    return 'exactAlarm';
  }
  if (!access.canUseFullScreen) {
    return 'fullScreen';
  }
  // Reached when AlarmKit, which has no such limit, is turned off later.
  return access.path === 'notification' &&
    countRequests(selectEnabledAlarms(state)) > MAX_ALARM_REQUEST_COUNT
    ? 'notificationLimit'
    : null;
}
