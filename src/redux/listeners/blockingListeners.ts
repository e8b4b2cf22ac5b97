import type {AccessStatus} from '../../domain/blocking/access';
import {getBlockEndMs, type BlockSession} from '../../domain/blocking/block';
import {getNextBoundaryMs} from '../../domain/time/timeWindow';
import type {AppBlocker} from '../../services/appBlocker/AppBlocker';
import {selectIsInForeground, selectNowMs} from '../selectors/app';
import {
  selectAccessStatus,
  selectAppSelection,
  selectBlock,
} from '../selectors/blocking';
import {
  accessRequested,
  accessStatusRead,
  appListFailed,
  appListLoaded,
  appListRequested,
  appPickerRequested,
  blockEnforced,
  blockingPlatformRead,
  enforcementFailed,
  enforcementRetried,
  selectionVoided,
} from '../slice/blockingSlice';
import {toastShown} from '../slice/toastSlice';
import {applyPickerResult} from '../thunks/blocking';
import type {ListenerContext} from './ListenerContext';

const START_FAILURE_MESSAGE =
  'The block couldn’t start, so no apps are blocked. Please try again.';

/** Returns a function that requests another run of the sync. */
function startBlockSync(context: ListenerContext, appBlocker: AppBlocker) {
  const {dispatch, getState} = context;
  let plannedWindows = selectBlock(getState())?.windows;
  let reportedStatus: AccessStatus | null = null;

  async function readAccessStatus(isNewBlock: boolean) {
    // iOS keeps reporting `granted` after a revocation. A request finds out,
    // and shows no prompt while access holds.
    const isIos = appBlocker.platform === 'ios';
    const status = await (
      isNewBlock && isIos
        ? appBlocker.requestAccess()
        : appBlocker.getAccessStatus()
    ).catch(() => null);
    // Access can also return in Settings, and the earlier tokens do not.
    if (isIos && reportedStatus === 'denied' && status === 'granted') {
      dispatch(selectionVoided());
    }
    reportedStatus = status ?? reportedStatus;
    dispatch(accessStatusRead(status ?? 'denied'));
    return status;
  }

  async function enforceBlock(block: BlockSession): Promise<boolean> {
    const status = await readAccessStatus(!block.isConfirmed);
    const isPlanOutdated = block.windows !== plannedWindows;
    plannedWindows = block.windows;
    if (status !== 'granted' || selectBlock(getState())?.isSelectionVoid) {
      // A current plan stays, because it takes effect again when access returns.
      if (isPlanOutdated) {
        await appBlocker.endBlock();
      }
      return false;
    }
    return appBlocker.startBlock(block).then(
      () => true,
      () => false,
    );
  }

  async function syncBlock() {
    const state = getState();
    const block = selectBlock(state);
    if (!block) {
      await Promise.all([appBlocker.endBlock(), readAccessStatus(false)]);
      return;
    }
    // After a background launch the system still has the plan. Android could
    // refuse to start its service now, which would drop that plan.
    if (!selectIsInForeground(state) && selectAccessStatus(state) === null) {
      return;
    }
    if (await enforceBlock(block)) {
      dispatch(blockEnforced(block.id));
      return;
    }
    dispatch(enforcementFailed(block.id));
    if (!block.isConfirmed) {
      dispatch(toastShown({message: START_FAILURE_MESSAGE}));
    }
  }

  return context.registerSync({
    selectInputs(state) {
      const block = selectBlock(state);
      return [block?.windows, block?.isSelectionVoid];
    },
    sync: syncBlock,
    failureMessage:
      'Blocking couldn’t be cleared. Leave the app and come back to try again.',
  });
}

export function startBlockingListeners(
  context: ListenerContext,
  appBlocker: AppBlocker,
): void {
  const {dispatch, getState, startListening} = context;
  dispatch(blockingPlatformRead(appBlocker.platform));
  const requestSync = startBlockSync(context, appBlocker);

  startListening({actionCreator: enforcementRetried, effect: requestSync});

  startListening({
    actionCreator: accessRequested,
    async effect(_action, {unsubscribe, subscribe}) {
      // A second tap must not open a second prompt.
      unsubscribe();
      const wasGranted = selectAccessStatus(getState()) === 'granted';
      const status = await appBlocker
        .requestAccess()
        .catch(() => 'denied' as const);
      subscribe();
      if (
        status === 'granted' &&
        !wasGranted &&
        appBlocker.platform === 'ios'
      ) {
        dispatch(selectionVoided());
      }
      dispatch(accessStatusRead(status));
      if (status === 'granted') {
        await requestSync();
      }
    },
  });

  startListening({
    actionCreator: appPickerRequested,
    async effect(_action, {unsubscribe, subscribe}) {
      unsubscribe();
      try {
        const selection = await appBlocker.selectApps(
          selectAppSelection(getState()),
        );
        if (selection) {
          dispatch(applyPickerResult(selection));
        }
      } catch {
        dispatch(
          toastShown({
            message: 'The app list couldn’t open. Please try again.',
          }),
        );
      } finally {
        subscribe();
      }
    },
  });

  startListening({
    actionCreator: appListRequested,
    async effect() {
      dispatch(
        await appBlocker.listApps().then(appListLoaded, () => appListFailed()),
      );
    },
  });

  context.registerDeadline(state => {
    const block = selectBlock(state);
    return (
      block &&
      (getNextBoundaryMs(block.windows, selectNowMs(state)) ??
        getBlockEndMs(block))
    );
  });
}
