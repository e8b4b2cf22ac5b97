import {wrapIndex} from '../../dsp/buffer';

/** `rubato` is the fraction by which the beat lengthens at the phrase's end. */
type Phrase = [barCount: number, rubato?: number];

export interface TimelineOptions {
  durationSec: number;
  /** Together they fill the loop. */
  phrases: Phrase[];
  /** Velocity multipliers at equal distances around the loop. */
  dynamics?: number[];
  /** The position in the score that falls on the loop's first frame. */
  originBar?: number;
}

/** Tempo and dynamics, shared by all parts. Both repeat after `barCount`. */
export interface Timeline {
  barCount: number;
  durationSec: number;
  getTimeSec(bar: number): number;
  getDynamics(bar: number): number;
}

const STEPS_PER_BAR = 32;
/** A phrase starts slower too, by this fraction of its closing rubato. */
const OPENING_RUBATO_RATIO = 0.4;
/** Players get softer as they slow down. */
const VELOCITY_TEMPO_EXPONENT = 0.5;

function interpolateValue(values: number[], position: number): number {
  const index = Math.floor(position);
  const value = values[index % values.length];
  return (
    value + (values[(index + 1) % values.length] - value) * (position - index)
  );
}

/** Relative step durations: slower in a phrase's first bar and its last two. */
function getStepDurations([barCount, rubato = 0]: Phrase): number[] {
  return Array.from({length: barCount * STEPS_PER_BAR}, (_, step) => {
    const bar = step / STEPS_PER_BAR;
    const opening = Math.max(0, 1 - bar) ** 2;
    const closing = Math.max(0, 1 - (barCount - bar) / 2) ** 2;
    return 1 + rubato * (OPENING_RUBATO_RATIO * opening + closing);
  });
}

export function createTimeline({
  durationSec,
  phrases,
  dynamics = [1],
  originBar = 0,
}: TimelineOptions): Timeline {
  const stepDurations = phrases.flatMap(getStepDurations);
  const barCount = stepDurations.length / STEPS_PER_BAR;
  let totalDuration = 0;
  const stepTimes = [0, ...stepDurations.map(step => (totalDuration += step))];

  function getLoopCount(bar: number): number {
    const step = wrapIndex(bar, barCount) * STEPS_PER_BAR;
    return (
      Math.floor(bar / barCount) +
      interpolateValue(stepTimes, step) / totalDuration
    );
  }

  return {
    barCount,
    durationSec,
    getTimeSec: bar =>
      durationSec * (getLoopCount(bar) - getLoopCount(originBar)),
    getDynamics: bar =>
      interpolateValue(dynamics, (bar / barCount) * dynamics.length) /
      interpolateValue(stepDurations, bar * STEPS_PER_BAR) **
        VELOCITY_TEMPO_EXPONENT,
  };
}
