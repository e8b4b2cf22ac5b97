import {
  measureLoudnessLufs,
  measureSeam,
  measureTruePeakDb,
} from './measurements';
import type {Audio} from './soundFiles';

function createSine(
  frequencyHz: number,
  getAmplitude: (timeSec: number) => number,
  phase = 0,
): Audio {
  const channel = Float32Array.from({length: 4 * 48000}, (_, frame) => {
    const timeSec = frame / 48000;
    return (
      getAmplitude(timeSec) *
      Math.sin(2 * Math.PI * frequencyHz * timeSec + phase)
    );
  });
  return {channels: [channel, channel], sampleRate: 48000};
}

test('a stereo 1 kHz sine at -20 dBFS measures -20 LUFS', () => {
  expect(measureLoudnessLufs(createSine(1000, () => 0.1))).toBeCloseTo(-20, 1);
});

test('the true peak includes peaks between samples', () => {
  const sine = createSine(
    12000,
    timeSec => Math.sin((Math.PI * timeSec) / 4),
    Math.PI / 4,
  );
  expect(measureTruePeakDb(sine)).toBeCloseTo(0, 1);
});

test('a loop that ends mid-cycle has a click', () => {
  expect(measureSeam(createSine(100.06, () => 1)).hasClick).toBe(true);
});

test('a loop with a leading gap has silence', () => {
  expect(
    measureSeam(createSine(100, timeSec => (timeSec < 0.02 ? 0 : 1)))
      .hasSilence,
  ).toBe(true);
});

test('a loop that ends at half its amplitude has a 6 dB step', () => {
  expect(
    measureSeam(createSine(100, timeSec => (timeSec < 3 ? 1 : 0.5))).stepDb,
  ).toBeCloseTo(6, 1);
});

test('a loop with both ends at half its amplitude has a 6 dB dip', () => {
  const sine = createSine(100, timeSec =>
    Math.abs(timeSec - 2) < 1.5 ? 1 : 0.5,
  );
  expect(measureSeam(sine).dipDb).toBeCloseTo(6, 1);
});
