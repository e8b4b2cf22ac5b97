import {createShapedNoise} from '../../dsp/noise';
import {fromOctaveBands} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

/** A broad peak at 500 Hz, like the long-term spectrum of the outdoors. */
export const GREEN_NOISE: Recipe = {
  id: 'green-noise',
  title: 'Green noise',
  category: 'noise',
  bundled: true,
  durationSec: 22,
  credits: [],
  render: context =>
    createShapedNoise(
      context,
      fromOctaveBands([-26, -17, -9, -3, 0, -2, -7, -14, -22, -32]),
    ),
};
