import {listFocusWindows} from '../../domain/pomodoro/session';
import {selectIsInForeground, selectNowMs} from '../selectors/app';
import {selectAvailableSources} from '../selectors/downloads';
import {selectFocusItem, selectSession} from '../selectors/pomodoro';
import {timeAdvanced} from '../slice/appSlice';
import {focusItemChosen} from '../slice/focusSlice';
import {focusSoundEnded} from '../slice/playbackSlice';
import {playFocusSound} from '../thunks/playback';
import type {ListenerContext} from './ListenerContext';

/** Follows the user's actions only, because a cold launch never starts sound. */
export function startFocusSound({
  dispatch,
  getState,
  startListening,
}: ListenerContext) {
  let isWaitingForDownload = false;

  function updateFocusSound() {
    dispatch(timeAdvanced());
    const {session, focusItem, isFocusSoundOverridden} = getState().focus;
    const windows = (session ? listFocusWindows(session) : []).filter(
      ({endMs}) => endMs > selectNowMs(getState()),
    );
    if (!focusItem || isFocusSoundOverridden || windows.length === 0) {
      isWaitingForDownload = false;
      dispatch(focusSoundEnded());
      return;
    }
    dispatch(playFocusSound(focusItem, windows));
    isWaitingForDownload = getState().playback.focusWindows !== windows;
    if (isWaitingForDownload) {
      // The previous focus sound would keep its outdated windows.
      dispatch(focusSoundEnded());
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      focusItemChosen.match(action) ||
      selectSession(state) !== selectSession(previousState) ||
      selectFocusItem(state) !== selectFocusItem(previousState) ||
      (isWaitingForDownload &&
        selectIsInForeground(state) &&
        selectAvailableSources(state).size >
          selectAvailableSources(previousState).size),
    effect: updateFocusSound,
  });
}
