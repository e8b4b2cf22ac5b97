import {createShapedNoise} from '../../dsp/noise';
import type {Recipe} from '../../recipe';

/** Equal power per octave. */
export const PINK_NOISE: Recipe = {
  id: 'pink-noise',
  title: 'Pink noise',
  category: 'noise',
  bundled: true,
  durationSec: 21,
  credits: [],
  render: context => createShapedNoise(context, () => 0),
};
