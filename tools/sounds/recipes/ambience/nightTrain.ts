import {
  createStereo,
  dbToGain,
  fadeEdges,
  narrowStereo,
  type Mono,
  type Stereo,
} from '../../dsp/buffer';
import type {LoopContext} from '../../dsp/context';
import {
  addTurbulence,
  createDrift,
  createTurbulence,
  modulateLevel,
} from '../../dsp/envelope';
import {bandPass, filterLoop, lowPass, peakingEq} from '../../dsp/filter';
import {combineGrains, renderBurst} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import {renderModes} from '../../dsp/modal';
import {createShapedNoise} from '../../dsp/noise';
import type {Random} from '../../dsp/random';
import {addReverb} from '../../dsp/reverb';
import {
  addPointSource,
  listPoissonTimes,
  listSpacedTimes,
  scatterGrains,
} from '../../dsp/scatter';
import {fromOctaveBands} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';

const RAIL_INTERVAL_SEC = 1.45;
/** Each joint is crossed by this carriage's last bogie and the next one's first. */
const AXLES = [
  {delaySec: 0, levelDb: -2, pan: -0.25, bodyHz: 118},
  {delaySec: 0.145, levelDb: 0, pan: -0.2, bodyHz: 104},
  {delaySec: 0.44, levelDb: -3, pan: 0.2, bodyHz: 126},
  {delaySec: 0.585, levelDb: -1.5, pan: 0.25, bodyHz: 96},
];
const FLOOR_MODE_RATIOS = [0.62, 1, 1.5, 2.1, 2.7, 3.6];

/** A wheel drops into a rail joint: a thud through the floor, and a clack. */
function renderWheelImpact(random: Random, bodyHz: number): Mono {
  const modes = FLOOR_MODE_RATIOS.map(ratio => ({
    frequencyHz: bodyHz * ratio * random.uniform(0.96, 1.04),
    decaySec: random.uniform(0.18, 0.3),
    gain: random.uniform(0.4, 1) * random.pick([-1, 1]),
  }));
  return combineGrains(
    [renderModes(modes, 0.003), 0],
    [
      fadeEdges(
        renderBurst(random, 0.32, bandPass(bodyHz * 2.2, 1.2), lowPass(1500)),
        0.006,
        0,
      ),
      0,
    ],
    [
      renderBurst(random, 0.26, bandPass(bodyHz * 8, 1.3), lowPass(3500)),
      -7,
      random.uniform(0.002, 0.012),
    ],
  );
}

function createRailJoints(context: LoopContext): Stereo {
  const {random} = context;
  const joints = createStereo(context.frameCount);
  const trackWear = createDrift(context, 6);
  const timingDrift = createDrift(context, 14);
  for (const timeSec of listSpacedTimes(context, [
    RAIL_INTERVAL_SEC,
    RAIL_INTERVAL_SEC,
  ])) {
    const jointDb = 2.5 * trackWear(timeSec) + random.uniform(-1.5, 1.5);
    for (const {delaySec, levelDb, pan, bodyHz} of AXLES) {
      addPointSource(joints, renderWheelImpact(random, bodyHz), {
        startSec: timeSec + delaySec + 0.25 * timingDrift(timeSec),
        gain: dbToGain(jointDb + levelDb + random.uniform(-1, 1)),
        pan,
      });
    }
  }
  return addReverb(joints, random, {
    decaySec: 0.4,
    wetDb: -5,
    dampingHz: 2000,
    preDelaySec: 0.006,
  });
}

/** A sleeper carriage on jointed track. */
export const NIGHT_TRAIN: Recipe = {
  id: 'night-train',
  title: 'Night train',
  category: 'ambience',
  durationSec: 58,
  targetLufs: -23.5,
  credits: [],
  render(context) {
    const {random} = context;
    const rumble = filterLoop(
      createShapedNoise(
        context,
        fromOctaveBands([-10, 0, 0, -2, -7, -14, -22, -30, -40, -52]),
      ),
      peakingEq(92, 4, 4),
      peakingEq(330, 5, 5),
    );
    const rolling = filterLoop(
      createShapedNoise(
        context,
        fromOctaveBands([-50, -36, -22, -9, 0, 0, -5, -12, -21, -34]),
      ),
      peakingEq(640, 5, 9),
      peakingEq(1420, 6, 14),
    );
    const sway = createTurbulence(context, 1.6);
    const fittings = scatterGrains(context, {
      timesSec: listPoissonTimes(context, timeSec => 3 * 8 ** sway(timeSec)),
      createGrain: () =>
        renderBurst(
          random,
          0.03,
          bandPass(random.pick([950, 1500, 2400]), 5),
          lowPass(4000),
        ),
      levelRangeDb: 10,
    });
    return mixLayers(
      [createRailJoints(context), 0],
      [
        narrowStereo(
          modulateLevel(
            addTurbulence(context, rumble, 0.3, 1.5),
            timeSec => 1.5 * sway(timeSec),
          ),
          0.6,
        ),
        -4,
      ],
      [addTurbulence(context, rolling, 3, 2.5), -12],
      [addReverb(fittings, random, {decaySec: 0.3, wetDb: -5}), -21],
    );
  },
};
