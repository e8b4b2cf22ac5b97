import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  downloadSchema,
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
  networkType: NetworkType;
}

const initialState: DownloadsState = {
  downloads: [],
  progress: 0,
  networkType: 'wifi',
};

function removeRecords(state: DownloadsState, soundIds: string[]) {
  state.downloads = state.downloads.filter(
    ({soundId}) => !soundIds.includes(soundId),
  );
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
  downloadCancelled,
  downloadsRemoved,
} = downloadsSlice.actions;
export default downloadsSlice.reducer;
