import type {SystemMonitor} from '../../src/services/systemMonitor/SystemMonitor';
import {clockOffsetMs} from './previewClock';
import {PreviewSetting} from './PreviewSetting';

export const uses24HourClock = new PreviewSetting('uses24HourClock', true);

const listeners: (() => void)[] = [];
let isScreenLocked = false;

export function setScreenLocked(isLocked: boolean): void {
  isScreenLocked = isLocked;
  listeners.forEach(listener => listener());
}

/** Applies `change` as if the user had left the app and come back. */
export function changeWhileAway(change: () => void): void {
  setScreenLocked(true);
  change();
  setScreenLocked(false);
}

export function advanceClock(durationMs: number): void {
  changeWhileAway(() =>
    clockOffsetMs.setValue(clockOffsetMs.getValue() + durationMs),
  );
}

// A hidden browser tab still counts as the foreground, so that its alarms ring.
export const previewSystemMonitor: SystemMonitor = {
  isInForeground: () => !isScreenLocked,
  subscribe(listener) {
    listeners.push(listener);
  },
  // A browser follows the zone by itself.
  refreshTimeZone() {},
  getLocaleSettings: () => ({
    uses24HourClock: uses24HourClock.getValue(),
    firstWeekday: 1,
  }),
};
