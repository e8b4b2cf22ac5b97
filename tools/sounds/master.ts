import {mapChannels, sliceLoop, toFrames, type Stereo} from './dsp/buffer';
import {filterLoop, highPass} from './dsp/filter';
import {limitPeaks} from './dsp/limiter';
import {normalizeLoudness} from './dsp/loudness';
import {createRandom} from './dsp/random';
import {findSeamFrame} from './dsp/seam';
import type {Recipe} from './recipe';

const CATALOG_LUFS = -23;
/** MP3 encoding raises peaks, and the catalog's limit is -3 dBTP. */
const CEILING_DBTP = -5;
/** Lower frequencies use up headroom without being audible. */
const INFRASOUND_HZ = 20;

/** Sets the loudness, limits the peaks and moves the seam to a steady passage. */
export function masterLoop(
  loop: Stereo,
  targetLufs: number,
  ceilingDbtp = CEILING_DBTP,
): Stereo {
  const setLevel = (input: Stereo) =>
    limitPeaks(normalizeLoudness(input, targetLufs), ceilingDbtp);
  const limited = setLevel(filterLoop(loop, highPass(INFRASOUND_HZ)));
  const seamFrame = findSeamFrame(limited);
  // The second pass restores the loudness that the first limiting removed.
  return setLevel(
    mapChannels(limited, channel =>
      sliceLoop(channel, seamFrame, channel.length),
    ),
  );
}

export async function renderRecipe(
  recipe: Recipe,
  recordingsDirectory: string,
): Promise<Stereo> {
  const frameCount = toFrames(recipe.durationSec);
  const random = createRandom(recipe.id);
  const loop = await recipe.render({frameCount, random, recordingsDirectory});
  if (loop[0].length !== frameCount) {
    throw new Error(
      `${recipe.id} rendered ${loop[0].length} frames, expected ${frameCount}`,
    );
  }
  return masterLoop(loop, recipe.targetLufs ?? CATALOG_LUFS);
}
