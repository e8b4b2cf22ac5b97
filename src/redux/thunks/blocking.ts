import {nanoid} from '@reduxjs/toolkit';
import {
  getSelectionError,
  type AppSelection,
} from '../../domain/blocking/appSelection';
import {
  selectAppSelection,
  selectBlockingPlatform,
  selectBlockOptions,
  selectSetupStatus,
} from '../selectors/blocking';
import {appsSelected} from '../slice/blockingSlice';
import {
  blockStarted,
  blockStopped,
  voidSelectionReplaced,
} from '../slice/focusSlice';
import type {AppThunk} from '../store';
import {dispatchAtCurrentTime} from './time';

export function lockIn(): AppThunk {
  return (dispatch, getState) => {
    const options = selectBlockOptions(getState());
    const selection = selectAppSelection(getState());
    if (selection && selectSetupStatus(getState()) === 'ready') {
      dispatch(
        dispatchAtCurrentTime(({nowMs}) =>
          blockStarted({id: nanoid(), options, selection, nowMs}),
        ),
      );
    }
  };
}

export const stopBlock = () => dispatchAtCurrentTime(blockStopped);

/** A selection over the limit is kept, so that the user can trim it in the picker. */
export function applyPickerResult(selection: AppSelection): AppThunk {
  return (dispatch, getState) => {
    dispatch(appsSelected(selection));
    if (!getSelectionError(selection, selectBlockingPlatform(getState()))) {
      dispatch(voidSelectionReplaced(selection));
    }
  };
}
