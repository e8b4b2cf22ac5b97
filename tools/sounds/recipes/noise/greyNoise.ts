import {createShapedNoise} from '../../dsp/noise';
import {fromOctaveBands} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

/** Follows an equal-loudness contour: every octave seems about as loud. */
export const GREY_NOISE: Recipe = {
  id: 'grey-noise',
  title: 'Grey noise',
  category: 'noise',
  durationSec: 24.5,
  // Low frequencies need more headroom for the same loudness.
  targetLufs: -24,
  credits: [],
  render: context =>
    createShapedNoise(
      context,
      fromOctaveBands([11, 14, 10, 5, 1, 0, -1, -3, 5, 3]),
    ),
};
