import {createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/Services';
import {createListenerContext} from './listeners/createListenerContext';
import {startListeners} from './listeners/startListeners';
import {NewerVersionError} from './persistence/parseStoredSlice';
import {SliceStorage} from './persistence/SliceStorage';
import {selectIsInForeground} from './selectors/app';
import {appBackgrounded, launchFailed, launchRetried} from './slice/appSlice';
import {toastShown} from './slice/toastSlice';
import {
  createAppStore,
  type AppDispatch,
  type AppStore,
  type RootState,
} from './store';

const WRITE_FAILURE_MESSAGE =
  'Your changes couldn’t be saved. Free up some storage and they will be saved again.';
const DAMAGE_MESSAGE =
  'Some saved data was damaged. Please check your alarms and mixes.';

/** Creates the store at once. It loads the stored state, then starts the listeners. */
export function launchStore(services: Services): AppStore {
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch
  >();
  const storage = new SliceStorage(services.keyValueStorage, () =>
    store.dispatch(toastShown({message: WRITE_FAILURE_MESSAGE})),
  );
  const store: AppStore = createAppStore(storage, middleware);
  const {dispatch, getState} = store;

  function startPersisting() {
    return new Promise<Persistor>(resolve => {
      const persistor = persistStore(store, null, () => resolve(persistor));
    });
  }

  // redux-persist writes from a timer, and Android stops timers in the background.
  function flushInBackground(persistor: Persistor) {
    startListening({
      predicate: (action, state) =>
        !selectIsInForeground(state) && !action.type.startsWith('persist/'),
      effect: () => persistor.flush(),
    });
    startListening({
      actionCreator: appBackgrounded,
      effect: () => storage.retryFailedWrites(),
    });
  }

  async function loadStateAndStartListeners() {
    let damagedSliceNames: string[];
    try {
      ({damagedSliceNames} = await storage.loadSlices());
    } catch (error) {
      dispatch(
        launchFailed(
          error instanceof NewerVersionError ? 'newerVersion' : 'unreadable',
        ),
      );
      return;
    }
    const persistor = await startPersisting();
    const context = createListenerContext(
      {dispatch, getState, startListening},
      () => persistor.flush(),
    );
    startListeners(context, services);
    flushInBackground(persistor);
    if (damagedSliceNames.length > 0) {
      dispatch(toastShown({message: DAMAGE_MESSAGE}));
    }
  }

  startListening({
    predicate: (action, _state, previousState) =>
      launchRetried.match(action) &&
      previousState.app.launchStatus !== 'loading' &&
      previousState.app.launchStatus !== 'ready',
    effect: loadStateAndStartListeners,
  });
  // iOS can launch the app before the first unlock, when the storage is still encrypted.
  services.systemMonitor.subscribe(() => {
    if (getState().app.launchStatus === 'unreadable') {
      dispatch(launchRetried());
    }
  });
  loadStateAndStartListeners();
  return store;
}
