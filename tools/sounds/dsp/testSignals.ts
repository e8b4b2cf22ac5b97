import assert from 'node:assert/strict';
import {
  SAMPLE_RATE,
  gainToDb,
  generateMono,
  getRms,
  toFrames,
  type Mono,
  type Stereo,
} from './buffer';
import type {LoopContext} from './context';
import {createRandom} from './random';

export function createTestContext(durationSec: number): LoopContext {
  return {frameCount: toFrames(durationSec), random: createRandom('test')};
}

export function createSine(
  frequencyHz: number,
  durationSec: number,
  amplitude = 1,
): Mono {
  return generateMono(
    toFrames(durationSec),
    timeSec => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec),
  );
}

export function createStereoSine(
  frequencyHz: number,
  durationSec: number,
  amplitude = 1,
): Stereo {
  const sine = createSine(frequencyHz, durationSec, amplitude);
  return [sine, sine.slice()];
}

export function getLevelDb(
  input: Mono,
  startSec = 0,
  endSec = input.length / SAMPLE_RATE,
): number {
  return gainToDb(getRms(input.subarray(toFrames(startSec), toFrames(endSec))));
}

export function assertNear(
  actual: number,
  expected: number,
  tolerance: number,
): void {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );
}

export function assertSimilarSignals(
  actual: Mono,
  expected: Mono,
  tolerance: number,
): void {
  assert.equal(actual.length, expected.length);
  actual.forEach((sample, frame) =>
    assertNear(sample, expected[frame], tolerance),
  );
}
