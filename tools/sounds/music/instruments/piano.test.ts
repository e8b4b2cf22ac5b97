import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gainToDb, generateMono, getRms, scaleMono} from '../../dsp/buffer';
import {alignChannels} from './piano';

const TONE = generateMono(48000, (_, frame) => Math.sin(frame / 10));

test('alignChannels puts opposite channels in phase', () => {
  const [left, right] = alignChannels([TONE, scaleMono(TONE, -1)]);
  assert.equal(getRms(left.map((value, frame) => value - right[frame])), 0);
});

test('alignChannels reduces a 20 dB imbalance to 6 dB', () => {
  const [left, right] = alignChannels([TONE, scaleMono(TONE, 0.1)]);
  assert.equal(Math.round(gainToDb(getRms(left) / getRms(right))), 6);
});
