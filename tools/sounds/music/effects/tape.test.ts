import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  generateMono,
  getPeak,
  getRms,
  toFrames,
  type Mono,
  type Stereo,
} from '../../dsp/buffer';
import {addTremolo, addWowAndFlutter, saturateLoop} from './tape';

const TONE = generateMono(toFrames(4), timeSec =>
  Math.sin(2 * Math.PI * 100 * timeSec),
);
const LOOP: Stereo = [TONE, TONE];

/** The deviation of each period from the 480 frames of TONE. */
function listDeviationsCents(tone: Mono): number[] {
  const crossings = [...tone.keys()]
    .filter(frame => tone[frame] <= 0 && tone[frame + 1] > 0)
    .map(frame => frame + tone[frame] / (tone[frame] - tone[frame + 1]));
  return crossings
    .slice(1)
    .map((frame, index) => 1200 * Math.log2(480 / (frame - crossings[index])));
}

test('wow and flutter deviate the pitch by up to depthCents', () => {
  const [left] = addWowAndFlutter(LOOP, 10);
  const maxCents = Math.max(...listDeviationsCents(left));
  assert.ok(maxCents > 8 && maxCents < 10.5, `maxCents is ${maxCents}`);
});

test('wow and flutter keep the seam continuous', () => {
  const [left] = addWowAndFlutter(LOOP, 10);
  assert.ok(Math.abs(left[0] - left[left.length - 1]) < 1.1 * TONE[1]);
});

test('saturation keeps peaks below crestFactor times the RMS', () => {
  assert.ok(getPeak(saturateLoop(LOOP, 1)[0]) < getRms(TONE));
});

test('tremolo cancels in mono', () => {
  const [left, right] = addTremolo(LOOP, 3, 0.5);
  const error = left.map(
    (value, frame) => value + right[frame] - 2 * TONE[frame],
  );
  assert.ok(getPeak(left) > 1.4 && getPeak(error) < 1e-6);
});
