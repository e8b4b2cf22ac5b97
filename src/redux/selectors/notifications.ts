import type {NotificationPermission} from '../../domain/notifications/notification';
import type {RootState} from '../store';

export function selectNotificationPermission(
  state: RootState,
): NotificationPermission {
  const {access, hasAnsweredPrompt} = state.notifications;
  return access.permission === 'notDetermined' && hasAnsweredPrompt
    ? 'denied'
    : access.permission;
}

/** An input of every sync that schedules notifications. */
export const selectNotificationAccess = (state: RootState) =>
  state.notifications.access;
export const selectCanScheduleExactly = (state: RootState) =>
  state.notifications.access.canScheduleExactly;
export const selectOmittedPhaseEndCount = (state: RootState) =>
  state.notifications.omittedPhaseEndCount;
export const selectPendingRoute = (state: RootState) =>
  state.notifications.pendingRoute;
