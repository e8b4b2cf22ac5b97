import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  createCompletedDownload,
  downloadSchema,
  isInProgress,
  type Download,
  type NetworkType,
} from '../../domain/downloads/download';
import {getSound} from '../../domain/library/catalog';

export const storedDownloadsSchema = v.object({
  /** In queue order. A sound without a record has the state `none`. */
  downloads: v.array(downloadSchema),
});

interface DownloadsState extends v.InferOutput<typeof storedDownloadsSchema> {
  /** Of the one active download, from 0 to 1. */
  progress: number;
  /** Null until the system has reported it. The queue waits meanwhile. */
  networkType: NetworkType | null;
}

const initialState: DownloadsState = {
  downloads: [],
  progress: 0,
  networkType: null,
};

function removeRecords(state: DownloadsState, soundIds: string[]) {
  state.downloads = state.downloads.filter(
    ({soundId}) => !soundIds.includes(soundId),
  );
}

/** Ignores the event unless the record still has `expectedState`. */
function replaceRecord(
  state: DownloadsState,
  expectedState: Download['state'],
  replacement: Download,
) {
  const index = state.downloads.findIndex(
    download =>
      download.soundId === replacement.soundId &&
      download.state === expectedState,
  );
  if (index >= 0) {
    state.downloads[index] = replacement;
  }
}

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<NetworkType>) {
      state.networkType = payload;
    },
    downloadQueued(state, {payload: soundId}: PayloadAction<string>) {
      const download = state.downloads.find(other => other.soundId === soundId);
      if (
        !getSound(soundId).bundled &&
        (!download || download.state === 'failed')
      ) {
        removeRecords(state, [soundId]);
        state.downloads.push({soundId, state: 'queued'});
      }
    },
    downloadStarted(state, {payload: soundId}: PayloadAction<string>) {
      replaceRecord(state, 'queued', {soundId, state: 'downloading'});
      state.progress = 0;
    },
    downloadProgressed(state, {payload: progress}: PayloadAction<number>) {
      state.progress = progress;
    },
    downloadCompleted(state, {payload: soundId}: PayloadAction<string>) {
      const download = createCompletedDownload(getSound(soundId));
      replaceRecord(state, 'downloading', download);
    },
    downloadFailed(state, {payload: soundId}: PayloadAction<string>) {
      replaceRecord(state, 'downloading', {soundId, state: 'failed'});
    },
    /** The app was killed, or the network no longer allows downloads. */
    downloadsInterrupted(state) {
      state.downloads
        .filter(download => isInProgress(download.state))
        .forEach(({soundId, state: currentState}) =>
          replaceRecord(state, currentState, {soundId, state: 'failed'}),
        );
    },
    downloadCancelled(state, {payload: soundId}: PayloadAction<string>) {
      state.downloads = state.downloads.filter(
        download =>
          download.soundId !== soundId || download.state === 'downloaded',
      );
    },
    /** The user removed these files, or they are missing or do not decode. */
    downloadsRemoved(state, {payload: soundIds}: PayloadAction<string[]>) {
      removeRecords(state, soundIds);
    },
  },
});

export const {
  networkChanged,
  downloadQueued,
  downloadStarted,
  downloadProgressed,
  downloadCompleted,
  downloadFailed,
  downloadsInterrupted,
  downloadCancelled,
  downloadsRemoved,
} = downloadsSlice.actions;
export default downloadsSlice.reducer;
