import {narrowStereo, type Stereo} from '../../dsp/buffer';
import {
  addTurbulence,
  createSwellEnvelope,
  modulateLevel,
  type StereoCurve,
  type SwellShape,
} from '../../dsp/envelope';
import {filterLoop, lowPass} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {resequence} from '../../dsp/resequence';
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

/** Breaking water. It is brightest at its loudest, then darkens as it falls. */
async function createCrash(
  context: RenderContext,
  envelope: StereoCurve,
): Promise<Stereo> {
  const splashes = resequence(context, await loadClips(context, RIVER), {
    pans: [-1, -0.7, 0.7, 1],
    speed: [0.55, 1.1],
  });
  const spray = resequence(context, await loadClips(context, FALLING_WATER), {
    speed: [0.5, 0.9],
  });
  const water = mixLayers(
    [createShapedNoise(context, SURF_SPECTRUM), 0],
    [splashes, -3],
    [spray, -6],
  );
  return filterSpectrum(
    addTurbulence(context, water, 0.35, 2.5),
    (timeSec, channelIndex) => {
      const levelDb = envelope(timeSec, channelIndex);
      const cutoffHz = 6000 * 2 ** (levelDb / 7);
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
    const breaks = listBreaks(context, [7.5, 11.5], 4);
    const getEnvelope = (shape: SwellShape) =>
      createSwellEnvelope(context, breaks, shape);

    const roar = createShapedNoise(
      context,
      fromOctaveBands([-14, -3, 0, -1, -7, -16, -26, -38, -50, -62]),
    );
    const crash = await createCrash(
      context,
      getEnvelope({riseSec: 1.5, fallSec: 4.5, floorDb: -24}),
    );
    const swash = resequence(context, await loadClips(context, FINE_RAIN), {
      speed: [0.6, 0.95],
    });
    const foam = createBubbles(context, 900, [2500, 11000]);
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
            fallSec: 2.6,
            floorDb: -17,
          }),
        ),
        -7,
      ],
      [crash, 0],
      [
        modulateLevel(
          addTurbulence(context, swash, 0.8, 2),
          getEnvelope({delaySec: 1.5, riseSec: 2, fallSec: 4.5, floorDb: -28}),
        ),
        -7,
      ],
      [
        modulateLevel(
          foam,
          getEnvelope({delaySec: 2.8, riseSec: 2.5, fallSec: 5, floorDb: -26}),
        ),
        -15,
      ],
      [
        modulateLevel(
          backwash,
          getEnvelope({delaySec: 4.5, riseSec: 3, fallSec: 3.5, floorDb: -22}),
        ),
        -16,
      ],
      [modulateLevel(farSurf, farBreaks), -13],
    );
    return narrowStereo(beach, 0.7);
  },
};
