import {createShapedNoise} from '../../dsp/noise';
import {getHighPassDb} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

/** Each octave has half the power of the last, from 35 Hz up. */
export const BROWN_NOISE: Recipe = {
  id: 'brown-noise',
  title: 'Brown noise',
  category: 'noise',
  bundled: true,
  durationSec: 23,
  // Low frequencies need more headroom for the same loudness.
  targetLufs: -24,
  credits: [],
  render: context =>
    createShapedNoise(
      context,
      frequencyHz =>
        getHighPassDb(frequencyHz, 35, 3) - 10 * Math.log10(frequencyHz),
    ),
};
