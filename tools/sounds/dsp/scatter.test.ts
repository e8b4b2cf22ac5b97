import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createStereo, toFrames} from './buffer';
import {addPointSource, listPoissonTimes, listSpacedTimes} from './scatter';
import {assertNear, createTestContext} from './testSignals';

test('Poisson times have the requested rate', () => {
  assertNear(listPoissonTimes(createTestContext(100), 50).length, 5000, 250);
});

test('Poisson times follow a rate that rises from almost zero', () => {
  const timesSec = listPoissonTimes(createTestContext(20), timeSec =>
    timeSec < 10 ? 1e-6 : 100,
  );
  assertNear(timesSec.length, 1000, 120);
});

test('spaced times divide the loop evenly when the interval is fixed', () => {
  assert.deepEqual(listSpacedTimes(createTestContext(9), [4, 4]), [0, 4.5]);
});

test('a source on the right reaches the right channel first', () => {
  const loop = createStereo(toFrames(1));
  addPointSource(loop, Float32Array.of(1), {startSec: 0.5, pan: 0.8});
  const [leftFrame, rightFrame] = loop.map(channel =>
    channel.findIndex(sample => sample > 0),
  );
  assert.ok(rightFrame < leftFrame);
});
