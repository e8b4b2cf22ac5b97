import {fadeEdges, type Stereo} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {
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
import {
  listPoissonTimes,
  listSpacedTimes,
  scatterGrains,
} from '../../dsp/scatter';
import {renderLeafDrop, renderPuddleDrop} from '../../layers/rain';
import type {Recipe} from '../../recipe';
import {
  CICADAS,
  JUNGLE_BIRDS,
  JUNGLE_BIRD_CALL,
  RIVER,
  loadClips,
} from '../../recordings';

/** Insects, echoing bird calls, and water that drips from the canopy. */
export const RAINFOREST: Recipe = {
  id: 'rainforest',
  title: 'Rainforest',
  category: 'nature',
  durationSec: 63,
  credits: [CICADAS.credit, JUNGLE_BIRDS.credit, RIVER.credit],
  async render(context) {
    const {random} = context;
    const insects = resequence(context, await loadClips(context, CICADAS), {
      segmentSec: [3, 5],
      crossfadeSec: 1.5,
      speed: [0.97, 1.03],
    });
    const farBirds = resequence(
      context,
      await loadClips(context, JUNGLE_BIRDS),
      {
        pans: [-0.8, 0.8],
        segmentSec: [1.5, 3],
        crossfadeSec: 0.6,
        speed: [0.75, 1.05],
        keepsLevels: true,
      },
    );
    const [call] = await loadClips(context, JUNGLE_BIRD_CALL);
    const calls = scatterGrains(context, {
      timesSec: listSpacedTimes(context, [4, 10]),
      createGrain: () => {
        const phrase = filterMono(
          call.subarray(0, call.length * random.uniform(0.45, 1)),
          highPass(1500),
        );
        return fadeEdges(
          resample(phrase, random.logUniform(0.35, 0.9)),
          0.2,
          0.3,
        );
      },
      levelRangeDb: 7,
    });
    const drips = scatterGrains(context, {
      timesSec: listPoissonTimes(context, 9),
      createGrain: () =>
        random.chance(0.8) ? renderLeafDrop(random) : renderPuddleDrop(random),
      levelRangeDb: 16,
    });
    const creek = resequence(context, await loadClips(context, RIVER), {
      speed: [0.8, 0.9],
    });
    const addCanopy = (loop: Stereo, wetDb: number) =>
      addReverb(loop, random, {decaySec: 2, wetDb, preDelaySec: 0.05});
    return mixLayers(
      [
        addTurbulence(context, filterLoop(insects, highShelf(5000, -4)), 7, 3),
        -3,
      ],
      [addCanopy(filterLoop(farBirds, highPass(900)), -3), -4],
      [addCanopy(calls, -2), 1],
      [addCanopy(drips, -9), -8],
      [filterLoop(creek, lowPass(1500)), -11],
    );
  },
};
