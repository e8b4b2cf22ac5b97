import {isAnyOf} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {createSerialTask} from '../../services/createSerialTask';
import {
  selectIsInForeground,
  selectLaunchStatus,
  selectNowMs,
} from '../selectors/app';
import {appForegrounded, appLaunched, timeAdvanced} from '../slice/appSlice';
import {toastShown} from '../slice/toastSlice';
import type {RootState} from '../store';
import type {ListenerContext, SyncOptions} from './ListenerContext';

// setTimeout fires at once for a delay above 32 bits.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const isActivation = isAnyOf(appLaunched, appForegrounded);

export function createListenerContext(
  store: Pick<ListenerContext, 'dispatch' | 'getState' | 'startListening'>,
  flushStorage: () => Promise<void>,
): ListenerContext {
  const {dispatch, getState, startListening} = store;
  const runningSyncs = new Set<Promise<void>>();

  function registerSync({selectInputs, sync, failureMessage}: SyncOptions) {
    const runSync = createSerialTask(sync);

    function requestSync() {
      const run: Promise<void> = runSync()
        .catch(() => {
          dispatch(toastShown({message: failureMessage}));
        })
        .finally(() => runningSyncs.delete(run));
      runningSyncs.add(run);
      return run;
    }

    startListening({
      predicate: (action, state, previousState) =>
        selectLaunchStatus(state) === 'ready' &&
        (isActivation(action) ||
          !shallowEqual(selectInputs(state), selectInputs(previousState))),
      effect: requestSync,
    });
    return requestSync;
  }

  function registerDeadline(
    selectDeadlineMs: (state: RootState) => number | null,
  ) {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const selectActiveDeadlineMs = (state: RootState) =>
      selectIsInForeground(state) ? selectDeadlineMs(state) : null;

    startListening({
      // A timer can fire early, so `timeAdvanced` sets it again.
      predicate: (action, state, previousState) =>
        timeAdvanced.match(action) ||
        selectActiveDeadlineMs(state) !== selectActiveDeadlineMs(previousState),
      effect() {
        clearTimeout(timeout);
        const deadlineMs = selectActiveDeadlineMs(getState());
        if (deadlineMs !== null && deadlineMs > selectNowMs(getState())) {
          timeout = setTimeout(
            () => dispatch(timeAdvanced()),
            Math.min(deadlineMs - Date.now(), MAX_TIMEOUT_MS),
          );
        }
      },
    });
  }

  async function waitUntilIdle() {
    while (runningSyncs.size > 0) {
      await Promise.all(runningSyncs);
    }
    await flushStorage();
  }

  return {...store, registerSync, registerDeadline, waitUntilIdle};
}
