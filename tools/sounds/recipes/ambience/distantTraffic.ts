import {
  addToLoop,
  createStereo,
  fadeEdges,
  gainToDb,
  getPanGains,
  mapChannels,
  narrowStereo,
  toFrames,
  type Stereo,
} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {filterLoop, highPass, lowPass, peakingEq} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {createMovingNoise} from '../../dsp/noise';
import type {Random} from '../../dsp/random';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {listSpacedTimes} from '../../dsp/scatter';
import {fromOctaveBands, type Spectrum} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';
import {DISTANT_CARS, loadClips} from '../../recordings';

const TYRE_SPECTRUM = fromOctaveBands([
  -26, -14, -11, -9, -4, 0, -6, -16, -28, -44,
]);
const ENGINE_SPECTRUM = fromOctaveBands([
  -12, 0, 0, -5, -12, -21, -32, -44, -56, -68,
]);
const PASS_SEC = 16;

/** One vehicle on a straight road, with the Doppler shift of its passing. */
function renderPass(
  random: Random,
  spectrum: Spectrum,
  direction: number,
): Stereo {
  const speedMps = random.uniform(17, 27);
  const roadDistanceM = random.uniform(22, 42);
  const pitch = random.logUniform(0.8, 1.15);
  const pass = createMovingNoise(
    {frameCount: toFrames(PASS_SEC), random},
    (timeSec, channelIndex) => {
      const positionM = (timeSec - PASS_SEC / 2) * speedMps;
      const distanceM = Math.hypot(positionM, roadDistanceM);
      const bearing = positionM / distanceM;
      const dopplerRatio = 1 / (1 + (speedMps * bearing) / 343);
      const levelDb = gainToDb(
        getPanGains(0.7 * direction * bearing)[channelIndex] / distanceM,
      );
      return frequencyHz =>
        levelDb +
        spectrum(frequencyHz / (pitch * dopplerRatio)) -
        (frequencyHz * distanceM) / 40000;
    },
  );
  return mapChannels(narrowStereo(pass, 0.75), channel =>
    fadeEdges(channel, 4, 4),
  );
}

/** A main road a few streets away, with single cars and lorries passing. */
export const DISTANT_TRAFFIC: Recipe = {
  id: 'distant-traffic',
  title: 'Distant traffic',
  category: 'ambience',
  durationSec: 64,
  credits: [DISTANT_CARS.credit],
  async render(context) {
    const {random} = context;
    const passes = createStereo(context.frameCount);
    for (const startSec of listSpacedTimes(context, [3, 10])) {
      const direction = random.pick([-1, 1]);
      addToLoop(passes, renderPass(random, TYRE_SPECTRUM, direction), {
        startSec,
      });
      if (random.chance(0.3)) {
        addToLoop(passes, renderPass(random, ENGINE_SPECTRUM, direction), {
          startSec,
          gain: 0.7,
        });
      }
    }
    const road = resequence(context, await loadClips(context, DISTANT_CARS), {
      pans: [-0.9, 0, 0.9],
      segmentSec: [2, 4],
      crossfadeSec: 1.5,
      speed: [0.92, 1],
    });
    // The recording has crickets at 4.5 kHz.
    const cricketFilters = [
      lowPass(2000),
      lowPass(2000),
      peakingEq(4200, -24, 1.2),
    ];
    return mixLayers(
      [filterLoop(road, highPass(50), ...cricketFilters), -5],
      [
        addReverb(addTurbulence(context, passes, 0.8, 1.2), random, {
          decaySec: 1.6,
          wetDb: -6,
          dampingHz: 1500,
        }),
        0,
      ],
    );
  },
};
