import {narrowStereo, type Mono, type Stereo} from '../dsp/buffer';
import type {LoopContext} from '../dsp/context';
import {addTurbulence, createDrift, modulateLevel} from '../dsp/envelope';
import {
  bandPass,
  filterLoop,
  highPass,
  highShelf,
  lowPass,
} from '../dsp/filter';
import {combineGrains, renderBubble, renderBurst} from '../dsp/grain';
import {mixLayers} from '../dsp/loudness';
import {createShapedNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {resequence} from '../dsp/resequence';
import {addReverb} from '../dsp/reverb';
import {listPoissonTimes, listSpacedTimes, scatterGrains} from '../dsp/scatter';
import {fromOctaveBands} from '../dsp/spectrum';
import type {RenderContext} from '../recipe';
import {FINE_RAIN, STORM_RAIN, loadClips} from '../recordings';

export const RAIN_CREDITS = [STORM_RAIN.credit, FINE_RAIN.credit];

/** A drop on stone: a sharp tick, then the droplets that it throws up. */
export function renderHardDrop(random: Random): Mono {
  const centerHz = random.logUniform(1800, 8000);
  return combineGrains(
    [
      renderBurst(
        random,
        random.uniform(0.002, 0.009),
        bandPass(centerHz, 0.8),
      ),
      0,
    ],
    [
      renderBurst(random, random.uniform(0.02, 0.05), bandPass(6000, 0.7)),
      -9,
      random.uniform(0.002, 0.008),
    ],
  );
}

/** A drop on a leaf: a duller tap with a short resonance. */
export function renderLeafDrop(random: Random): Mono {
  const centerHz = random.logUniform(600, 2600);
  return combineGrains(
    [
      renderBurst(
        random,
        random.uniform(0.012, 0.035),
        bandPass(centerHz, 2.2),
      ),
      0,
    ],
    [
      renderBurst(
        random,
        random.uniform(0.003, 0.01),
        bandPass(centerHz * 2.5, 0.8),
      ),
      -2,
    ],
  );
}

/** A drop in a puddle: the impact, then the bubble that it traps. */
export function renderPuddleDrop(random: Random): Mono {
  return combineGrains(
    [renderHardDrop(random), 0],
    [
      renderBubble(random.logUniform(1100, 4200), random.uniform(0.03, 0.12)),
      random.uniform(-8, 1),
      random.uniform(0.008, 0.025),
    ],
  );
}

/** Single drops near the listener, on a mix of surfaces. */
export function createDrops(
  context: LoopContext,
  timesSec: number[],
  levelRangeDb: number,
): Stereo {
  const {random} = context;
  const surfaces = [
    renderHardDrop,
    renderHardDrop,
    renderHardDrop,
    renderLeafDrop,
    renderLeafDrop,
    renderLeafDrop,
    renderPuddleDrop,
  ];
  const drops = scatterGrains(context, {
    timesSec,
    createGrain: () => random.pick(surfaces)(random),
    levelRangeDb,
  });
  return addReverb(drops, random, {
    decaySec: 0.35,
    wetDb: -9,
    dampingHz: 6000,
    preDelaySec: 0.004,
  });
}

/** Water that gathers on an edge and falls on one spot, almost regularly. */
export function createEaveDrips(context: LoopContext): Stereo {
  const {random} = context;
  const spots = [-0.7, 0.25, 0.75].map((pan): [Stereo, number] => {
    const intervalSec = random.uniform(0.5, 1.1);
    const drips = scatterGrains(context, {
      timesSec: listSpacedTimes(context, [
        intervalSec * 0.6,
        intervalSec * 1.6,
      ]).map(timeSec => timeSec + pan),
      createGrain: () =>
        combineGrains(
          [renderLeafDrop(random), -2],
          [renderPuddleDrop(random), 0],
        ),
      levelRangeDb: 7,
      pan: [pan - 0.05, pan + 0.05],
    });
    return [addTurbulence(context, drips, 6, 4), 0];
  });
  return addReverb(mixLayers(...spots), random, {decaySec: 0.5, wetDb: -7});
}

/** Steady rain from far to near: roar, wash, hiss and single drops. */
export async function createRainfall(context: RenderContext): Promise<Stereo> {
  const intensity = createDrift(context, 5);
  const roar = createShapedNoise(
    context,
    fromOctaveBands([-24, -11, -4, 0, -1, -6, -13, -22, -32, -44]),
  );
  const wash = resequence(context, await loadClips(context, STORM_RAIN), {
    pans: [-0.8, 0.8],
    speed: [0.92, 1.06],
  });
  const hiss = resequence(context, await loadClips(context, FINE_RAIN), {
    speed: [0.82, 0.9],
  });
  const drops = createDrops(
    context,
    listPoissonTimes(context, timeSec => 170 * 1.3 ** intensity(timeSec)),
    22,
  );
  const rainfall = mixLayers(
    [narrowStereo(addTurbulence(context, roar, 3, 1.5), 0.6), -9],
    [filterLoop(wash, highPass(120)), 0],
    [addTurbulence(context, filterLoop(hiss, lowPass(9000)), 4, 2), -6],
    [drops, -3],
  );
  return modulateLevel(
    filterLoop(rainfall, highShelf(4000, -3)),
    timeSec => 0.8 * intensity(timeSec),
  );
}
