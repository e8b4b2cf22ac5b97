import {bandPass, filterLoop, highShelf} from '../../dsp/filter';
import {renderBurst} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import {addReverb} from '../../dsp/reverb';
import {listPoissonTimes, scatterGrains} from '../../dsp/scatter';
import {createGusts} from '../../layers/air';
import {createCafeRoom} from '../../layers/cafe';
import {RAIN_CREDITS, createRainfall} from '../../layers/rain';
import type {Recipe} from '../../recipe';
import {RESTAURANT_MURMUR} from '../../recordings';

/** A quieter café, from a window seat with drops tapping the glass. */
export const RAINY_CAFE: Recipe = {
  id: 'rainy-cafe',
  title: 'Rainy café',
  category: 'ambience',
  durationSec: 62,
  credits: [RESTAURANT_MURMUR.credit, ...RAIN_CREDITS],
  async render(context) {
    const {random} = context;
    const gust = createGusts(context, 4);
    const windowTaps = scatterGrains(context, {
      timesSec: listPoissonTimes(context, timeSec => 14 * 2.5 ** gust(timeSec)),
      createGrain: () =>
        renderBurst(
          random,
          random.uniform(0.008, 0.025),
          bandPass(random.logUniform(900, 3200), 3),
        ),
      levelRangeDb: 14,
      pan: [-0.8, 0.1],
    });
    return mixLayers(
      [filterLoop(await createCafeRoom(context, 2), highShelf(2500, -3)), 0],
      [filterLoop(await createRainfall(context), highShelf(3500, -6)), -3.5],
      [addReverb(windowTaps, random, {decaySec: 0.6, wetDb: -8}), -11],
    );
  },
};
