import {narrowStereo} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {mixLayers, type Layer} from '../../dsp/loudness';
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
    const spray = resequence(context, clips, {speed: [0.98, 1.02]});
    // Slower copies of the spray fill the octaves below it.
    const mass = mixLayers(
      ...[0.17, 0.28, 0.45, 0.7].map((speed): Layer => [
        resequence(context, clips, {speed: [speed, speed * 1.03]}),
        -4 * speed,
      ]),
    );
    const rumble = createShapedNoise(
      context,
      fromOctaveBands([-14, -4, 0, 0, -3, -10, -20, -32, -44, -56]),
    );
    const pool = resequence(context, await loadClips(context, RIVER), {
      speed: [0.8, 0.9],
    });
    return mixLayers(
      [addTurbulence(context, spray, 2, 1.5), -7],
      [addTurbulence(context, mass, 1, 1), 0],
      [narrowStereo(addTurbulence(context, rumble, 0.5, 2), 0.6), -5],
      [pool, -5],
    );
  },
};
