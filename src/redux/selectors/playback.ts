import {createSelector} from '@reduxjs/toolkit';
import {BUNDLED_SOUNDS} from '../../domain/library/catalog';
import {
  areLayersEqual,
  formatDraftTitle,
  getArtworkSoundId,
  MAX_VOLUME,
} from '../../domain/mixes/mix';
import {
  isSameItem,
  type PlaybackItem,
} from '../../domain/playback/playbackItem';
import {isInsideWindows} from '../../domain/time/timeWindow';
import type {PlaybackPlan} from '../../services/audioEngine/AudioEngine';
import type {RootState} from '../store';
import {selectNotifiedAlarmTimeMs} from './alarms';
import {selectNowMs} from './app';
import {selectAvailableSources} from './downloads';
import {selectMix} from './mixes';

export const selectSelection = (state: RootState) => state.playback.selection;
export const selectSleepTimer = (state: RootState) => state.sleepTimer.timer;

/** The saved mix that the selection came from. */
export function selectCurrentMix(state: RootState) {
  const item = selectSelection(state)?.item;
  return item?.type === 'mix' ? selectMix(state, item.id) : undefined;
}

export function selectHasUnsavedMixChanges(state: RootState): boolean {
  const mix = selectCurrentMix(state);
  const selection = selectSelection(state);
  return !!mix && !!selection && !areLayersEqual(mix.layers, selection.layers);
}

export const selectNowPlaying = createSelector(
  [selectSelection, selectCurrentMix],
  (selection, mix) =>
    selection && {
      title: mix?.name ?? formatDraftTitle(selection.layers),
      artworkId: getArtworkSoundId(selection.layers),
    },
);

function selectIsWaitingForFocus(state: RootState): boolean {
  const {status, focusWindows} = state.playback;
  return (
    status === 'playing' &&
    !!focusWindows &&
    !isInsideWindows(focusWindows, selectNowMs(state))
  );
}

export const selectIsPlaying = (state: RootState) =>
  state.playback.status === 'playing' && !selectIsWaitingForFocus(state);

export function selectPlaybackCaption(state: RootState): string {
  if (selectIsWaitingForFocus(state)) {
    return 'Resumes after the break';
  }
  if (selectIsPlaying(state)) {
    return 'Now playing';
  }
  return state.playback.pendingSelection ? 'Downloading…' : 'Paused';
}

/** False for a sound once it is only one layer of a draft. */
export function selectIsCurrentItem(
  state: RootState,
  item: PlaybackItem,
): boolean {
  const selection = selectSelection(state);
  if (!selection || item.type === 'mix') {
    return isSameItem(selection?.item ?? null, item);
  }
  const {layers} = selection;
  return (
    selection.item.type === 'sound' &&
    layers.length === 1 &&
    layers[0]?.soundId === item.id
  );
}

const FIRST_LAUNCH_SOUND_IDS = BUNDLED_SOUNDS.map(({id}) => id);

export const selectPlaybackPlan = createSelector(
  [
    (state: RootState) => state.playback,
    (state: RootState) => state.settings.allowsOtherAudio,
    selectAvailableSources,
    selectSleepTimer,
    selectNotifiedAlarmTimeMs,
    selectNowPlaying,
  ],
  (
    playback,
    allowsOtherAudio,
    sources,
    sleepTimer,
    alarmTimeMs,
    nowPlaying,
  ): PlaybackPlan => {
    const {selection, touchedSoundId, volumeDrag, undecodableSoundIds} =
      playback;
    const getGain = (soundId: string | null, storedVolume: number) =>
      (volumeDrag?.soundId === soundId ? volumeDrag.volume : storedVolume) /
      MAX_VOLUME;
    const findSource = (soundId: string | null) =>
      soundId === null || undecodableSoundIds.includes(soundId)
        ? undefined
        : sources.get(soundId);
    const likelySoundIds = [
      touchedSoundId,
      ...(selection ? [] : FIRST_LAUNCH_SOUND_IDS),
    ];

    return {
      status: playback.status,
      layers: (selection?.layers ?? []).flatMap(({soundId, volume}) => {
        const source = findSource(soundId);
        return source ? {source, gain: getGain(soundId, volume)} : [];
      }),
      preloadedSources: likelySoundIds.flatMap(
        soundId => findSource(soundId) ?? [],
      ),
      masterGain: getGain(null, playback.masterVolume),
      sleepTimer,
      audibleWindows: playback.focusWindows,
      alarmTimeMs,
      allowsOtherAudio,
      nowPlaying,
    };
  },
);
