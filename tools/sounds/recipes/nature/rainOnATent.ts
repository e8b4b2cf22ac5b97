import type {Mono} from '../../dsp/buffer';
import type {Range} from '../../dsp/context';
import type {Curve} from '../../dsp/envelope';
import {bandPass, filterLoop, highShelf, lowPass} from '../../dsp/filter';
import {combineGrains, renderBurst} from '../../dsp/grain';
import {mixLayers, type Layer} from '../../dsp/loudness';
import {renderModes} from '../../dsp/modal';
import type {Random} from '../../dsp/random';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {listPoissonTimes, scatterGrains} from '../../dsp/scatter';
import {createGusts} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {STORM_RAIN, loadClips} from '../../recordings';

/** The first modes of a stretched membrane. */
const MEMBRANE_RATIOS = [1, 1.59, 2.14, 2.3, 2.65, 2.92, 3.5, 4.15];
const PANELS: {frequencyHz: number; pan: Range}[] = [
  {frequencyHz: 150, pan: [-0.9, -0.3]},
  {frequencyHz: 205, pan: [-0.35, 0.35]},
  {frequencyHz: 172, pan: [0.3, 0.9]},
];

/** Where a drop lands decides which of the panel's modes it excites. */
function renderFabricDrop(
  random: Random,
  panelHz: number,
  thumpDb: number,
): Mono {
  const tension = random.logUniform(0.85, 1.2);
  const modes = MEMBRANE_RATIOS.map(ratio => ({
    frequencyHz: panelHz * tension * ratio,
    decaySec: random.uniform(0.04, 0.09) / Math.sqrt(ratio),
    gain: random.uniform(-1, 1),
  }));
  return combineGrains(
    [renderModes(modes), thumpDb],
    [
      renderBurst(
        random,
        random.uniform(0.02, 0.04),
        bandPass(random.logUniform(650, 1400), 1.6),
      ),
      0,
    ],
    [
      renderBurst(
        random,
        random.uniform(0.008, 0.025),
        bandPass(random.logUniform(2000, 5000), 0.8),
        lowPass(9000),
      ),
      -3,
    ],
  );
}

/** Drops on taut fabric overhead, and heavier ones from the branches above. */
export const RAIN_ON_A_TENT: Recipe = {
  id: 'rain-on-a-tent',
  title: 'Rain on a tent',
  category: 'nature',
  durationSec: 51,
  bitrateKbps: 192,
  credits: [STORM_RAIN.credit],
  async render(context) {
    const {random} = context;
    const gust = createGusts(context, 4);
    const createPanels = (
      getRate: Curve,
      thumpDb: number,
      levelRangeDb: number,
    ) =>
      mixLayers(
        ...PANELS.map(({frequencyHz, pan}): Layer => [
          scatterGrains(context, {
            timesSec: listPoissonTimes(context, getRate),
            createGrain: () => renderFabricDrop(random, frequencyHz, thumpDb),
            levelRangeDb,
            pan,
          }),
          0,
        ]),
      );
    const fabric = mixLayers(
      [createPanels(timeSec => 32 * 1.5 ** gust(timeSec), -6, 19), 0],
      [createPanels(timeSec => 1.2 * 3 ** gust(timeSec), 3, 7), -4],
    );
    const outside = resequence(context, await loadClips(context, STORM_RAIN));
    return mixLayers(
      [
        addReverb(fabric, random, {
          decaySec: 0.14,
          wetDb: -8,
          preDelaySec: 0.003,
        }),
        0,
      ],
      [filterLoop(outside, highShelf(2500, -9)), -9],
    );
  },
};
