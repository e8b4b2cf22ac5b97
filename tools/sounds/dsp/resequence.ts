import {
  addToLoop,
  createStereo,
  fadeEdges,
  getRms,
  toFrames,
  type Mono,
  type Stereo,
} from './buffer';
import {getDurationSec, type LoopContext, type Range} from './context';
import type {Random} from './random';
import {resample} from './resample';
import {listSpacedTimes} from './scatter';

export interface ResequenceOptions {
  /** One independent stream plays at each pan position. */
  pans?: number[];
  segmentSec?: Range;
  crossfadeSec?: number;
  /** A wide range makes the timbre of a steady recording jump between segments. */
  speed?: Range;
  /** Keeps each segment's own level. By default all are made equally loud. */
  keepsLevels?: boolean;
}

/** Picks an excerpt. Every possible position in `clips` is equally likely. */
function pickExcerpt(random: Random, clips: Mono[], frameCount: number): Mono {
  const positionCounts = clips.map(clip =>
    Math.max(0, clip.length - frameCount),
  );
  let position = random.uniform(
    0,
    positionCounts.reduce((sum, count) => sum + count),
  );
  for (const [index, clip] of clips.entries()) {
    if (position < positionCounts[index]) {
      return clip.subarray(position, position + frameCount);
    }
    position -= positionCounts[index];
  }
  throw new Error(`No clip is longer than a segment of ${frameCount} frames`);
}

/** Makes a long stereo loop from short mono clips by circular overlap-add. */
export function resequence(
  context: LoopContext,
  clips: Mono[],
  {
    pans = [-1, 1],
    segmentSec = [0.8, 1.8],
    crossfadeSec = 0.3,
    speed = [0.95, 1.05],
    keepsLevels = false,
  }: ResequenceOptions = {},
): Stereo {
  const {frameCount, random} = context;
  const durationSec = getDurationSec(context);
  const output = createStereo(frameCount);
  for (const pan of pans) {
    const offsetSec = random.uniform(0, durationSec);
    listSpacedTimes(context, segmentSec).forEach((timeSec, index, timesSec) => {
      const lengthSec =
        (timesSec[index + 1] ?? durationSec) - timeSec + crossfadeSec;
      const segmentSpeed = random.logUniform(...speed);
      const segment = resample(
        pickExcerpt(random, clips, toFrames(lengthSec * segmentSpeed)),
        segmentSpeed,
      );
      addToLoop(output, fadeEdges(segment, crossfadeSec, crossfadeSec), {
        startSec: offsetSec + timeSec,
        gain: keepsLevels ? 1 : 1 / getRms(segment),
        pan,
      });
    });
  }
  return output;
}
