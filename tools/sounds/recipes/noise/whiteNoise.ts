import {createShapedNoise} from '../../dsp/noise';
import type {Recipe} from '../../recipe';

/** Equal power per hertz, so each octave has twice the power of the last. */
export const WHITE_NOISE: Recipe = {
  id: 'white-noise',
  title: 'White noise',
  category: 'noise',
  bundled: true,
  durationSec: 20,
  credits: [],
  render: context =>
    createShapedNoise(context, frequencyHz => 10 * Math.log10(frequencyHz)),
};
