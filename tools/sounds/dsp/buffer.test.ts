import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMono, getPanGains, narrowStereo, sliceLoop} from './buffer';
import {assertNear} from './testSignals';

test('addMono wraps what passes the end to the start', () => {
  const loop = new Float32Array(4);
  addMono(loop, Float32Array.of(1, 2, 3), 3);
  assert.deepEqual([...loop], [2, 3, 0, 1]);
});

test('sliceLoop wraps at both ends', () => {
  assert.deepEqual(
    [...sliceLoop(Float32Array.of(1, 2, 3), -1, 5)],
    [3, 1, 2, 3, 1],
  );
});

test('panning keeps the total power', () => {
  assertNear(
    Math.hypot(...getPanGains(0.6)),
    Math.hypot(...getPanGains(0)),
    1e-9,
  );
});

test('a width of 0 makes both channels equal', () => {
  const [left, right] = narrowStereo(
    [Float32Array.of(1), Float32Array.of(0)],
    0,
  );
  assert.deepEqual([left[0], right[0]], [0.5, 0.5]);
});
