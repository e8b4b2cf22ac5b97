import assert from 'node:assert/strict';
import {test} from 'node:test';
import {generateMono, getRms} from './buffer';
import {createRandom} from './random';
import {assertNear} from './testSignals';

function listValues(seed: string): number[] {
  const random = createRandom(seed);
  return Array.from({length: 5}, () => random.uniform());
}

test('the same seed gives the same values', () => {
  assert.deepEqual(listValues('rain'), listValues('rain'));
});

test('another seed gives other values', () => {
  assert.notDeepEqual(listValues('rain'), listValues('wind'));
});

test('integer includes both bounds and nothing else', () => {
  const random = createRandom('test');
  const values = new Set(Array.from({length: 200}, () => random.integer(2, 4)));
  assert.deepEqual([...values].sort(), [2, 3, 4]);
});

test('gaussian has the requested deviation', () => {
  const random = createRandom('test');
  assertNear(
    getRms(generateMono(100_000, () => random.gaussian(0, 2))),
    2,
    0.02,
  );
});
