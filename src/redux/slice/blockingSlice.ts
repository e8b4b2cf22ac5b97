import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {
  AccessStatus,
  BlockingPlatform,
} from '../../domain/blocking/access';
import {
  appSelectionSchema,
  createPackageSelection,
  getSelectedCount,
  listPackageNames,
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

function setPackageNames(state: BlockingState, packageNames: string[]) {
  state.selection =
    packageNames.length > 0 ? createPackageSelection(packageNames) : null;
}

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
      // Drops uninstalled apps, which the list could not deselect.
      setPackageNames(
        state,
        listPackageNames(state.selection).filter(name =>
          apps.some(({packageName}) => packageName === name),
        ),
      );
    },
    appToggled(state, {payload: packageName}: PayloadAction<string>) {
      const packageNames = listPackageNames(state.selection);
      setPackageNames(
        state,
        packageNames.includes(packageName)
          ? packageNames.filter(other => other !== packageName)
          : [...packageNames, packageName],
      );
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
  appToggled,
  appListFailed,
  appsSelected,
  enforcementRetried,
  blockEnforced,
  enforcementFailed,
} = blockingSlice.actions;
export default blockingSlice.reducer;
