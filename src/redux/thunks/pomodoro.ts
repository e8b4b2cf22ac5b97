import {
  createSelection,
  type PlaybackItem,
} from '../../domain/playback/playbackItem';
import {selectMissingSoundIds} from '../selectors/downloads';
import {selectMixes} from '../selectors/mixes';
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
import {dispatchAtCurrentTime} from './time';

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
    const missingSoundIds = selectMissingSoundIds(
      getState(),
      selection?.layers ?? [],
    );
    if (missingSoundIds.length > 0) {
      dispatch(requestDownloads(missingSoundIds));
    }
  };
}
