import {getSound} from '../../domain/library/catalog';
import {ADDED_LAYER_VOLUME, getLayerRefusal} from '../../domain/mixes/mix';
import {
  createSelection,
  isSameItem,
  type PlaybackItem,
  type PlaybackSelection,
} from '../../domain/playback/playbackItem';
import type {TimeWindow} from '../../domain/time/timeWindow';
import {
  selectMissingSoundIds,
  selectNetworkRefusal,
} from '../selectors/downloads';
import {selectMixes} from '../selectors/mixes';
import {
  selectIsCurrentItem,
  selectIsPlaying,
  selectSelection,
} from '../selectors/playback';
import {timeAdvanced} from '../slice/appSlice';
import {
  selectionReplaced,
  focusSoundStarted,
  layerAdded,
  playbackDeferred,
  playbackPaused,
  playbackStarted,
} from '../slice/playbackSlice';
import {toastShown} from '../slice/toastSlice';
import type {AppThunk} from '../store';
import {REFUSAL_TOASTS, requestDownloads} from './downloads';

/** For layers that join playback once downloaded. Names them if they cannot be. */
function downloadOrSkipLayers(soundIds: string[]): AppThunk {
  return (dispatch, getState) => {
    if (soundIds.length === 0) {
      return;
    }
    const refusal = selectNetworkRefusal(getState());
    const notice = `Playing without ${soundIds.map(id => getSound(id).title).join(', ')}.`;
    if (refusal === 'offline') {
      dispatch(toastShown({message: `${notice} Available when online.`}));
    } else if (refusal === 'cellular') {
      dispatch(
        toastShown({
          ...REFUSAL_TOASTS.cellular,
          message: `${notice} ${REFUSAL_TOASTS.cellular.message}`,
        }),
      );
    } else {
      dispatch(requestDownloads(soundIds));
    }
  };
}

function playSelection(selection: PlaybackSelection): AppThunk {
  return (dispatch, getState) => {
    // Clears a sleep timer that ran out while JavaScript was suspended.
    dispatch(timeAdvanced());
    const missingSoundIds = selectMissingSoundIds(getState(), selection.layers);
    if (missingSoundIds.length < selection.layers.length) {
      dispatch(playbackStarted(selection));
      dispatch(downloadOrSkipLayers(missingSoundIds));
    } else if (dispatch(requestDownloads(missingSoundIds))) {
      dispatch(playbackDeferred(selection));
    }
  };
}

/** The current mix keeps its draft. */
export function playItem(item: PlaybackItem): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const keepsDraft = item.type === 'mix' && selectIsCurrentItem(state, item);
    const selection = keepsDraft
      ? selectSelection(state)
      : createSelection(item, selectMixes(state));
    if (selection) {
      dispatch(playSelection(selection));
    }
  };
}

export function resumePlayback(): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    if (selection) {
      dispatch(playSelection(selection));
    }
  };
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsPlaying(getState())) {
      dispatch(playbackPaused());
    } else {
      dispatch(resumePlayback());
    }
  };
}

/** Plays `item` only inside `windows`. A second call replaces the windows without restarting it. */
export function playFocusSound(
  item: PlaybackItem,
  windows: TimeWindow[],
): AppThunk {
  return (dispatch, getState) => {
    dispatch(timeAdvanced());
    const draft = selectSelection(getState());
    const selection =
      draft && isSameItem(draft.item, item)
        ? draft
        : createSelection(item, selectMixes(getState()));
    if (!selection) {
      return;
    }
    const missingSoundIds = selectMissingSoundIds(getState(), selection.layers);
    if (missingSoundIds.length < selection.layers.length) {
      dispatch(focusSoundStarted({selection, windows}));
    }
    dispatch(downloadOrSkipLayers(missingSoundIds));
  };
}

/** Makes `selection` current even if none of its sounds can play yet. */
function openDraft(selection: PlaybackSelection): AppThunk {
  return dispatch => {
    dispatch(selectionReplaced(selection));
    dispatch(playSelection(selection));
  };
}

export function startNewMix(soundId: string): AppThunk {
  return openDraft({
    item: {type: 'sound', id: soundId},
    layers: [{soundId, volume: ADDED_LAYER_VOLUME}],
  });
}

export function editMix(mixId: string): AppThunk {
  return (dispatch, getState) => {
    const item: PlaybackItem = {type: 'mix', id: mixId};
    const selection = createSelection(item, selectMixes(getState()));
    if (selection && !selectIsCurrentItem(getState(), item)) {
      dispatch(openDraft(selection));
    }
  };
}

export function addLayer(soundId: string): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    if (!selection) {
      dispatch(startNewMix(soundId));
      return;
    }
    const refusal = getLayerRefusal(selection.layers, soundId);
    if (refusal) {
      dispatch(toastShown({message: refusal}));
      return;
    }
    dispatch(layerAdded(soundId));
    if (getState().playback.status === 'playing') {
      dispatch(
        downloadOrSkipLayers(selectMissingSoundIds(getState(), [{soundId}])),
      );
    } else {
      dispatch(resumePlayback());
    }
  };
}

export function discardDraft(): AppThunk {
  return (dispatch, getState) => {
    const item = selectSelection(getState())?.item;
    const savedSelection =
      item && createSelection(item, selectMixes(getState()));
    if (savedSelection) {
      dispatch(selectionReplaced(savedSelection));
    }
  };
}
