import {
  fadeEdges,
  narrowStereo,
  type Mono,
  type Stereo,
} from '../../dsp/buffer';
import {
  addTurbulence,
  createSwellEnvelope,
  modulateLevel,
  type StereoCurve,
  type SwellShape,
} from '../../dsp/envelope';
import {bandPass, filterLoop, lowPass} from '../../dsp/filter';
import {renderBurst} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import type {Random} from '../../dsp/random';
import {resequence} from '../../dsp/resequence';
import {listPoissonTimes, scatterGrains} from '../../dsp/scatter';
import {
  filterSpectrum,
  fromOctaveBands,
  getLowPassDb,
} from '../../dsp/spectrum';
import {createBubbles, listBreaks} from '../../layers/water';
import type {Recipe, RenderContext} from '../../recipe';
import {
  FALLING_WATER,
  FINE_RAIN,
  RIVER,
  TRICKLE,
  loadClips,
} from '../../recordings';

const SURF_SPECTRUM = fromOctaveBands([
  -32, -18, -9, -2, 0, 0, -2, -5, -10, -19,
]);

/** One mass of falling water. Larger ones are lower and last longer. */
function renderSlap(random: Random): Mono {
  const centerHz = random.logUniform(280, 5000);
  const decaySec = random.uniform(7, 16) / Math.sqrt(centerHz);
  return fadeEdges(
    renderBurst(random, decaySec, bandPass(centerHz, 0.9)),
    decaySec / 12,
    0,
  );
}

/** Breaking water. It is brightest at its loudest, then darkens as it falls. */
async function createCrash(
  context: RenderContext,
  envelope: StereoCurve,
): Promise<Stereo> {
  const splashes = resequence(context, await loadClips(context, RIVER), {
    speed: [0.7, 0.95],
  });
  const spray = resequence(context, await loadClips(context, FALLING_WATER), {
    speed: [0.6, 0.7],
  });
  const slaps = scatterGrains(context, {
    timesSec: listPoissonTimes(context, 70),
    createGrain: () => renderSlap(context.random),
    levelRangeDb: 13,
    pan: [-1, 1],
  });
  const water = mixLayers(
    [createShapedNoise(context, SURF_SPECTRUM), -1],
    [slaps, 0],
    [splashes, -2],
    [createBubbles(context, 500, [250, 2500]), -7],
    [spray, -4],
  );
  return filterSpectrum(
    addTurbulence(context, water, 0.5, 3),
    (timeSec, channelIndex) => {
      const levelDb = envelope(timeSec, channelIndex);
      const cutoffHz = 11000 * 2 ** (levelDb / 6);
      return frequencyHz => levelDb + getLowPassDb(frequencyHz, cutoffHz, 1);
    },
  );
}

/**
 * Waves on a sandy beach. Each one builds as a low roar, crashes, hisses up the
 * sand, fizzes as its foam bursts, and trickles back.
 */
export const OCEAN_WAVES: Recipe = {
  id: 'ocean-waves',
  title: 'Ocean waves',
  category: 'nature',
  durationSec: 67,
  credits: [
    RIVER.credit,
    FALLING_WATER.credit,
    FINE_RAIN.credit,
    TRICKLE.credit,
  ],
  async render(context) {
    const breaks = listBreaks(context, [6.5, 12.5], 6);
    const getEnvelope = (shape: SwellShape) =>
      createSwellEnvelope(context, breaks, shape);

    const roar = createShapedNoise(
      context,
      fromOctaveBands([-14, -3, 0, -1, -7, -16, -26, -38, -50, -62]),
    );
    const crash = await createCrash(
      context,
      getEnvelope({riseSec: 1.1, fallSec: 3.3, floorDb: -24}),
    );
    const swash = resequence(context, await loadClips(context, FINE_RAIN), {
      speed: [0.75, 0.85],
    });
    const foam = createBubbles(context, 600, [2500, 11000]);
    const backwash = resequence(context, await loadClips(context, TRICKLE), {
      pans: [-1, -0.5, 0.5, 1],
    });
    const farBreaks = createSwellEnvelope(
      context,
      listBreaks(context, [3, 6], 6),
      {riseSec: 2.5, fallSec: 5, floorDb: -3},
    );
    const farSurf = filterLoop(
      createShapedNoise(context, SURF_SPECTRUM),
      lowPass(1300, 0.5),
    );

    const beach = mixLayers(
      [
        modulateLevel(
          addTurbulence(context, roar, 0.4, 3),
          getEnvelope({
            delaySec: -0.2,
            riseSec: 2.8,
            fallSec: 1.8,
            floorDb: -17,
          }),
        ),
        -8,
      ],
      [crash, 0],
      [
        modulateLevel(
          addTurbulence(context, swash, 0.8, 2),
          getEnvelope({delaySec: 1.5, riseSec: 2, fallSec: 4.5, floorDb: -28}),
        ),
        -8,
      ],
      [
        modulateLevel(
          foam,
          getEnvelope({delaySec: 2.8, riseSec: 2.5, fallSec: 5, floorDb: -26}),
        ),
        -13,
      ],
      [
        modulateLevel(
          backwash,
          getEnvelope({delaySec: 4.5, riseSec: 3, fallSec: 3.5, floorDb: -22}),
        ),
        -14,
      ],
      [modulateLevel(farSurf, farBreaks), -12],
    );
    return narrowStereo(beach, 0.62);
  },
};
