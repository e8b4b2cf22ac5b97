import {createSelector} from '@reduxjs/toolkit';
import {
  getSelectionError,
  listPackageNames,
} from '../../domain/blocking/appSelection';
import type {BlockSession} from '../../domain/blocking/block';
import {isInsideWindows} from '../../domain/time/timeWindow';
import type {RootState} from '../store';
import {selectNowMs} from './app';

/** What stands between the user and Lock in. */
export type SetupStatus =
  'checking' | 'needsAccess' | 'unavailable' | 'needsApps' | 'ready';

/** `lifted` is between two windows. `interrupted` is a block that the system does not enforce. */
export type RunStatus = 'checking' | 'shielding' | 'lifted' | 'interrupted';

export const selectBlock = (state: RootState) => state.focus.block;
export const selectBlockOptions = (state: RootState) => state.blocking.options;
export const selectAppSelection = (state: RootState) =>
  state.blocking.selection;
export const selectAccessStatus = (state: RootState) =>
  state.blocking.accessStatus;
export const selectBlockingPlatform = (state: RootState) =>
  state.blocking.platform;
export const selectAppList = (state: RootState) => state.blocking.appList;

export const selectPackageNames = createSelector(
  [selectAppSelection],
  listPackageNames,
);

export const selectSelectionError = (state: RootState) =>
  getSelectionError(selectAppSelection(state), selectBlockingPlatform(state));

export function selectSetupStatus(state: RootState): SetupStatus {
  switch (selectAccessStatus(state)) {
    case null:
      return 'checking';
    case 'denied':
      return 'unavailable';
    case 'granted':
      return selectSelectionError(state) ? 'needsApps' : 'ready';
    default:
      return 'needsAccess';
  }
}

export function selectRunStatus(
  state: RootState,
  block: BlockSession,
): RunStatus {
  const {enforcement} = state.blocking;
  if (enforcement?.blockId !== block.id) {
    return 'checking';
  }
  if (!enforcement.isEnforced) {
    return 'interrupted';
  }
  return isInsideWindows(block.windows, selectNowMs(state))
    ? 'shielding'
    : 'lifted';
}
