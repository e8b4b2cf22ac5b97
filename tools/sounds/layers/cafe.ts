import {fadeEdges, type Mono, type Stereo} from '../dsp/buffer';
import {createDrift, modulateLevel} from '../dsp/envelope';
import {
  bandPass,
  filterLoop,
  filterMono,
  highPass,
  highShelf,
  lowPass,
  lowShelf,
} from '../dsp/filter';
import {
  combineGrains,
  extractTransients,
  renderBurst,
  type GrainPart,
} from '../dsp/grain';
import {mixLayers} from '../dsp/loudness';
import {renderModes} from '../dsp/modal';
import type {Random} from '../dsp/random';
import {resample} from '../dsp/resample';
import {resequence} from '../dsp/resequence';
import {addReverb} from '../dsp/reverb';
import {listPoissonTimes, listSpacedTimes, scatterGrains} from '../dsp/scatter';
import type {RenderContext} from '../recipe';
import {RESTAURANT_CROCKERY, RESTAURANT_MURMUR, loadClips} from '../recordings';
import {createRoomTone} from './air';

const CUP_MODE_RATIOS = [1, 1.52, 2.31, 2.83, 3.9, 5.1];

function renderCupStrike(
  random: Random,
  frequencyHz: number,
  decaySec: number,
): Mono {
  const modes = CUP_MODE_RATIOS.map(ratio => ({
    frequencyHz: frequencyHz * ratio,
    decaySec: (decaySec * random.uniform(0.6, 1)) / Math.sqrt(ratio),
    gain: random.uniform(0.2, 1) / Math.sqrt(ratio),
  }));
  return combineGrains(
    [renderModes(modes), 0],
    [renderBurst(random, 0.008, bandPass(3500, 0.6)), -7],
  );
}

/** A cup set down on its saucer: a knock on the table and a settling rattle. */
function renderCupOnSaucer(random: Random): Mono {
  const frequencyHz = random.logUniform(1300, 2400);
  const bounceSec = random.uniform(0.04, 0.09);
  return combineGrains(
    [renderBurst(random, 0.07, bandPass(random.uniform(220, 420), 2)), -3],
    [renderCupStrike(random, frequencyHz, 0.16), 0],
    [renderCupStrike(random, frequencyHz * 1.21, 0.12), -5, bounceSec],
    [renderCupStrike(random, frequencyHz, 0.12), -11, bounceSec * 1.6],
  );
}

function renderStirring(random: Random): Mono {
  const frequencyHz = random.logUniform(1700, 2700);
  const turnSec = random.uniform(0.17, 0.25);
  return combineGrains(
    ...Array.from({length: random.integer(4, 8)}, (_, index): GrainPart => [
      renderCupStrike(random, frequencyHz, 0.25),
      random.uniform(-9, 0),
      (index + random.uniform(0, 0.3)) * turnSec,
    ]),
  );
}

async function createCrockery(context: RenderContext): Promise<Stereo> {
  const {random} = context;
  const recordedClinks = (
    await loadClips(context, RESTAURANT_CROCKERY)
  ).flatMap(clip =>
    // The high-pass removes the voices behind the clinks.
    extractTransients(
      filterMono(clip, highPass(1500), highPass(1500)),
      5,
      0.35,
    ),
  );
  const counter = scatterGrains(context, {
    timesSec: listPoissonTimes(context, 0.7),
    createGrain: () =>
      fadeEdges(
        resample(random.pick(recordedClinks), random.logUniform(0.65, 1.05)),
        0,
        0.25,
      ),
    levelRangeDb: 9,
  });
  const tables = scatterGrains(context, {
    timesSec: listSpacedTimes(context, [1.5, 6]),
    createGrain: () =>
      random.chance(0.25) ? renderStirring(random) : renderCupOnSaucer(random),
    levelRangeDb: 7,
  });
  return filterLoop(mixLayers([counter, 0], [tables, -1]), highShelf(6000, -6));
}

/** A room of talking people. `nearVoicesLu` is relative to the far crowd. */
export async function createCafeRoom(
  context: RenderContext,
  nearVoicesLu: number,
): Promise<Stereo> {
  const {random} = context;
  const murmur = await loadClips(context, RESTAURANT_MURMUR);
  // Speeds stay within two semitones, so that voices remain natural.
  const crowd = resequence(context, murmur, {
    pans: [-1, -0.5, 0.5, 1],
    segmentSec: [1, 1.8],
    crossfadeSec: 0.4,
    speed: [0.88, 1.04],
  });
  const nearVoices = resequence(context, murmur, {
    pans: [-0.55, 0.55],
    segmentSec: [0.9, 1.8],
    crossfadeSec: 0.2,
    speed: [0.93, 1.05],
  });
  // The two tables take turns, and each has louder and softer phrases.
  const turn = createDrift(context, 2.2);
  const phrase = createDrift(context, 0.45);
  const conversation = modulateLevel(
    nearVoices,
    (timeSec, channelIndex) =>
      3 * (2 * channelIndex - 1) * turn(timeSec) + 2.5 * phrase(timeSec),
  );
  const addRoom = (loop: Stereo, wetDb: number) =>
    addReverb(loop, random, {decaySec: 0.8, wetDb, dampingHz: 3500});
  return mixLayers(
    [addRoom(filterLoop(crowd, lowPass(2400), lowShelf(300, 3)), 1), 0],
    [addRoom(filterLoop(conversation, lowShelf(250, 2)), -11), nearVoicesLu],
    [addRoom(await createCrockery(context), -2), nearVoicesLu - 10],
    [createRoomTone(context), -11],
  );
}
