import assert from 'node:assert/strict';
import {test} from 'node:test';
import {resample} from './resample';
import {assertSimilarSignals, createSine, getLevelDb} from './testSignals';

test('half speed gives the octave below at twice the length', () => {
  const output = resample(createSine(2000, 0.1), 0.5);
  assertSimilarSignals(
    output.subarray(100, -100),
    createSine(1000, 0.2).subarray(100, -100),
    0.002,
  );
});

test('a frequency that would pass Nyquist is removed instead of aliased', () => {
  assert.ok(getLevelDb(resample(createSine(18000, 0.2), 2), 0.01, 0.09) < -50);
});
