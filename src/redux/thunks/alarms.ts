import {nanoid} from '@reduxjs/toolkit';
import {
  DEFAULT_ALARM_SOUND_ID,
  getAlarmSettings,
  type AlarmSettings,
} from '../../domain/alarms/alarm';
import {
  countRequests,
  MAX_ALARM_REQUEST_COUNT,
} from '../../domain/alarms/alarmNotifications';
import {normalizeUserText} from '../../domain/text/userText';
import {
  selectAlarm,
  selectAlarmAccess,
  selectAlarmSoundIds,
  selectEnabledAlarms,
} from '../selectors/alarms';
import {selectNotificationPermission} from '../selectors/notifications';
import {
  alarmDeleted,
  alarmDeletionUndone,
  alarmSaved,
} from '../slice/alarmsSlice';
import {toastShown} from '../slice/toastSlice';
import type {AppThunk, RootState} from '../store';

const LIMIT_MESSAGE = `This phone can schedule ${MAX_ALARM_REQUEST_COUNT} alarm days a week. Turn off an alarm or choose fewer days.`;

function exceedsNotificationLimit(
  state: RootState,
  id: string,
  settings: AlarmSettings,
): boolean {
  const otherAlarms = selectEnabledAlarms(state).filter(
    alarm => alarm.id !== id,
  );
  return (
    selectAlarmAccess(state)?.path === 'notification' &&
    countRequests([...otherAlarms, settings]) > MAX_ALARM_REQUEST_COUNT
  );
}

/** Switches the alarm on, if notifications are allowed. Returns whether it was saved. */
export function saveAlarm(
  draft: AlarmSettings,
  id: string = nanoid(),
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const isSoundAvailable = selectAlarmSoundIds(state).includes(draft.soundId);
    const settings = {
      ...getAlarmSettings(draft),
      label: normalizeUserText(draft.label),
      soundId: isSoundAvailable ? draft.soundId : DEFAULT_ALARM_SOUND_ID,
    };
    const enabled = selectNotificationPermission(state) !== 'denied';
    if (enabled && exceedsNotificationLimit(state, id, settings)) {
      dispatch(toastShown({message: LIMIT_MESSAGE}));
      return false;
    }
    dispatch(alarmSaved({id, settings, enabled}));
    return true;
  };
}

export function deleteAlarm(alarmId: string): AppThunk {
  return (dispatch, getState) => {
    const alarm = selectAlarm(getState(), alarmId);
    if (alarm) {
      dispatch(alarmDeleted(alarmId));
      dispatch(
        toastShown({
          message: 'Alarm deleted',
          button: {label: 'Undo', action: alarmDeletionUndone(alarm)},
        }),
      );
    }
  };
}
