import {narrowStereo} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {filterLoop, peakingEq} from '../../dsp/filter';
import {createHum} from '../../dsp/hum';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {fromOctaveBands, type SpectrumPoint} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

/** The two engines turn at slightly different speeds, so their tones beat. */
const ENGINE_TONES: SpectrumPoint[] = [
  [78, -2],
  [78.3, -9],
  [118, 0],
  [118.4, -8],
  [236, -11],
  [236.8, -17],
  [400, -20],
  [1480, -34],
];

/** A jet at cruise: air over the fuselage, engine tones and overhead vents. */
export const AIRPLANE_CABIN: Recipe = {
  id: 'airplane-cabin',
  title: 'Airplane cabin',
  category: 'ambience',
  durationSec: 50,
  targetLufs: -23.5,
  credits: [],
  render(context) {
    const fuselage = filterLoop(
      createShapedNoise(
        context,
        fromOctaveBands([-11, -1, 0, -1, -4, -10, -19, -29, -40, -54]),
      ),
      peakingEq(165, 3, 3),
      peakingEq(340, 3, 3),
      peakingEq(720, 2, 2),
    );
    const vents = createShapedNoise(
      context,
      fromOctaveBands([-60, -48, -36, -24, -12, -3, 0, -2, -8, -20]),
    );
    return mixLayers(
      [narrowStereo(addTurbulence(context, fuselage, 5, 0.8), 0.7), 0],
      [createHum(context, ENGINE_TONES, 1.5), -12],
      [vents, -17],
    );
  },
};
