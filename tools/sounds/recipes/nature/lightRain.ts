import {addTurbulence, createDrift} from '../../dsp/envelope';
import {filterLoop, highShelf, lowPass} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {resequence} from '../../dsp/resequence';
import {listPoissonTimes} from '../../dsp/scatter';
import {createBreeze} from '../../layers/air';
import {createDrops, createEaveDrips} from '../../layers/rain';
import type {Recipe} from '../../recipe';
import {FINE_RAIN, loadClips} from '../../recordings';

/** A drizzle in which single drops stand out from a faint hiss. */
export const LIGHT_RAIN: Recipe = {
  id: 'light-rain',
  title: 'Light rain',
  category: 'nature',
  durationSec: 49,
  bitrateKbps: 192,
  credits: [FINE_RAIN.credit],
  async render(context) {
    const intensity = createDrift(context, 4);
    const hiss = resequence(context, await loadClips(context, FINE_RAIN), {
      speed: [0.9, 1],
    });
    const patter = createDrops(context, listPoissonTimes(context, 320), 14);
    const nearDrops = createDrops(
      context,
      listPoissonTimes(context, timeSec => 20 * 1.5 ** intensity(timeSec)),
      13,
    );
    return mixLayers(
      [
        addTurbulence(context, filterLoop(hiss, highShelf(6000, -4)), 5, 1.5),
        -3,
      ],
      [filterLoop(patter, lowPass(6500)), -2],
      [nearDrops, -2],
      [createEaveDrips(context), -9],
      [createBreeze(context), -12],
    );
  },
};
