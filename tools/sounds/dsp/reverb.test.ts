import {test} from 'node:test';
import {
  addToLoop,
  createStereo,
  gainToDb,
  sliceLoop,
  toFrames,
  type Mono,
} from './buffer';
import {convolveLoop} from './convolution';
import {createRandom} from './random';
import {addReverb} from './reverb';
import {assertNear, assertSimilarSignals} from './testSignals';

function reverberateClick(startSec: number): Mono {
  const loop = createStereo(toFrames(2));
  addToLoop(loop, Float32Array.of(1), {startSec});
  return addReverb(loop, createRandom('test'), {decaySec: 1, wetDb: -6})[0];
}

test('convolveLoop with a delayed impulse rotates the loop', () => {
  const output = convolveLoop(
    Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9),
    Float32Array.of(0, 0, 1),
  );
  assertSimilarSignals(
    output,
    Float32Array.of(8, 9, 1, 2, 3, 4, 5, 6, 7),
    1e-5,
  );
});

test('the tail wraps around the seam unchanged', () => {
  assertSimilarSignals(
    sliceLoop(reverberateClick(1.9), toFrames(1.9), toFrames(2)),
    reverberateClick(0),
    1e-5,
  );
});

test('the tail has the level of wetDb', () => {
  assertNear(gainToDb(Math.hypot(...reverberateClick(0).subarray(1))), -6, 0.3);
});
