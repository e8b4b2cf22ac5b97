import {
  addMono,
  createStereo,
  dbToGain,
  getPanGains,
  toFrames,
  type Mono,
  type Placement,
  type Stereo,
} from './buffer';
import {getDurationSec, type LoopContext, type Range} from './context';
import type {Curve} from './envelope';

const MAX_INTERAURAL_DELAY_SEC = 0.0005;
/** Events are generated no further apart, so that a rising rate is noticed. */
const RATE_UPDATE_SEC = 0.05;

/** Event times of a Poisson process whose rate per second may vary. */
export function listPoissonTimes(
  context: LoopContext,
  rate: number | Curve,
): number[] {
  const timesSec: number[] = [];
  let timeSec = 0;
  while (timeSec < getDurationSec(context)) {
    const intervalSec = context.random.exponential(
      1 / (typeof rate === 'number' ? rate : rate(timeSec)),
    );
    timeSec += Math.min(intervalSec, RATE_UPDATE_SEC);
    if (intervalSec < RATE_UPDATE_SEC) {
      timesSec.push(timeSec);
    }
  }
  return timesSec;
}

/** Times from 0 whose intervals lie in about `intervalSec` and fill the loop. */
export function listSpacedTimes(
  context: LoopContext,
  intervalSec: Range,
): number[] {
  const durationSec = getDurationSec(context);
  const count = Math.max(
    1,
    Math.round((2 * durationSec) / (intervalSec[0] + intervalSec[1])),
  );
  let totalSec = 0;
  const timesSec = Array.from({length: count}, () => {
    const timeSec = totalSec;
    totalSec += context.random.uniform(...intervalSec);
    return timeSec;
  });
  return timesSec.map(timeSec => (timeSec * durationSec) / totalSec);
}

/** Like `addToLoop`, but the sound also reaches the far ear later. */
export function addPointSource(
  loop: Stereo,
  source: Mono,
  {startSec = 0, gain = 1, pan = 0}: Placement,
): void {
  getPanGains(pan).forEach((panGain, index) => {
    const delaySec = (0.5 - index) * pan * MAX_INTERAURAL_DELAY_SEC;
    addMono(loop[index], source, toFrames(startSec + delaySec), gain * panGain);
  });
}

export interface ScatterOptions {
  timesSec: number[];
  createGrain: () => Mono;
  /** From the farthest event to the nearest. Most events are far. */
  levelRangeDb: number;
  pan?: Range;
}

/** More than a listener can tell apart. Dense textures reuse their grains. */
const MAX_GRAIN_COUNT = 1500;

/** Places one grain at each time, at a random distance and direction. */
export function scatterGrains(
  {frameCount, random}: LoopContext,
  {timesSec, createGrain, levelRangeDb, pan = [-0.85, 0.85]}: ScatterOptions,
): Stereo {
  const output = createStereo(frameCount);
  const grains = timesSec.slice(0, MAX_GRAIN_COUNT).map(() => createGrain());
  timesSec.forEach((startSec, index) => {
    // Sources are spread evenly over a ring around the listener.
    const distance = Math.sqrt(random.uniform(dbToGain(-2 * levelRangeDb), 1));
    addPointSource(output, grains[index] ?? random.pick(grains), {
      startSec,
      gain: 1 / distance,
      pan: random.uniform(...pan),
    });
  });
  return output;
}
