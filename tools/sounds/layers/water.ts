import type {Stereo} from '../dsp/buffer';
import type {LoopContext, Range} from '../dsp/context';
import type {Swell} from '../dsp/envelope';
import {renderBubble} from '../dsp/grain';
import {listPoissonTimes, listSpacedTimes, scatterGrains} from '../dsp/scatter';

/** Low bubbles gurgle, and many high ones are the fizz of foam. */
export function createBubbles(
  context: LoopContext,
  ratePerSec: number,
  frequencyHz: Range,
): Stereo {
  const {random} = context;
  return scatterGrains(context, {
    timesSec: listPoissonTimes(context, ratePerSec),
    createGrain: () =>
      renderBubble(
        random.logUniform(...frequencyHz),
        random.uniform(0.02, 0.12),
      ),
    levelRangeDb: 16,
  });
}

/**
 * Waves at about `intervalSec`. A wave does not break all at once: its main
 * break is followed by smaller ones further along the shore.
 */
export function listBreaks(
  context: LoopContext,
  intervalSec: Range,
  levelRangeDb: number,
): Swell[] {
  const {random} = context;
  return listSpacedTimes(context, intervalSec).flatMap(waveTimeSec => {
    const direction = random.pick([-1, 1]);
    const waveLevelDb = -random.uniform(0, levelRangeDb);
    const spacingSec = intervalSec[0] * random.uniform(0.14, 0.27);
    return [0, 1, 2].map(index => ({
      timeSec: waveTimeSec + spacingSec * (index + random.uniform(-0.2, 0.2)),
      levelDb: waveLevelDb - index * random.uniform(1.5, 5),
      pan: direction * (0.35 * index - 0.25),
      timeScale: random.uniform(0.8, 1.25),
      travelSec: direction * spacingSec * 0.12,
    }));
  });
}
