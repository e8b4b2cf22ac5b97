import {createSelector} from '@reduxjs/toolkit';
import {
  getNetworkRefusal,
  type DownloadState,
} from '../../domain/downloads/download';
import {BUNDLED_SOUNDS} from '../../domain/library/catalog';
import {
  createBundledSource,
  type SoundSource,
} from '../../domain/playback/soundSource';
import type {RootState} from '../store';

export const selectDownloads = (state: RootState) => state.downloads.downloads;

export const selectIsOffline = (state: RootState) =>
  state.downloads.networkType === 'offline';

export const selectNetworkRefusal = (state: RootState) =>
  getNetworkRefusal(
    state.downloads.networkType,
    state.settings.cellularDownloads,
  );

export function selectDownloadState(
  state: RootState,
  soundId: string,
): DownloadState {
  return (
    selectDownloads(state).find(download => download.soundId === soundId)
      ?.state ?? 'none'
  );
}

export const selectFirstSoundIdInState = (
  state: RootState,
  downloadState: DownloadState,
) =>
  selectDownloads(state).find(download => download.state === downloadState)
    ?.soundId;

/** 0 for every sound but the active download, so that only its row re-renders. */
export function selectDownloadPercent(
  state: RootState,
  soundId: string,
): number {
  return selectDownloadState(state, soundId) === 'downloading'
    ? Math.floor(state.downloads.progress * 100)
    : 0;
}

export const selectCompletedDownloads = createSelector(
  [selectDownloads],
  downloads => downloads.filter(download => download.state === 'downloaded'),
);

/** The bundled and downloaded sounds, by sound id. */
export const selectAvailableSources = createSelector(
  [selectCompletedDownloads],
  downloads => {
    const sources: SoundSource[] = [
      ...BUNDLED_SOUNDS.map(createBundledSource),
      ...downloads.map(({soundId, localPath, loopStartSec, durationSec}) => ({
        soundId,
        localPath,
        loopStartSec,
        durationSec,
      })),
    ];
    return new Map(sources.map(source => [source.soundId, source]));
  },
);

export function selectMissingSoundIds(
  state: RootState,
  layers: {soundId: string}[],
): string[] {
  const sources = selectAvailableSources(state);
  return layers
    .map(({soundId}) => soundId)
    .filter(soundId => !sources.has(soundId));
}
