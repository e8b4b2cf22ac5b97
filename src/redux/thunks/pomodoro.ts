import type {UnknownAction} from '@reduxjs/toolkit';
import {
  createSelection,
  type PlaybackItem,
} from '../../domain/playback/playbackItem';
import {selectAvailableSources} from '../selectors/downloads';
import {selectMixes} from '../selectors/mixes';
import {timeAdvanced} from '../slice/appSlice';
import {
  focusItemChosen,
  phaseSkipped,
  sessionPaused,
  sessionResumed,
  sessionStarted,
  sessionStopped,
} from '../slice/focusSlice';
import type {AppThunk} from '../store';
import {requestDownloads} from './downloads';

/** Advances the store's time first, so that selectors and the event agree on it. */
export function dispatchAtCurrentTime(
  createEvent: (time: {nowMs: number}) => UnknownAction,
): AppThunk {
  return dispatch => {
    dispatch(createEvent(dispatch(timeAdvanced()).payload));
  };
}

export const startPomodoro = () => dispatchAtCurrentTime(sessionStarted);
export const pausePomodoro = () => dispatchAtCurrentTime(sessionPaused);
export const resumePomodoro = () => dispatchAtCurrentTime(sessionResumed);
export const skipPomodoroPhase = () => dispatchAtCurrentTime(phaseSkipped);
export const stopPomodoro = () => dispatchAtCurrentTime(sessionStopped);

/** Downloads what `item` lacks, so that it is ready when a session starts. */
export function chooseFocusItem(item: PlaybackItem | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(focusItemChosen(item));
    const selection = item && createSelection(item, selectMixes(getState()));
    const missingSoundIds = (selection?.layers ?? [])
      .map(({soundId}) => soundId)
      .filter(soundId => !selectAvailableSources(getState()).has(soundId));
    if (missingSoundIds.length > 0) {
      dispatch(requestDownloads(missingSoundIds));
    }
  };
}
