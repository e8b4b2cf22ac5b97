import {
  addMono,
  dbToGain,
  fadeEdges,
  generateMono,
  getRms,
  scaleMono,
  toFrames,
  type Mono,
} from './buffer';
import {filterMono, type Biquad} from './filter';
import type {Random} from './random';

/** Scales a grain to unit energy, so that its length does not set its level. */
export function normalizeEnergy(grain: Mono): Mono {
  return scaleMono(grain, 1 / (getRms(grain) * Math.sqrt(grain.length)));
}

/** Filtered noise that falls by 60 dB in `decaySec`, with unit energy. */
export function renderBurst(
  random: Random,
  decaySec: number,
  ...filters: Biquad[]
): Mono {
  const burst = generateMono(
    toFrames(decaySec + 0.005),
    timeSec => random.gaussian() * dbToGain((-60 * timeSec) / decaySec),
  );
  return normalizeEnergy(fadeEdges(filterMono(burst, ...filters), 0, 0.003));
}

/**
 * An air bubble in water, with unit energy: a damped sine whose pitch rises.
 * After van den Doel, "Physically based models for liquid sounds" (2005).
 */
export function renderBubble(frequencyHz: number, pitchRise = 0.1): Mono {
  const damping = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  const bubble = generateMono(toFrames(6 / damping), timeSec => {
    const cycles =
      frequencyHz * timeSec * (1 + (pitchRise * damping * timeSec) / 2);
    return Math.sin(2 * Math.PI * cycles) * Math.exp(-damping * timeSec);
  });
  return normalizeEnergy(fadeEdges(bubble, 0.5 / frequencyHz, 1 / damping));
}

export type GrainPart = [grain: Mono, levelDb: number, startSec?: number];

/** Sums `parts`, each at unit energy plus its level, into one unit grain. */
export function combineGrains(...parts: GrainPart[]): Mono {
  const output = new Float32Array(
    Math.max(
      ...parts.map(
        ([grain, , startSec = 0]) => grain.length + toFrames(startSec),
      ),
    ),
  );
  for (const [grain, levelDb, startSec = 0] of parts) {
    addMono(
      output,
      normalizeEnergy(grain),
      toFrames(startSec),
      dbToGain(levelDb),
    );
  }
  return normalizeEnergy(output);
}

const ONSET_FRAME_COUNT = toFrames(0.003);

/** Cuts out the `count` loudest separate events, each with unit energy. */
export function extractTransients(
  recording: Mono,
  count: number,
  durationSec: number,
): Mono[] {
  const frameCount = toFrames(durationSec);
  const candidates = Array.from(
    {length: Math.floor((recording.length - frameCount) / ONSET_FRAME_COUNT)},
    (_, index) => {
      const start = index * ONSET_FRAME_COUNT;
      const peakWindow = recording.subarray(
        start + 3 * ONSET_FRAME_COUNT,
        start + 4 * ONSET_FRAME_COUNT,
      );
      return {start, level: getRms(peakWindow)};
    },
  ).sort((a, b) => b.level - a.level);
  const starts: number[] = [];
  for (const {start} of candidates) {
    if (
      starts.length < count &&
      starts.every(other => Math.abs(other - start) >= frameCount)
    ) {
      starts.push(start);
    }
  }
  return starts
    .sort((a, b) => a - b)
    .map(start =>
      normalizeEnergy(
        fadeEdges(
          recording.subarray(start, start + frameCount),
          0.002,
          durationSec / 2,
        ),
      ),
    );
}
