import assert from 'node:assert/strict';
import {test} from 'node:test';
import {generateMono, toFrames} from './buffer';
import {resequence} from './resequence';
import {
  assertNear,
  createSine,
  createTestContext,
  getLevelDb,
} from './testSignals';

test('the level is even across crossfades and the seam', () => {
  const context = createTestContext(10);
  const clip = generateMono(toFrames(5), () => context.random.gaussian());
  const [left] = resequence(context, [clip], {pans: [0], speed: [1, 1]});
  for (let index = 0; index < 100; index++) {
    assertNear(getLevelDb(left, index / 10, (index + 1) / 10), 0, 0.5);
  }
});

test('clips shorter than a segment are rejected', () => {
  assert.throws(
    () => resequence(createTestContext(10), [createSine(100, 0.2)]),
    /No clip is longer/,
  );
});

test('a short clip is used as much as its share of the material', () => {
  const clips = [
    new Float32Array(toFrames(2)).fill(1),
    new Float32Array(toFrames(8)).fill(-1),
  ];
  const [left] = resequence(createTestContext(40), clips, {
    pans: [0],
    segmentSec: [1, 1],
    speed: [1, 1],
  });
  assertNear(left.filter(sample => sample > 0).length / left.length, 0.2, 0.05);
});
