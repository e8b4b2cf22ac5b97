import type {NotificationScheduler} from '../../services/notificationScheduler/NotificationScheduler';
import {selectOmittedPhaseEndCount} from '../selectors/notifications';
import {
  notificationAccessRead,
  notificationAnswered,
  notificationPermissionRequested,
  notificationPromptAnswered,
  notificationSettingsRequested,
  phaseEndsOmitted,
} from '../slice/notificationsSlice';
import {toastShown} from '../slice/toastSlice';
import type {ListenerContext} from './ListenerContext';

const ACCESS_FAILURE_MESSAGE =
  'Notification access couldn’t be checked. Please try again.';
const OMISSION_MESSAGE =
  'Your alarms leave no room for some focus notifications. Turn an alarm off to get them all.';
export const SETTINGS_FAILURE_MESSAGE =
  'Settings couldn’t be opened. Open it from your Home screen.';

export function startNotificationListeners(
  context: ListenerContext,
  scheduler: NotificationScheduler,
): void {
  const {dispatch, getState, startListening} = context;

  context.registerSync({
    selectInputs: () => [],
    async sync() {
      dispatch(notificationAccessRead(await scheduler.getAccess()));
    },
    failureMessage: ACCESS_FAILURE_MESSAGE,
  });

  startListening({
    actionCreator: notificationPermissionRequested,
    async effect() {
      try {
        if ((await scheduler.getAccess()).permission === 'notDetermined') {
          await scheduler.requestPermission();
        }
        dispatch(notificationPromptAnswered(await scheduler.getAccess()));
      } catch {
        dispatch(toastShown({message: ACCESS_FAILURE_MESSAGE}));
      }
    },
  });

  startListening({
    actionCreator: notificationSettingsRequested,
    effect: ({payload: page}) =>
      scheduler.openSettings(page).catch(() => {
        dispatch(toastShown({message: SETTINGS_FAILURE_MESSAGE}));
      }),
  });

  scheduler.setOmissionListener(requests => {
    const count = requests.filter(({kind}) => kind === 'phaseEnd').length;
    const previousCount = selectOmittedPhaseEndCount(getState());
    if (count !== previousCount) {
      dispatch(phaseEndsOmitted(count));
    }
    if (count > previousCount) {
      dispatch(toastShown({message: OMISSION_MESSAGE}));
    }
  });

  scheduler.setResponseListener(async response => {
    dispatch(notificationAnswered(response));
    await context.waitUntilIdle();
  });
}
