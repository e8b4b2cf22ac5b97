import {narrowStereo, type Stereo} from '../dsp/buffer';
import type {LoopContext} from '../dsp/context';
import {createTurbulence, type Curve} from '../dsp/envelope';
import {createMovingNoise, createShapedNoise} from '../dsp/noise';
import {fromOctaveBands} from '../dsp/spectrum';

const BREEZE_SPECTRUM = fromOctaveBands([
  -24, -11, -4, -1, 0, -1, -4, -8, -14, -24,
]);
/** A gust reaches the right channel this much later than the left. */
export const GUST_TRAVEL_SEC = 0.5;

/** Wind speed from -1 to 1. It saturates, so that no one gust marks the loop. */
export function createGusts(context: LoopContext, stepSec: number): Curve {
  const turbulence = createTurbulence(context, stepSec);
  return timeSec => 0.8 * Math.tanh(1.6 * turbulence(timeSec));
}

/** Air in distant foliage, louder and brighter while `gust` is high. */
export function createBreeze(
  context: LoopContext,
  gust: Curve = createGusts(context, 5),
): Stereo {
  return createMovingNoise(context, (timeSec, channelIndex) => {
    const strength = gust(timeSec - channelIndex * GUST_TRAVEL_SEC);
    const frequencyScale = 1.35 ** strength;
    return frequencyHz =>
      4 * strength + BREEZE_SPECTRUM(frequencyHz / frequencyScale);
  });
}

/** The low, even background of a quiet room. */
export function createRoomTone(context: LoopContext): Stereo {
  return narrowStereo(
    createShapedNoise(
      context,
      fromOctaveBands([-12, -2, 0, -2, -6, -11, -16, -21, -27, -35]),
    ),
    0.7,
  );
}
