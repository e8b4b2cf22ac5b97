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

interface Excerpt {
  clip: Mono;
  start: number;
  end: number;
}

const CANDIDATE_COUNT = 12;

function getOverlap(a: Excerpt, b: Excerpt): number {
  return a.clip === b.clip
    ? Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start))
    : 0;
}

/**
 * Picks the least used of several random excerpts. A purely random choice
 * favours the middle of each clip, whose repeats then become recognizable.
 */
function pickExcerpt(
  random: Random,
  clips: Mono[],
  frameCount: number,
  history: Excerpt[],
): Excerpt {
  const longClips = clips.filter(clip => clip.length >= frameCount);
  if (longClips.length === 0) {
    throw new Error(`No clip is longer than a segment of ${frameCount} frames`);
  }
  const candidates = Array.from({length: CANDIDATE_COUNT}, () => {
    const clip = random.pick(longClips);
    const start = random.integer(0, clip.length - frameCount);
    const excerpt = {clip, start, end: start + frameCount};
    return {
      excerpt,
      usage: history.reduce((sum, used) => sum + getOverlap(used, excerpt), 0),
    };
  });
  return candidates.sort((a, b) => a.usage - b.usage)[0].excerpt;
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
  const history: Excerpt[] = [];
  for (const pan of pans) {
    const offsetSec = random.uniform(0, durationSec);
    listSpacedTimes(context, segmentSec).forEach((timeSec, index, timesSec) => {
      const lengthSec =
        (timesSec[index + 1] ?? durationSec) - timeSec + crossfadeSec;
      const segmentSpeed = random.logUniform(...speed);
      const excerpt = pickExcerpt(
        random,
        clips,
        toFrames(lengthSec * segmentSpeed),
        history,
      );
      history.push(excerpt);
      const segment = resample(
        excerpt.clip.subarray(excerpt.start, excerpt.end),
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
