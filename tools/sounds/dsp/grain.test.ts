import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMono, toFrames} from './buffer';
import {extractTransients, renderBubble} from './grain';
import {renderModes} from './modal';
import {assertNear, getLevelDb} from './testSignals';

test('a mode falls by 60 dB in decaySec', () => {
  const strike = renderModes([{frequencyHz: 1000, decaySec: 1, gain: 1}]);
  assertNear(
    getLevelDb(strike, 0.5, 0.6) - getLevelDb(strike, 0, 0.1),
    -30,
    0.1,
  );
});

test('bubbles of any size have unit energy', () => {
  assertNear(Math.hypot(...renderBubble(300)), 1, 1e-4);
  assertNear(Math.hypot(...renderBubble(6000)), 1, 1e-4);
});

test('extractTransients returns the loudest separate events in order', () => {
  const recording = new Float32Array(toFrames(2));
  [0.5, 0.1, -1].forEach((gain, index) =>
    addMono(recording, Float32Array.of(gain), toFrames(0.3 + index / 2)),
  );
  const signs = extractTransients(recording, 2, 0.1).map(grain =>
    Math.sign(grain.reduce((sum, sample) => sum + sample)),
  );
  assert.deepEqual(signs, [1, -1]);
});
