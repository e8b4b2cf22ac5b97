import {fadeEdges, type Stereo} from '../../dsp/buffer';
import type {LoopContext, Range} from '../../dsp/context';
import {createDrift, modulateLevel, type Curve} from '../../dsp/envelope';
import {bandPass, filterLoop, lowPass} from '../../dsp/filter';
import {renderBurst} from '../../dsp/grain';
import {mixLayers, type Layer} from '../../dsp/loudness';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {listPoissonTimes, scatterGrains} from '../../dsp/scatter';
import {createBreeze, createGusts} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {STORM_WIND, loadClips} from '../../recordings';

/** A gust passes through the trees from left to right. */
const TREES: {pan: Range; delaySec: number; leafHz: number}[] = [
  {pan: [-0.95, -0.4], delaySec: -0.6, leafHz: 3000},
  {pan: [-0.4, 0.4], delaySec: 0.3, leafHz: 2200},
  {pan: [0.4, 0.95], delaySec: 1.2, leafHz: 3800},
];

/** Leaves that brush each other, more often in a gust and as branches sway. */
function createLeaves(
  context: LoopContext,
  gust: Curve,
  {pan, delaySec, leafHz}: (typeof TREES)[number],
): Stereo {
  const {random} = context;
  const sway = createDrift(context, 0.6);
  const getStrength: Curve = timeSec =>
    gust(timeSec - delaySec) + 0.25 * sway(timeSec);
  const leaves = scatterGrains(context, {
    timesSec: listPoissonTimes(
      context,
      timeSec => 170 * 2.5 ** getStrength(timeSec),
    ),
    createGrain: () =>
      fadeEdges(
        renderBurst(
          random,
          random.logUniform(0.02, 0.14),
          bandPass(leafHz * random.logUniform(0.5, 2.2), 1.1),
        ),
        0.005,
        0,
      ),
    levelRangeDb: 17,
    pan,
  });
  return modulateLevel(leaves, timeSec => 3 * getStrength(timeSec));
}

/** Three rustling trees nearby, and the same gusts in the wood behind them. */
export const WIND_IN_TREES: Recipe = {
  id: 'wind-in-trees',
  title: 'Wind in trees',
  category: 'nature',
  durationSec: 61,
  credits: [STORM_WIND.credit],
  async render(context) {
    const gust = createGusts(context, 3.5);
    const leaves = mixLayers(
      ...TREES.map((tree): Layer => [createLeaves(context, gust, tree), 0]),
    );
    const canopy = resequence(context, await loadClips(context, STORM_WIND), {
      segmentSec: [2, 4],
      crossfadeSec: 1,
      speed: [1.1, 1.2],
    });
    return mixLayers(
      [
        addReverb(filterLoop(leaves, lowPass(11000)), context.random, {
          decaySec: 0.7,
          wetDb: -6,
        }),
        0,
      ],
      [createBreeze(context, gust), -3],
      [modulateLevel(canopy, timeSec => 4 * gust(timeSec)), -5],
    );
  },
};
