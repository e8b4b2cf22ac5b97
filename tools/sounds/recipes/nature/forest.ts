import {fadeEdges} from '../../dsp/buffer';
import type {Range} from '../../dsp/context';
import {
  bandPass,
  filterLoop,
  filterMono,
  highPass,
  highShelf,
  lowPass,
} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {resample} from '../../dsp/resample';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {listSpacedTimes, scatterGrains} from '../../dsp/scatter';
import {createBreeze} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {DOVE, FOREST_BIRDS, loadClips} from '../../recordings';

/** Songbirds at three distances, a dove, and a light breeze in the canopy. */
export const FOREST: Recipe = {
  id: 'forest',
  title: 'Forest',
  category: 'nature',
  durationSec: 71,
  targetLufs: -24,
  credits: [FOREST_BIRDS.credit],
  async render(context) {
    const {random} = context;
    const clips = await loadClips(context, FOREST_BIRDS);
    // Long segments keep each song whole. Slower playback gives larger birds.
    const createBirds = (pans: number[], speed: Range, wetDb: number) => {
      const birds = resequence(context, clips, {
        pans,
        speed,
        segmentSec: [8, 13],
        crossfadeSec: 1.5,
        keepsLevels: true,
      });
      const filtered = filterLoop(
        birds,
        highPass(900 * speed[0]),
        highShelf(5500, -5),
      );
      return addReverb(filtered, random, {
        decaySec: 1.5,
        wetDb,
        dampingHz: 5000,
        preDelaySec: 0.04,
      });
    };
    const [doveCall] = await loadClips(context, DOVE);
    const dove = scatterGrains(context, {
      timesSec: listSpacedTimes(context, [12, 22]).map(timeSec => timeSec + 7),
      createGrain: () =>
        fadeEdges(
          filterMono(
            resample(doveCall, random.uniform(0.95, 1.02)),
            bandPass(560, 2),
            lowPass(1000),
          ),
          0.2,
          0.3,
        ),
      levelRangeDb: 5,
      pan: [0.3, 0.6],
    });
    return mixLayers(
      [createBirds([-0.55, 0.6], [0.92, 1.02], -9), 0],
      [createBirds([0.35], [0.68, 0.78], -4), -2],
      [createBirds([-0.5], [0.5, 0.6], 2), -6],
      [addReverb(dove, random, {decaySec: 1.5, wetDb: -2}), -9],
      [createBreeze(context), -9],
    );
  },
};
