import {isInProgress} from '../../domain/downloads/download';
import {getSound} from '../../domain/library/catalog';
import {isSameItem} from '../../domain/playback/playbackItem';
import {getTimerEndMs} from '../../domain/sleepTimer/sleepTimer';
import {getNextBoundaryMs} from '../../domain/time/timeWindow';
import type {
  AudioEngine,
  AudioEngineEvent,
} from '../../services/audioEngine/AudioEngine';
import type {RemoteCommand} from '../../services/audioEngine/AudioOutput';
import {selectNowMs} from '../selectors/app';
import {
  selectAvailableSources,
  selectDownloadState,
} from '../selectors/downloads';
import {selectPlaybackPlan, selectSleepTimer} from '../selectors/playback';
import {timeAdvanced} from '../slice/appSlice';
import {downloadsRemoved} from '../slice/downloadsSlice';
import {
  deferredPlaybackAbandoned,
  focusSoundEnded,
  headphonesDisconnected,
  interruptionBegan,
  interruptionEnded,
  playableLayersExhausted,
  playbackFailed,
  playbackPaused,
  playbackPreempted,
  playbackStarted,
  playbackStopped,
  soundDecodeFailed,
} from '../slice/playbackSlice';
import {sleepTimerExpired} from '../slice/sleepTimerSlice';
import {toastShown} from '../slice/toastSlice';
import type {AppThunk} from '../store';
import {resumePlayback} from '../thunks/playback';
import type {ListenerContext} from './ListenerContext';

const OUTPUT_FAILURE_MESSAGE =
  'Sound isn’t available right now. Tap Play to try again.';

function endExpiredSchedules(timeMs: number): AppThunk {
  return (dispatch, getState) => {
    const timer = selectSleepTimer(getState());
    if (timer && getTimerEndMs(timer) <= timeMs) {
      dispatch(sleepTimerExpired());
    }
    const {focusWindows} = getState().playback;
    if (focusWindows && getNextBoundaryMs(focusWindows, timeMs) === null) {
      dispatch(focusSoundEnded());
    }
  };
}

function handleScheduleEnd(endMs: number): AppThunk {
  return (dispatch, getState) => {
    if (endMs === selectPlaybackPlan(getState()).alarmTimeMs) {
      dispatch(playbackPreempted());
    }
    dispatch(endExpiredSchedules(endMs));
  };
}

function reportDecodeFailure(soundId: string): AppThunk {
  return dispatch => {
    const {title, bundled} = getSound(soundId);
    dispatch(
      bundled ? soundDecodeFailed(soundId) : downloadsRemoved([soundId]),
    );
    const nextStep = bundled
      ? 'Try again, or pick another sound.'
      : 'Download it again.';
    dispatch(toastShown({message: `${title} couldn’t be played. ${nextStep}`}));
  };
}

function handleRemoteCommand(command: RemoteCommand): AppThunk {
  return (dispatch, getState) => {
    // Many headsets and cars send Play when they connect, even with no controls shown.
    const {status} = getState().playback;
    if (status === 'stopped' || (status === 'playing' && command === 'play')) {
      return;
    }
    if (command === 'play') {
      dispatch(resumePlayback());
    } else {
      dispatch(command === 'pause' ? playbackPaused() : playbackStopped());
    }
  };
}

function handleEngineEvent(event: AudioEngineEvent): AppThunk {
  return dispatch => {
    switch (event.type) {
      case 'interruptionBegan':
        dispatch(interruptionBegan());
        break;
      case 'interruptionEnded':
        // The audio clock stood still, so the sleep timer may have run out unnoticed.
        dispatch(timeAdvanced());
        dispatch(interruptionEnded({mayResume: event.mayResume}));
        break;
      case 'headphonesDisconnected':
        dispatch(headphonesDisconnected());
        break;
      case 'remoteCommand':
        dispatch(handleRemoteCommand(event.command));
        break;
      case 'scheduleEnded':
        dispatch(handleScheduleEnd(event.endMs));
        break;
      case 'decodeFailed':
        dispatch(reportDecodeFailure(event.soundId));
        break;
      case 'outputFailed':
        dispatch(playbackFailed());
        dispatch(toastShown({message: OUTPUT_FAILURE_MESSAGE}));
        break;
    }
  };
}

function settlePendingSelection(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const {pendingSelection, selection} = state.playback;
    if (!pendingSelection) {
      return;
    }
    // The Mixer may have changed the layers since the tap.
    const nextSelection =
      selection && isSameItem(selection.item, pendingSelection.item)
        ? selection
        : pendingSelection;
    const soundIds = nextSelection.layers.map(({soundId}) => soundId);
    if (soundIds.some(soundId => selectAvailableSources(state).has(soundId))) {
      dispatch(playbackStarted(nextSelection));
    } else if (
      !soundIds.some(soundId =>
        isInProgress(selectDownloadState(state, soundId)),
      )
    ) {
      dispatch(deferredPlaybackAbandoned());
    }
  };
}

export function startPlaybackListeners(
  context: ListenerContext,
  audioEngine: AudioEngine,
): void {
  const {dispatch, getState, startListening} = context;

  async function syncPlayback() {
    const plan = selectPlaybackPlan(getState());
    if (plan.status !== 'stopped' && plan.layers.length === 0) {
      dispatch(playableLayersExhausted());
      return;
    }
    try {
      await audioEngine.applyPlan(plan);
    } catch (error) {
      dispatch(playbackFailed());
      throw error;
    }
  }

  context.registerSync({
    selectInputs: state => [selectPlaybackPlan(state)],
    sync: syncPlayback,
    failureMessage: OUTPUT_FAILURE_MESSAGE,
  });
  audioEngine.subscribe(event => dispatch(handleEngineEvent(event)));

  startListening({
    predicate: (_action, state, previousState) =>
      state.downloads.downloads !== previousState.downloads.downloads ||
      state.playback.pendingSelection !==
        previousState.playback.pendingSelection,
    effect: () => dispatch(settlePendingSelection()),
  });
  startListening({
    actionCreator: timeAdvanced,
    effect: ({payload}) => dispatch(endExpiredSchedules(payload.nowMs)),
  });
  context.registerDeadline(state => {
    const timer = selectSleepTimer(state);
    return timer && getTimerEndMs(timer);
  });
  context.registerDeadline(state =>
    getNextBoundaryMs(state.playback.focusWindows ?? [], selectNowMs(state)),
  );
}
