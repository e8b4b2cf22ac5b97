import {addTurbulence} from '../../dsp/envelope';
import {filterLoop, highPass, highShelf, peakingEq} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {createCrackles} from '../../layers/fire';
import type {Recipe} from '../../recipe';
import {MUFFLED_FIRE, SMALL_FIRE, STOVE, loadClips} from '../../recordings';

/** A settled fire indoors: the draw of the chimney and unhurried crackles. */
export const FIREPLACE: Recipe = {
  id: 'fireplace',
  title: 'Fireplace',
  category: 'ambience',
  durationSec: 54,
  targetLufs: -24,
  bitrateKbps: 192,
  credits: [STOVE.credit, MUFFLED_FIRE.credit, SMALL_FIRE.credit],
  async render(context) {
    const stove = resequence(context, await loadClips(context, STOVE), {
      pans: [-0.5, 0.5],
      segmentSec: [1.5, 3],
      crossfadeSec: 0.6,
      speed: [0.99, 1.01],
    });
    const fire = resequence(context, await loadClips(context, MUFFLED_FIRE), {
      pans: [-0.5, 0.5],
      speed: [0.85, 0.92],
    });
    const hearth = mixLayers(
      [addTurbulence(context, filterLoop(fire, highPass(400)), 3, 3), -7],
      [
        filterLoop(
          await createCrackles(context, 1.8),
          highShelf(4500, -5),
          peakingEq(750, 3),
        ),
        0,
      ],
    );
    return mixLayers(
      [
        addTurbulence(
          context,
          filterLoop(stove, highPass(65), highShelf(1500, 6)),
          2,
          1.5,
        ),
        0,
      ],
      [
        addReverb(hearth, context.random, {
          decaySec: 0.45,
          wetDb: -7,
          preDelaySec: 0.004,
        }),
        -3,
      ],
    );
  },
};
