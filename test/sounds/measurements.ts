// Independent of the generator's own meters, so that one error cannot hide in both.
import {sliceAudio, type Audio} from './soundFiles';

// Globals are slow to look up inside Jest's sandbox, and these run per sample.
const {abs, cos, log10, max, sin, PI} = Math;

export function getDurationSec({channels, sampleRate}: Audio): number {
  return channels[0]!.length / sampleRate;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function getPower({channels}: Audio): number {
  return getMean(
    channels.map(
      channel =>
        channel.reduce((sum, sample) => sum + sample * sample, 0) /
        channel.length,
    ),
  );
}

export function getLevelDb(
  audio: Audio,
  startSec: number,
  durationSec: number,
): number {
  return 10 * log10(getPower(sliceAudio(audio, startSec, durationSec)));
}

function listWindowPowers(audio: Audio, windowSec: number): number[] {
  return Array.from(
    {length: Math.floor(getDurationSec(audio) / windowSec)},
    (_, index) => getPower(sliceAudio(audio, index * windowSec, windowSec)),
  );
}

/** The high shelf and high-pass of ITU-R BS.1770 at 48 kHz, in direct form II. */
function applyKWeighting(channel: Float32Array): Float32Array {
  let [shelf1, shelf2, pass1, pass2] = [0, 0, 0, 0];
  return channel.map(sample => {
    const shelf = sample + 1.690659293 * shelf1 - 0.732480774 * shelf2;
    const shelved =
      1.53512486 * shelf - 2.691696189 * shelf1 + 1.198392811 * shelf2;
    const pass = shelved + 1.990047455 * pass1 - 0.99007225 * pass2;
    const weighted = pass - 2 * pass1 + pass2;
    shelf2 = shelf1;
    shelf1 = shelf;
    pass2 = pass1;
    pass1 = pass;
    return weighted;
  });
}

export function measureLoudnessLufs(audio: Audio): number {
  const powers = listWindowPowers(
    {...audio, channels: audio.channels.map(applyKWeighting)},
    0.1,
  );
  const blocks = powers
    .slice(3)
    .map((_, index) => getMean(powers.slice(index, index + 4)));
  const threshold = getMean(blocks) / 10;
  const gatedPower = getMean(blocks.filter(power => power > threshold));
  return 10 * log10(gatedPower * audio.channels.length) - 0.691;
}

const SINC_RADIUS = 12;

function interpolateAt(
  channel: Float32Array,
  frame: number,
  fraction: number,
): number {
  let value = 0;
  for (let offset = 1 - SINC_RADIUS; offset <= SINC_RADIUS; offset++) {
    const angle = PI * (offset - fraction);
    const weight = (sin(angle) / angle) * cos(angle / (2 * SINC_RADIUS)) ** 2;
    value += (channel[frame + offset] ?? 0) * weight;
  }
  return value;
}

/** Oversamples four times around every sample near the largest one. */
export function measureTruePeakDb({channels}: Audio): number {
  let truePeak = 0;
  for (const channel of channels) {
    const samplePeak = channel.reduce(
      (peak, sample) => max(peak, abs(sample)),
      0,
    );
    channel.forEach((sample, frame) => {
      if (abs(sample) > 0.7 * samplePeak) {
        const values = [-0.5, -0.25, 0.25, 0.5].map(fraction =>
          abs(interpolateAt(channel, frame, fraction)),
        );
        truePeak = max(truePeak, samplePeak, ...values);
      }
    });
  }
  return 20 * log10(truePeak);
}

/** The fraction of the steps between samples that exceed the step at the seam. */
function getLargerStepFraction(channel: Float32Array): number {
  const seamStep = abs(channel[0]! - channel.at(-1)!);
  let largerCount = 0;
  for (let frame = 1; frame < channel.length; frame++) {
    largerCount +=
      abs(channel[frame]! - channel[frame - 1]!) >= seamStep ? 1 : 0;
  }
  return largerCount / channel.length;
}

/** The seam is the join from the loop's last frame to its first. */
export function measureSeam(loop: Audio) {
  const getEdgeLevelsDb = (windowSec: number) =>
    [0, getDurationSec(loop) - windowSec].map(startSec =>
      getLevelDb(loop, startSec, windowSec),
    );
  const powers = listWindowPowers(loop, 0.5).sort((a, b) => a - b);
  const medianDb = 10 * log10(powers[Math.floor(powers.length / 2)]!);
  const sideLevelsDb = getEdgeLevelsDb(0.25);
  return {
    stepDb: max(...sideLevelsDb) - Math.min(...sideLevelsDb),
    dipDb:
      medianDb -
      10 * log10(getMean(sideLevelsDb.map(levelDb => 10 ** (levelDb / 10)))),
    hasSilence: getEdgeLevelsDb(0.0025).some(
      levelDb => levelDb < medianDb - 30,
    ),
    hasClick: loop.channels.some(
      channel => getLargerStepFraction(channel) < 0.001,
    ),
  };
}

const SPECTRUM_WINDOW = Float32Array.from(
  {length: 4096},
  (_, index) => sin((PI * index) / 4096) ** 2,
);

/** Power at one frequency, by the Goertzel algorithm over Hann windows. */
function getSpectralDensityDb(
  {channels, sampleRate}: Audio,
  frequencyHz: number,
): number {
  const coefficient = 2 * cos((2 * PI * frequencyHz) / sampleRate);
  const size = SPECTRUM_WINDOW.length;
  let power = 0;
  for (const channel of channels) {
    for (let start = 0; start + size <= channel.length; start += size) {
      let [current, previous] = [0, 0];
      for (let index = 0; index < size; index++) {
        const next =
          channel[start + index]! * SPECTRUM_WINDOW[index]! +
          coefficient * current -
          previous;
        previous = current;
        current = next;
      }
      power += current ** 2 + previous ** 2 - coefficient * current * previous;
    }
  }
  return 10 * log10(power);
}

/** The least-squares slope over third octaves from 100 Hz to 10 kHz. */
export function measureSlopeDbPerOctave(audio: Audio): number {
  const octaves = Array.from({length: 21}, (_, index) => (index - 10) / 3);
  const covariance = getMean(
    octaves.map(
      octave => octave * getSpectralDensityDb(audio, 1000 * 2 ** octave),
    ),
  );
  return covariance / getMean(octaves.map(octave => octave ** 2));
}
