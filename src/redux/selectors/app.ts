import type {RootState} from '../store';

export const selectLaunchStatus = (state: RootState) => state.app.launchStatus;
export const selectIsInForeground = (state: RootState) =>
  state.app.isInForeground;
export const selectNowMs = (state: RootState) => state.app.nowMs;
export const selectUses24HourClock = (state: RootState) =>
  state.app.locale.uses24HourClock;
export const selectFirstWeekday = (state: RootState) =>
  state.app.locale.firstWeekday;
