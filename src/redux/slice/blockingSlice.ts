import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {
  AccessStatus,
  BlockingPlatform,
} from '../../domain/blocking/access';
import {
  appSelectionSchema,
  getSelectedCount,
  type AppSelection,
  type InstalledApp,
} from '../../domain/blocking/appSelection';
import {
  blockOptionsSchema,
  type BlockOptions,
} from '../../domain/blocking/block';

/** The choices for the next block. The running block is in `focusSlice`. */
export const storedBlockingSchema = v.object({
  options: blockOptionsSchema,
  selection: v.nullable(appSelectionSchema),
});

type AppList =
  {status: 'loading' | 'failed'} | {status: 'loaded'; apps: InstalledApp[]};

interface BlockingState extends v.InferOutput<typeof storedBlockingSchema> {
  platform: BlockingPlatform;
  /** Null until the system has answered. */
  accessStatus: AccessStatus | null;
  /** The result of the latest attempt to hand a block to the system. */
  enforcement: {blockId: string; isEnforced: boolean} | null;
  appList: AppList;
}

const initialState: BlockingState = {
  options: {intensity: 'firm', mode: 'fixed', durationMin: 45},
  selection: null,
  platform: 'ios',
  accessStatus: null,
  enforcement: null,
  appList: {status: 'loading'},
};

const blockingSlice = createSlice({
  name: 'blocking',
  initialState,
  reducers: {
    blockingPlatformRead(state, {payload}: PayloadAction<BlockingPlatform>) {
      state.platform = payload;
    },
    blockOptionsChanged(
      state,
      {payload}: PayloadAction<Partial<BlockOptions>>,
    ) {
      const options = {...state.options, ...payload};
      if (v.is(blockOptionsSchema, options)) {
        state.options = options;
      }
    },
    accessRequested() {},
    accessStatusRead(state, {payload}: PayloadAction<AccessStatus>) {
      // After a refusal iOS can report `notDetermined` again.
      if (state.accessStatus !== 'denied' || payload !== 'notDetermined') {
        state.accessStatus = payload;
      }
    },
    /** Screen Time access was granted anew, so every earlier token is void. */
    selectionVoided(state) {
      state.selection = null;
    },
    appPickerRequested() {},
    appListRequested(state) {
      if (state.appList.status === 'failed') {
        state.appList = {status: 'loading'};
      }
    },
    appListLoaded(state, {payload: apps}: PayloadAction<InstalledApp[]>) {
      state.appList = {status: 'loaded', apps};
    },
    appListFailed(state) {
      state.appList = {status: 'failed'};
    },
    appsSelected(state, {payload}: PayloadAction<AppSelection>) {
      state.selection = getSelectedCount(payload) > 0 ? payload : null;
    },
    enforcementRetried(state) {
      state.enforcement = null;
    },
    blockEnforced(state, {payload: blockId}: PayloadAction<string>) {
      state.enforcement = {blockId, isEnforced: true};
    },
    enforcementFailed(state, {payload: blockId}: PayloadAction<string>) {
      state.enforcement = {blockId, isEnforced: false};
    },
  },
});

export const {
  blockingPlatformRead,
  blockOptionsChanged,
  accessRequested,
  accessStatusRead,
  selectionVoided,
  appPickerRequested,
  appListRequested,
  appListLoaded,
  appListFailed,
  appsSelected,
  enforcementRetried,
  blockEnforced,
  enforcementFailed,
} = blockingSlice.actions;
export default blockingSlice.reducer;
