import {
  combineReducers,
  configureStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {SliceStorage} from './persistence/SliceStorage';
import alarms, {storedAlarmsSchema} from './slice/alarmsSlice';
import app from './slice/appSlice';
import blocking, {storedBlockingSchema} from './slice/blockingSlice';
import downloads, {storedDownloadsSchema} from './slice/downloadsSlice';
import focus, {storedFocusSchema} from './slice/focusSlice';
import mixes, {storedMixesSchema} from './slice/mixesSlice';
import notifications, {
  storedNotificationsSchema,
} from './slice/notificationsSlice';
import playback, {storedPlaybackSchema} from './slice/playbackSlice';
import settings, {storedSettingsSchema} from './slice/settingsSlice';
import sleepTimer, {storedSleepTimerSchema} from './slice/sleepTimerSlice';
import toast from './slice/toastSlice';

function createRootReducer(storage: SliceStorage) {
  return combineReducers({
    app,
    toast,
    notifications: storage.persistSlice(
      'notifications',
      notifications,
      storedNotificationsSchema,
    ),
    focus: storage.persistSlice('focus', focus, storedFocusSchema),
    blocking: storage.persistSlice('blocking', blocking, storedBlockingSchema),
    alarms: storage.persistSlice('alarms', alarms, storedAlarmsSchema),
    settings: storage.persistSlice('settings', settings, storedSettingsSchema),
    playback: storage.persistSlice('playback', playback, storedPlaybackSchema),
    downloads: storage.persistSlice(
      'downloads',
      downloads,
      storedDownloadsSchema,
    ),
    mixes: storage.persistSlice('mixes', mixes, storedMixesSchema),
    sleepTimer: storage.persistSlice(
      'sleepTimer',
      sleepTimer,
      storedSleepTimerSchema,
    ),
  });
}

export function createAppStore(
  storage: SliceStorage,
  listenerMiddleware: Middleware,
) {
  return configureStore({
    reducer: createRootReducer(storage),
    // Both checks walk the whole state on every action, including each slider step.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listenerMiddleware),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  undefined,
  UnknownAction
>;
