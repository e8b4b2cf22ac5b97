import {formatTimeUntil} from '../../domain/alarms/alarmFormat';
import {getNextRingMs} from '../../domain/alarms/occurrence';
import type {AlarmScheduler} from '../../services/alarmScheduler/AlarmScheduler';
import {selectAlarm} from '../selectors/alarms';
import {selectNotificationPermission} from '../selectors/notifications';
import {
  alarmDeletionUndone,
  alarmSaved,
  alarmSettingsPageRequested,
  alarmSwitchedOff,
} from '../slice/alarmsSlice';
import {
  notificationPermissionRequested,
  notificationPromptAnswered,
  notificationSettingsRequested,
} from '../slice/notificationsSlice';
import {toastShown, type Toast} from '../slice/toastSlice';
import {saveAlarm} from '../thunks/alarms';
import type {ListenerContext} from './ListenerContext';
import {SETTINGS_FAILURE_MESSAGE} from './notificationListeners';

const DENIED_TOAST: Toast = {
  message: 'This alarm stays off until you allow notifications.',
  button: {
    label: 'Settings',
    action: notificationSettingsRequested('notifications'),
  },
};
const ALARM_KIT_FAILURE_MESSAGE =
  'Alarm access couldn’t be requested, so silent mode will mute this alarm.';

export function startAlarmEditingListeners(
  {dispatch, getState, startListening}: ListenerContext,
  scheduler: AlarmScheduler,
  requestAlarmSync: () => Promise<void>,
): void {
  const getPermission = () => selectNotificationPermission(getState());

  function showTimeUntilRing(alarmId: string) {
    const alarm = selectAlarm(getState(), alarmId);
    const timeMs = alarm && getNextRingMs(alarm, Date.now());
    if (timeMs) {
      const message = `Rings in ${formatTimeUntil(timeMs, Date.now())}`;
      dispatch(toastShown({message}));
    }
  }

  async function requestAlarmAccess() {
    try {
      await scheduler.requestAccess();
    } catch {
      dispatch(toastShown({message: ALARM_KIT_FAILURE_MESSAGE}));
    }
    await requestAlarmSync();
  }

  startListening({
    actionCreator: alarmSaved,
    async effect({payload: {id}}, {take}) {
      if (getPermission() === 'notDetermined') {
        dispatch(notificationPermissionRequested());
        await take(notificationPromptAnswered.match);
      }
      if (getPermission() === 'denied') {
        dispatch(alarmSwitchedOff(id));
        dispatch(toastShown(DENIED_TOAST));
      } else {
        // First, so that a scheduling failure replaces this toast.
        showTimeUntilRing(id);
        await requestAlarmAccess();
      }
    },
  });

  startListening({
    actionCreator: alarmDeletionUndone,
    effect({payload: alarm}) {
      if (alarm.enabled) {
        dispatch(saveAlarm(alarm, alarm.id));
      }
    },
  });

  startListening({
    actionCreator: alarmSettingsPageRequested,
    effect: ({payload: page}) =>
      scheduler.openSettings(page).catch(() => {
        dispatch(toastShown({message: SETTINGS_FAILURE_MESSAGE}));
      }),
  });
}
