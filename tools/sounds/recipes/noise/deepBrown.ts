import {createShapedNoise} from '../../dsp/noise';
import {getHighPassDb, getLowPassDb} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

/** Brown noise from 45 Hz up, low-passed at 400 Hz. */
export const DEEP_BROWN: Recipe = {
  id: 'deep-brown',
  title: 'Deep brown',
  category: 'noise',
  durationSec: 26,
  // Low frequencies need more headroom for the same loudness.
  targetLufs: -24,
  credits: [],
  render: context =>
    createShapedNoise(
      context,
      frequencyHz =>
        getHighPassDb(frequencyHz, 45, 3) +
        getLowPassDb(frequencyHz, 400, 2) -
        10 * Math.log10(frequencyHz),
    ),
};
