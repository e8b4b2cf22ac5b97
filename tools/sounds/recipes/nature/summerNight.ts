import {
  createStereo,
  dbToGain,
  generateMono,
  toFrames,
  type Mono,
  type Stereo,
} from '../../dsp/buffer';
import type {LoopContext} from '../../dsp/context';
import {addTurbulence, createDrift} from '../../dsp/envelope';
import {filterLoop, lowPass} from '../../dsp/filter';
import {combineGrains, type GrainPart} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import type {Random} from '../../dsp/random';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {addPointSource, listSpacedTimes} from '../../dsp/scatter';
import {createBreeze} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {CICADAS, loadClips} from '../../recordings';

interface Cricket {
  carrierHz: number;
  pulseCount: number;
  pulseSec: number;
  chirpIntervalSec: number;
}

/** Each wing stroke is one pulse, whose pitch falls as the wing slows. */
function renderChirp(
  random: Random,
  {carrierHz, pulseCount, pulseSec}: Cricket,
): Mono {
  const strokeSec = pulseSec * 0.62;
  const pulses = Array.from({length: pulseCount}, (_, index): GrainPart => {
    const startHz = carrierHz * random.uniform(1.015, 1.03);
    const pulse = generateMono(toFrames(strokeSec), timeSec => {
      const progress = timeSec / strokeSec;
      const phase = 2 * Math.PI * startHz * timeSec * (1 - 0.025 * progress);
      return (
        Math.sin(Math.PI * progress) ** 1.5 *
        (Math.sin(phase) + 0.03 * Math.sin(2 * phase))
      );
    });
    return [pulse, index === 0 ? -5 : random.uniform(-2, 0), index * pulseSec];
  });
  return combineGrains(...pulses);
}

/** Adds one cricket, which keeps its own tempo and rests now and then. */
function addCricket(
  context: LoopContext,
  loop: Stereo,
  cricket: Cricket,
  pan: number,
): void {
  const {random} = context;
  const chirps = Array.from({length: 8}, () => renderChirp(random, cricket));
  const effort = createDrift(context, 5);
  const offsetSec = random.uniform(0, 1);
  for (const timeSec of listSpacedTimes(context, [
    cricket.chirpIntervalSec * 0.93,
    cricket.chirpIntervalSec * 1.07,
  ])) {
    if (effort(timeSec) > -0.6) {
      addPointSource(loop, random.pick(chirps), {
        startSec: timeSec + offsetSec,
        gain: dbToGain(3 * effort(timeSec) + random.uniform(-1, 1)),
        pan,
      });
    }
  }
}

function createCrickets(
  context: LoopContext,
  count: number,
  wetDb: number,
  createCricket: () => Cricket,
): Stereo {
  const loop = createStereo(context.frameCount);
  for (let index = 0; index < count; index++) {
    addCricket(
      context,
      loop,
      createCricket(),
      1.7 * ((index + 0.5) / count - 0.5),
    );
  }
  return addReverb(loop, context.random, {
    decaySec: 0.8,
    wetDb,
    dampingHz: 7000,
  });
}

/** Field crickets near and far, lower tree crickets, and still night air. */
export const SUMMER_NIGHT: Recipe = {
  id: 'summer-night',
  title: 'Summer night',
  category: 'nature',
  durationSec: 57,
  targetLufs: -24.2,
  credits: [CICADAS.credit],
  async render(context) {
    const {random} = context;
    const createFieldCricket = (): Cricket => ({
      carrierHz: random.uniform(3900, 4900),
      pulseCount: random.integer(3, 5),
      pulseSec: random.uniform(0.028, 0.038),
      chirpIntervalSec: random.uniform(0.4, 0.8),
    });
    const createTreeCricket = (): Cricket => ({
      carrierHz: random.uniform(2450, 2850),
      pulseCount: 8,
      pulseSec: random.uniform(0.018, 0.021),
      chirpIntervalSec: random.uniform(0.48, 0.56),
    });
    const cicadas = resequence(context, await loadClips(context, CICADAS), {
      segmentSec: [3, 5],
      crossfadeSec: 1.5,
      speed: [0.97, 1.03],
    });
    return mixLayers(
      [createCrickets(context, 3, -13, createFieldCricket), 0],
      [createCrickets(context, 18, 4, createFieldCricket), -7],
      [createCrickets(context, 4, -3, createTreeCricket), -5],
      [addTurbulence(context, cicadas, 8, 3), -16],
      [filterLoop(createBreeze(context), lowPass(900, 0.5)), -12],
    );
  },
};
