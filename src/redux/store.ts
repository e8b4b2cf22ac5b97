import {
  combineReducers,
  configureStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {SliceStorage} from './persistence/SliceStorage';
import app from './slice/appSlice';
import downloads, {storedDownloadsSchema} from './slice/downloadsSlice';
import mixes, {storedMixesSchema} from './slice/mixesSlice';
import playback, {storedPlaybackSchema} from './slice/playbackSlice';
import settings, {storedSettingsSchema} from './slice/settingsSlice';
import sleepTimer, {storedSleepTimerSchema} from './slice/sleepTimerSlice';
import toast from './slice/toastSlice';

function createRootReducer(storage: SliceStorage) {
  return combineReducers({
    app,
    toast,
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
