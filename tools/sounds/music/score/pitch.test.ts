import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parsePitch} from './pitch';

test('parsePitch returns MIDI note numbers', () => {
  assert.deepEqual(['C4', 'F#3', 'Bb1'].map(parsePitch), [60, 54, 34]);
});

test('parsePitch keeps the written octave when a flat crosses C', () => {
  assert.equal(parsePitch('Cb5'), parsePitch('B4'));
});

test('parsePitch names an invalid pitch in its error', () => {
  assert.throws(() => parsePitch('H4'), /Pitch is "H4"/);
});
