import {narrowStereo} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {resequence} from '../../dsp/resequence';
import {fromOctaveBands} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';
import {FALLING_WATER, RIVER, loadClips} from '../../recordings';

/** A tall fall: spray, the mass of water, its rumble and the pool below. */
export const WATERFALL: Recipe = {
  id: 'waterfall',
  title: 'Waterfall',
  category: 'nature',
  durationSec: 46,
  credits: [FALLING_WATER.credit, RIVER.credit],
  async render(context) {
    const clips = await loadClips(context, FALLING_WATER);
    const spray = resequence(context, clips, {speed: [0.8, 1.1]});
    const mass = resequence(context, clips, {
      pans: [-0.9, 0, 0.9],
      speed: [0.2, 0.42],
    });
    const rumble = createShapedNoise(
      context,
      fromOctaveBands([-14, -4, 0, 0, -3, -10, -20, -32, -44, -56]),
    );
    const pool = resequence(context, await loadClips(context, RIVER), {
      speed: [0.7, 1],
    });
    return mixLayers(
      [addTurbulence(context, spray, 2, 1.5), -7],
      [addTurbulence(context, mass, 1, 1), 0],
      [narrowStereo(addTurbulence(context, rumble, 0.5, 2), 0.6), -3],
      [pool, -6],
    );
  },
};
