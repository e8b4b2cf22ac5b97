import {addTurbulence} from '../../dsp/envelope';
import {filterLoop, highPass} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import type {Recipe} from '../../recipe';
import {RIVER, TRICKLE, loadClips} from '../../recordings';

/** A brook over stones: the main current, a close trickle and deeper gurgles. */
export const STREAM: Recipe = {
  id: 'stream',
  title: 'Stream',
  category: 'nature',
  durationSec: 47,
  credits: [RIVER.credit, TRICKLE.credit],
  async render(context) {
    const river = await loadClips(context, RIVER);
    const current = resequence(context, river, {
      pans: [-0.85, 0.85],
      segmentSec: [1.5, 3],
    });
    const gurgle = resequence(context, river, {
      pans: [-0.25],
      speed: [0.5, 0.65],
    });
    const trickle = resequence(context, await loadClips(context, TRICKLE), {
      pans: [-0.5, 0.55],
      speed: [0.85, 1.1],
    });
    const brook = mixLayers(
      [filterLoop(current, highPass(130)), 0],
      [addTurbulence(context, filterLoop(gurgle, highPass(130)), 3, 3), -7],
      [addTurbulence(context, trickle, 4, 2.5), -1],
    );
    return addReverb(brook, context.random, {decaySec: 0.4, wetDb: -14});
  },
};
