import {narrowStereo} from '../../dsp/buffer';
import {addTurbulence, modulateLevel} from '../../dsp/envelope';
import {filterLoop, peakingEq} from '../../dsp/filter';
import {createHum} from '../../dsp/hum';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {fromOctaveBands} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

const ROTATION_HZ = 17;
const BLADE_PASS_HZ = 5 * ROTATION_HZ;
/** An induction motor hums at twice the mains frequency. */
const MOTOR_HZ = 120;

/** A five-blade box fan: chopped air, the resonances of its case, and hum. */
export const FAN: Recipe = {
  id: 'fan',
  title: 'Fan',
  category: 'ambience',
  durationSec: 48,
  credits: [],
  render(context) {
    const air = filterLoop(
      createShapedNoise(
        context,
        fromOctaveBands([-24, -10, -3, 0, 0, -3, -7, -12, -19, -30]),
      ),
      peakingEq(235, 5, 5),
      peakingEq(410, 7, 7),
      peakingEq(980, 4, 6),
      peakingEq(1750, 3, 5),
      peakingEq(3100, 3, 4),
    );
    const choppedAir = modulateLevel(air, timeSec => {
      const getCycle = (frequencyHz: number) =>
        Math.sin(2 * Math.PI * frequencyHz * timeSec);
      return 1.6 * getCycle(BLADE_PASS_HZ) + 0.8 * getCycle(ROTATION_HZ);
    });
    const blades = createHum(
      context,
      [0, -3, -9, -13, -17, -22].map((levelDb, index) => [
        BLADE_PASS_HZ * (index + 1),
        levelDb,
      ]),
      2,
    );
    const motor = createHum(
      context,
      [
        [MOTOR_HZ, 0],
        [2 * MOTOR_HZ, -8],
        [3 * MOTOR_HZ, -13],
      ],
      0.5,
    );
    return mixLayers(
      [narrowStereo(addTurbulence(context, choppedAir, 1, 0.5), 0.55), 0],
      [blades, -11],
      [motor, -17],
    );
  },
};
