import {narrowStereo} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {filterLoop, highPass, highShelf, lowPass} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {fromOctaveBands} from '../../dsp/spectrum';
import {createCrackles} from '../../layers/fire';
import type {Recipe} from '../../recipe';
import {LARGE_FIRE, SMALL_FIRE, loadClips} from '../../recordings';

/** An open fire outdoors: fluttering flames, sizzling sap and lively snaps. */
export const CAMPFIRE: Recipe = {
  id: 'campfire',
  title: 'Campfire',
  category: 'nature',
  durationSec: 53,
  targetLufs: -24,
  bitrateKbps: 192,
  credits: [LARGE_FIRE.credit, SMALL_FIRE.credit],
  async render(context) {
    const fire = resequence(context, await loadClips(context, LARGE_FIRE), {
      pans: [-0.6, 0.6],
      speed: [0.92, 1.08],
    });
    // The recording is mostly rumble, so its two bands are balanced separately.
    const flames = filterLoop(fire, highPass(90), lowPass(700));
    const sizzle = filterLoop(fire, highPass(700), highShelf(4000, 2));
    const flutter = createShapedNoise(
      context,
      fromOctaveBands([-30, -14, -4, 0, -2, -9, -17, -25, -33, -43]),
    );
    const crackles = await createCrackles(context, 3.2);
    return mixLayers(
      [addTurbulence(context, flames, 1.5, 2.5), -1],
      [narrowStereo(addTurbulence(context, flutter, 0.45, 6), 0.5), -6],
      [addTurbulence(context, sizzle, 2.5, 3), -6],
      [
        addReverb(crackles, context.random, {
          decaySec: 0.3,
          wetDb: -12,
          dampingHz: 6000,
          preDelaySec: 0.005,
        }),
        0,
      ],
    );
  },
};
