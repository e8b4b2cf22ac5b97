import * as v from 'valibot';
import {clampToRange, createIntegerSchema} from '../numberRange';
import {parseWholeNumber} from '../text/userText';
import {timestampSchema} from '../time/timestampSchema';
import {MINUTE_MS, SECOND_MS, toIsoString} from '../time/units';

export const TIMER_PRESETS_MIN = [15, 30, 45, 60, 90];
export const TIMER_RANGE_MIN = {min: 5, max: 480};
export const FADE_RANGE_SEC = {min: 10, max: 600};

export const sleepTimerChoiceSchema = v.object({
  durationMin: createIntegerSchema(TIMER_RANGE_MIN),
  fadeSec: createIntegerSchema(FADE_RANGE_SEC),
});
export type SleepTimerChoice = v.InferOutput<typeof sleepTimerChoiceSchema>;

export const sleepTimerSchema = v.object({
  endsAt: timestampSchema,
  fadeSec: createIntegerSchema(FADE_RANGE_SEC),
});
export type SleepTimer = v.InferOutput<typeof sleepTimerSchema>;

export function createSleepTimer(
  choice: SleepTimerChoice,
  nowMs: number,
): SleepTimer {
  return {
    endsAt: toIsoString(nowMs + choice.durationMin * MINUTE_MS),
    fadeSec: Math.min(choice.fadeSec, choice.durationMin * 60),
  };
}

export function getTimerEndMs(timer: SleepTimer): number {
  return Date.parse(timer.endsAt);
}

export function getFadeStartMs(timer: SleepTimer): number {
  return getTimerEndMs(timer) - timer.fadeSec * SECOND_MS;
}

export function getFadeGain(timer: SleepTimer, timeMs: number): number {
  const remainingSec = (getTimerEndMs(timer) - timeMs) / SECOND_MS;
  return clampToRange(remainingSec / timer.fadeSec, {min: 0, max: 1});
}

/** Null unless `text` is a whole number within `TIMER_RANGE_MIN`. */
export function parseTimerMinutes(text: string): number | null {
  const minutes = parseWholeNumber(text);
  return v.is(sleepTimerChoiceSchema.entries.durationMin, minutes)
    ? minutes
    : null;
}
