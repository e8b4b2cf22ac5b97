import * as v from 'valibot';
import {createIntegerSchema} from '../numberRange';

/** What the settings sheet offers. */
export const DURATION_RANGES = {
  focusMin: {min: 5, max: 90},
  shortBreakMin: {min: 1, max: 30},
  longBreakMin: {min: 5, max: 60},
  longBreakInterval: {min: 2, max: 8},
};

export const durationsSchema = v.object({
  // The rules hold for a shorter focus phase than the sheet offers.
  focusMin: createIntegerSchema({...DURATION_RANGES.focusMin, min: 1}),
  shortBreakMin: createIntegerSchema(DURATION_RANGES.shortBreakMin),
  longBreakMin: createIntegerSchema(DURATION_RANGES.longBreakMin),
  longBreakInterval: createIntegerSchema(DURATION_RANGES.longBreakInterval),
});
export type PomodoroDurations = v.InferOutput<typeof durationsSchema>;

export const DEFAULT_DURATIONS: PomodoroDurations = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  longBreakInterval: 4,
};
