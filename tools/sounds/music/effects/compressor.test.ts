import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gainToDb, generateMono, toFrames, type Stereo} from '../../dsp/buffer';
import {compressLoop} from './compressor';

/** A constant signal of 16 s that is 20 dB louder for its last 2 s. */
const STEP = generateMono(toFrames(16), timeSec => (timeSec < 14 ? 0.1 : 1));
const LOOP: Stereo = [STEP, STEP];
const CONSTANT = new Float32Array(STEP.length).fill(1);

function getGainDb(timeSec: number): number {
  const frame = toFrames(timeSec);
  return gainToDb(compressLoop(LOOP, 2)[0][frame] / STEP[frame]);
}

test('a ratio of 2 halves the 8.7 dB by which a passage exceeds the RMS', () => {
  assert.equal(getGainDb(15).toFixed(1), '-4.4');
});

test('a passage below the RMS is unchanged', () => {
  assert.ok(getGainDb(8) > -0.01);
});

test('the gain falls before an attack', () => {
  assert.ok(getGainDb(13.995) < -1);
});

test('the release wraps around the loop', () => {
  assert.ok(getGainDb(0) < -3.5);
});

test('a sidechain controls the gain of a constant signal', () => {
  const [left] = compressLoop([CONSTANT, CONSTANT], 2, LOOP);
  assert.ok(left[toFrames(15)] < 0.7 * left[toFrames(8)]);
});
