import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  gainToDb,
  generateMono,
  getPeak,
  getRms,
  toFrames,
  type Mono,
  type Stereo,
} from '../../dsp/buffer';
import {createSampler, prepareSample, transposeNearestSample} from './sampler';

const A4 = 69;

function createTone(frequencyHz: number, silenceSec = 0): Stereo {
  const tone = generateMono(toFrames(2), timeSec =>
    timeSec < silenceSec ? 0 : Math.sin(2 * Math.PI * frequencyHz * timeSec),
  );
  return [tone, tone];
}

/** Counts the rising zero crossings in one second, which resolves 1 Hz. */
function measureFrequencyHz(tone: Mono): number {
  return tone
    .subarray(0, toFrames(1))
    .filter((value, frame) => value > 0 && tone[frame - 1] <= 0).length;
}

function renderNote(frequencyHz: number, velocity: number): Mono {
  const sampler = createSampler(() => createTone(frequencyHz), {
    releaseSec: 0.5,
    brightnessHz: 8000,
  });
  return sampler({pitch: A4, startSec: 0, durationSec: 0.5, velocity})[0];
}

function getSofteningDb(frequencyHz: number): number {
  const [soft, loud] = [0.5, 1].map(velocity =>
    getRms(renderNote(frequencyHz, velocity)),
  );
  return gainToDb(loud / soft);
}

test('transposeNearestSample shifts the nearest root to the pitch', () => {
  const samples = [
    {rootPitch: 57, audio: createTone(100)},
    {rootPitch: A4, audio: createTone(440)},
  ];
  const [left] = transposeNearestSample(samples, A4 + 2);
  assert.ok(Math.abs(measureFrequencyHz(left) - 493.88) < 1);
});

test('prepareSample removes the silence before the onset', () => {
  const [left] = prepareSample(createTone(440, 0.1));
  assert.ok(getPeak(left.subarray(0, toFrames(0.005))) > 0.9);
});

test('prepareSample fades out a recording that ends abruptly', () => {
  const [left] = prepareSample(createTone(440));
  assert.ok(getPeak(left.subarray(-100)) < 0.01);
});

test('a released note ends 60 dB down', () => {
  assert.ok(getPeak(renderNote(440, 1).subarray(-100)) < 0.0011);
});

test('half the velocity lowers the fundamental by 12 dB', () => {
  assert.equal(Math.round(getSofteningDb(440)), 12);
});

test('a softer note loses more of its high harmonics', () => {
  assert.ok(getSofteningDb(4400) > getSofteningDb(440) + 6);
});
