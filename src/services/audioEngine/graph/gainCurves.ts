import {clampToRange} from '../../../domain/numberRange';
import {
  getFadeGain,
  getFadeStartMs,
  getTimerEndMs,
  type SleepTimer,
} from '../../../domain/sleepTimer/sleepTimer';
import {
  isInsideWindows,
  type TimeWindow,
} from '../../../domain/time/timeWindow';
import {SECOND_MS} from '../../../domain/time/units';
import type {Cue} from '../AudioEngine';
import type {GainPoint} from './GainStage';

/** Long enough to avoid a click, short enough to follow a slider. */
export const RAMP_SEC = 0.06;
export const RELEASE_SEC = 0.2;
const FADE_RECOVERY_SEC = 2;
const WINDOW_RAMP_SEC = 1;

type GainCurve = [GainPoint, ...GainPoint[]];

/** Samples `getGain` now and at each later time of `cornersMs`. */
function sampleCurve(
  getGain: (timeMs: number) => number,
  nowMs: number,
  cornersMs: number[],
): GainCurve {
  const laterPoints = cornersMs
    .filter(timeMs => timeMs > nowMs)
    .sort((first, second) => first - second)
    .map(timeMs => ({
      delaySec: (timeMs - nowMs) / SECOND_MS,
      gain: getGain(timeMs),
    }));
  return [{delaySec: 0, gain: getGain(nowMs)}, ...laterPoints];
}

/** A stage that is off this curve, as after a cancelled fade, joins it within 2 s. */
export function getSleepFadeCurve(
  timer: SleepTimer | null,
  nowMs: number,
): GainCurve {
  const recoveryEndMs = nowMs + FADE_RECOVERY_SEC * SECOND_MS;
  if (!timer) {
    return sampleCurve(() => 1, nowMs, [recoveryEndMs]);
  }
  return sampleCurve(timeMs => getFadeGain(timer, timeMs), nowMs, [
    recoveryEndMs,
    getFadeStartMs(timer),
    getTimerEndMs(timer),
  ]);
}

/** Rises after the start of each window and falls before its end. */
export function getWindowCurve(
  windows: TimeWindow[] | null,
  nowMs: number,
): GainCurve {
  const rampMs = WINDOW_RAMP_SEC * SECOND_MS;
  if (!windows) {
    return sampleCurve(() => 1, nowMs, [nowMs + rampMs]);
  }
  const getGain = (timeMs: number) => {
    const window = windows.find(candidate =>
      isInsideWindows([candidate], timeMs),
    );
    return window
      ? Math.min(
          1,
          (timeMs - window.startMs) / rampMs,
          (window.endMs - timeMs) / rampMs,
        )
      : 0;
  };
  const cornersMs = windows.flatMap(({startMs, endMs}) => [
    startMs,
    startMs + rampMs,
    endMs - rampMs,
    endMs,
  ]);
  return sampleCurve(getGain, nowMs, [nowMs + rampMs, ...cornersMs]);
}

export function getCueCurve(cue: Cue, nowMs: number): GainPoint[] {
  const fadeInMs = Math.max(cue.fadeInSec, RAMP_SEC) * SECOND_MS;
  const releaseMs = RELEASE_SEC * SECOND_MS;
  const getGain = (timeMs: number) => {
    const fraction = Math.min(
      (timeMs - cue.startMs) / fadeInMs,
      (cue.endMs - timeMs) / releaseMs,
    );
    return cue.gain * clampToRange(fraction, {min: 0, max: 1});
  };
  const cornersMs = [
    nowMs + RAMP_SEC * SECOND_MS,
    cue.startMs + fadeInMs,
    cue.endMs - releaseMs,
    cue.endMs,
  ];
  return sampleCurve(getGain, nowMs, cornersMs).slice(1);
}
