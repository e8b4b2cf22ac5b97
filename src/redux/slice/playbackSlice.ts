import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  ADDED_LAYER_VOLUME,
  getLayerRefusal,
  layersSchema,
  mixSchema,
  VOLUME_RANGE,
  volumeSchema,
} from '../../domain/mixes/mix';
import {clampToRange} from '../../domain/numberRange';
import {
  isSameItem,
  playbackItemSchema,
  type PlaybackSelection,
  type PlaybackStatus,
} from '../../domain/playback/playbackItem';
import type {TimeWindow} from '../../domain/time/timeWindow';
import {appBackgrounded} from './appSlice';
import {mixCreated, mixDeleted} from './mixesSlice';
import {sleepTimerExpired} from './sleepTimerSlice';

export const storedPlaybackSchema = v.object({
  selection: v.nullable(
    v.object({item: playbackItemSchema, layers: layersSchema}),
  ),
  masterVolume: volumeSchema,
});

export interface VolumeChange {
  /** Null for the master volume. */
  soundId: string | null;
  volume: number;
}

interface PlaybackState extends v.InferOutput<typeof storedPlaybackSchema> {
  status: PlaybackStatus;
  /** Starts when one of its sounds has been downloaded. */
  pendingSelection: PlaybackSelection | null;
  /** Decoded from the start of a touch, since the tap usually follows. */
  touchedSoundId: string | null;
  /** The slider under the finger. Not stored, so that a drag writes once. */
  volumeDrag: VolumeChange | null;
  /** Set while the Pomodoro session controls playback. */
  focusWindows: TimeWindow[] | null;
  /** Skipped until the user starts playback again. */
  undecodableSoundIds: string[];
}

const initialState: PlaybackState = {
  selection: null,
  masterVolume: 80,
  status: 'stopped',
  pendingSelection: null,
  touchedSoundId: null,
  volumeDrag: null,
  focusWindows: null,
  undecodableSoundIds: [],
};

function startPlayback(
  state: PlaybackState,
  selection: PlaybackSelection,
  focusWindows: TimeWindow[] | null,
) {
  state.selection = selection;
  state.status = 'playing';
  state.pendingSelection = null;
  state.touchedSoundId = null;
  state.volumeDrag = null;
  state.focusWindows = focusWindows;
  state.undecodableSoundIds = [];
}

function pausePlayback(state: PlaybackState) {
  state.status = state.status === 'stopped' ? 'stopped' : 'paused';
  state.pendingSelection = null;
  state.focusWindows = null;
}

function stopPlayback(state: PlaybackState) {
  pausePlayback(state);
  state.status = 'stopped';
}

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    soundTouched(state, {payload: soundId}: PayloadAction<string>) {
      state.touchedSoundId = soundId;
    },
    playbackStarted(state, {payload}: PayloadAction<PlaybackSelection>) {
      startPlayback(state, payload, null);
    },
    playbackDeferred(state, {payload}: PayloadAction<PlaybackSelection>) {
      state.pendingSelection = payload;
    },
    deferredPlaybackAbandoned(state) {
      state.pendingSelection = null;
    },
    playbackPaused: pausePlayback,
    headphonesDisconnected: pausePlayback,
    playbackStopped: stopPlayback,
    playbackFailed: stopPlayback,
    /** An alarm began to ring. Playback does not resume after it. */
    playbackPreempted: stopPlayback,
    playableLayersExhausted(state) {
      state.status = 'stopped';
      state.focusWindows = null;
    },
    interruptionBegan(state) {
      state.status = state.status === 'playing' ? 'interrupted' : state.status;
      state.pendingSelection = null;
    },
    interruptionEnded(state, {payload}: PayloadAction<{mayResume: boolean}>) {
      if (state.status !== 'interrupted') {
        return;
      }
      if (payload.mayResume) {
        state.status = 'playing';
      } else {
        pausePlayback(state);
      }
    },
    soundDecodeFailed(state, {payload: soundId}: PayloadAction<string>) {
      state.undecodableSoundIds.push(soundId);
    },
    focusSoundStarted(
      state,
      {
        payload,
      }: PayloadAction<{selection: PlaybackSelection; windows: TimeWindow[]}>,
    ) {
      startPlayback(state, payload.selection, payload.windows);
    },
    /** Has no effect once the user has taken over playback. */
    focusSoundEnded(state) {
      if (state.focusWindows) {
        stopPlayback(state);
      }
    },
    volumeDragged(state, {payload}: PayloadAction<VolumeChange>) {
      state.volumeDrag = payload;
    },
    volumeChanged(state, {payload}: PayloadAction<VolumeChange>) {
      const volume = clampToRange(Math.round(payload.volume), VOLUME_RANGE);
      const layer = state.selection?.layers.find(
        ({soundId}) => soundId === payload.soundId,
      );
      if (layer) {
        layer.volume = volume;
      } else if (payload.soundId === null) {
        state.masterVolume = volume;
      }
      state.volumeDrag = null;
    },
    layerAdded(state, {payload: soundId}: PayloadAction<string>) {
      const {selection} = state;
      if (selection && getLayerRefusal(selection.layers, soundId) === null) {
        selection.layers.push({soundId, volume: ADDED_LAYER_VOLUME});
        state.pendingSelection = null;
      }
    },
    layerRemoved({selection}, {payload: soundId}: PayloadAction<string>) {
      if (selection && selection.layers.length > 1) {
        selection.layers = selection.layers.filter(
          layer => layer.soundId !== soundId,
        );
      }
    },
    selectionReplaced(state, {payload}: PayloadAction<PlaybackSelection>) {
      state.selection = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sleepTimerExpired, stopPlayback)
      .addCase(appBackgrounded, state => {
        state.touchedSoundId = null;
        // Neither platform lets a silent app start audio from the background.
        if (state.status !== 'playing') {
          state.pendingSelection = null;
        }
      })
      .addCase(mixCreated, (state, {payload: mix}) => {
        if (v.is(mixSchema, mix)) {
          const isPending = isSameItem(
            state.pendingSelection?.item ?? null,
            state.selection?.item ?? null,
          );
          state.selection = {
            item: {type: 'mix', id: mix.id},
            layers: mix.layers,
          };
          state.pendingSelection = isPending ? state.selection : null;
        }
      })
      .addCase(mixDeleted, (state, {payload: id}) => {
        if (
          isSameItem(state.pendingSelection?.item ?? null, {type: 'mix', id})
        ) {
          state.pendingSelection = null;
        }
        if (isSameItem(state.selection?.item ?? null, {type: 'mix', id})) {
          stopPlayback(state);
          state.selection = null;
        }
      }),
});

export const {
  soundTouched,
  playbackStarted,
  playbackDeferred,
  deferredPlaybackAbandoned,
  playbackPaused,
  headphonesDisconnected,
  playbackStopped,
  playbackFailed,
  playbackPreempted,
  playableLayersExhausted,
  interruptionBegan,
  interruptionEnded,
  soundDecodeFailed,
  focusSoundStarted,
  focusSoundEnded,
  volumeDragged,
  volumeChanged,
  layerAdded,
  layerRemoved,
  selectionReplaced,
} = playbackSlice.actions;

/** Events after which a Pomodoro session must leave playback alone. */
export const isFocusSoundOverride = isAnyOf(
  playbackStarted,
  playbackDeferred,
  playbackPaused,
  playbackStopped,
  playbackPreempted,
  headphonesDisconnected,
  sleepTimerExpired,
);

export default playbackSlice.reducer;
