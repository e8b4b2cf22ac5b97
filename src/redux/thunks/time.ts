import type {UnknownAction} from '@reduxjs/toolkit';
import {timeAdvanced} from '../slice/appSlice';
import type {AppThunk} from '../store';

/** Advances the store's time first, so that selectors and the event agree on it. */
export function dispatchAtCurrentTime(
  createEvent: (time: {nowMs: number}) => UnknownAction,
): AppThunk {
  return dispatch => {
    dispatch(createEvent(dispatch(timeAdvanced()).payload));
  };
}
