import {addToLoop, createStereo, dbToGain, fadeEdges} from '../../dsp/buffer';
import {addTurbulence} from '../../dsp/envelope';
import {
  filterLoop,
  filterMono,
  highPass,
  highShelf,
  lowPass,
} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {resample} from '../../dsp/resample';
import {addReverb} from '../../dsp/reverb';
import {createBreeze} from '../../layers/air';
import {RAIN_CREDITS, createRainfall} from '../../layers/rain';
import type {Recipe} from '../../recipe';
import {THUNDER, loadClips} from '../../recordings';

/** Air absorbs treble, so a more distant roll is darker and starts softly. */
const ROLLS = [
  {
    clipIndex: 0,
    startSec: 4,
    speed: 0.8,
    cutoffHz: 1300,
    attackSec: 0.6,
    levelDb: -2,
    pan: -0.4,
  },
  {
    clipIndex: 1,
    startSec: 17,
    speed: 1.05,
    cutoffHz: 380,
    attackSec: 2.5,
    levelDb: -3,
    pan: 0.5,
  },
  {
    clipIndex: 0,
    startSec: 35,
    speed: 0.62,
    cutoffHz: 500,
    attackSec: 1.2,
    levelDb: -1,
    pan: 0.15,
  },
  {
    clipIndex: 1,
    startSec: 50,
    speed: 0.88,
    cutoffHz: 950,
    attackSec: 0.7,
    levelDb: -1.5,
    pan: -0.2,
  },
  {
    clipIndex: 0,
    startSec: 68,
    speed: 0.95,
    cutoffHz: 330,
    attackSec: 1.5,
    levelDb: -1,
    pan: 0.6,
  },
];

/** Heavy rain with five rolls of thunder, none close enough to startle. */
export const THUNDERSTORM: Recipe = {
  id: 'thunderstorm',
  title: 'Thunderstorm',
  category: 'nature',
  durationSec: 77,
  credits: [...RAIN_CREDITS, THUNDER.credit],
  async render(context) {
    const clips = await loadClips(context, THUNDER);
    const thunder = createStereo(context.frameCount);
    for (const {
      clipIndex,
      speed,
      cutoffHz,
      attackSec,
      levelDb,
      ...placement
    } of ROLLS) {
      const roll = filterMono(
        resample(clips[clipIndex], speed),
        lowPass(cutoffHz),
        highPass(40),
      );
      addToLoop(thunder, fadeEdges(roll, attackSec, 2), {
        ...placement,
        gain: dbToGain(levelDb),
      });
    }
    const rainfall = filterLoop(
      await createRainfall(context),
      highShelf(3000, -4),
    );
    return mixLayers(
      [addTurbulence(context, rainfall, 6, 1.5), 0],
      [
        addReverb(thunder, context.random, {
          decaySec: 3,
          wetDb: -2,
          dampingHz: 900,
          preDelaySec: 0.09,
        }),
        1,
      ],
      [createBreeze(context), -9],
    );
  },
};
