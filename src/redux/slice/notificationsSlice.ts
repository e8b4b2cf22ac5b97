import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import routes from '../../constants/routes';
import type {NotificationAccess} from '../../domain/notifications/notification';
import type {
  NotificationResponse,
  SettingsPage,
} from '../../services/notificationScheduler/NotificationCenter';

export const storedNotificationsSchema = v.object({
  /** Android 13 and newer report a refusal like a permission never requested. */
  hasAnsweredPrompt: v.boolean(),
});

interface NotificationsState extends v.InferOutput<
  typeof storedNotificationsSchema
> {
  access: NotificationAccess;
  /** Phase ends that alarms displaced from the pending notifications. */
  omittedPhaseEndCount: number;
  /** The tab of a tapped notification, until the navigator has opened it. */
  pendingRoute: typeof routes.FOCUS | typeof routes.ALARMS | null;
}

const initialState: NotificationsState = {
  hasAnsweredPrompt: false,
  // Until the first read, so that no warning flashes at launch.
  access: {permission: 'granted', canScheduleExactly: true},
  omittedPhaseEndCount: 0,
  pendingRoute: null,
};

/** Shows the system's prompt, unless the user has answered it before. */
export const notificationPermissionRequested = createAction(
  'notifications/notificationPermissionRequested',
);
export const notificationSettingsRequested = createAction<SettingsPage>(
  'notifications/notificationSettingsRequested',
);

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationAccessRead(
      state,
      {payload}: PayloadAction<NotificationAccess>,
    ) {
      Object.assign(state.access, payload);
    },
    notificationPromptAnswered(
      state,
      {payload}: PayloadAction<NotificationAccess>,
    ) {
      Object.assign(state.access, payload);
      state.hasAnsweredPrompt = true;
    },
    phaseEndsOmitted(state, {payload: count}: PayloadAction<number>) {
      state.omittedPhaseEndCount = count;
    },
    notificationAnswered(
      state,
      {payload: {request, action}}: PayloadAction<NotificationResponse>,
    ) {
      if (action === 'open') {
        state.pendingRoute =
          request.kind === 'phaseEnd' ? routes.FOCUS : routes.ALARMS;
      }
    },
    pendingRouteOpened(state) {
      state.pendingRoute = null;
    },
  },
});

export const {
  notificationAccessRead,
  notificationPromptAnswered,
  phaseEndsOmitted,
  notificationAnswered,
  pendingRouteOpened,
} = notificationsSlice.actions;
export default notificationsSlice.reducer;
