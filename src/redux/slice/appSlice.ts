import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocaleSettings} from '../../domain/settings/localeSettings';

export type LaunchStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

interface AppState {
  launchStatus: LaunchStatus;
  isInForeground: boolean;
  /** The time of the latest `timeAdvanced`. Views that tick use `useNow`. */
  nowMs: number;
  locale: LocaleSettings;
}

const initialState: AppState = {
  launchStatus: 'loading',
  isInForeground: false,
  nowMs: 0,
  locale: {uses24HourClock: true, firstWeekday: 1},
};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchRetried(state) {
      state.launchStatus = 'loading';
    },
    launchFailed(
      state,
      {payload}: PayloadAction<'unreadable' | 'newerVersion'>,
    ) {
      state.launchStatus = payload;
    },
    appLaunched(state, {payload}: PayloadAction<{isInForeground: boolean}>) {
      state.launchStatus = 'ready';
      state.isInForeground = payload.isInForeground;
    },
    appForegrounded(state) {
      state.isInForeground = true;
    },
    appBackgrounded(state) {
      state.isInForeground = false;
    },
    localeRead(state, {payload}: PayloadAction<LocaleSettings>) {
      Object.assign(state.locale, payload);
    },
    /** Precedes `appLaunched` and `appForegrounded`, and marks each registered deadline. */
    timeAdvanced: {
      prepare: () => ({payload: {nowMs: Date.now()}}),
      reducer(state, {payload}: PayloadAction<{nowMs: number}>) {
        state.nowMs = payload.nowMs;
      },
    },
  },
});

export const {
  launchRetried,
  launchFailed,
  appLaunched,
  appForegrounded,
  appBackgrounded,
  localeRead,
  timeAdvanced,
} = appSlice.actions;
export default appSlice.reducer;
