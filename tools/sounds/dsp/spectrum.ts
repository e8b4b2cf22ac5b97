import FFT from 'fft.js';
import {
  SAMPLE_RATE,
  addMono,
  dbToGain,
  generateMono,
  mapChannels,
  sliceLoop,
  type Mono,
  type Stereo,
} from './buffer';

/** A level in dB for every frequency. */
export type Spectrum = (frequencyHz: number) => number;
export type SpectrumPoint = [frequencyHz: number, levelDb: number];
export type MovingSpectrum = (
  timeSec: number,
  channelIndex: number,
) => Spectrum;

/** Joins `points` by straight lines over octaves, and extends the outer two. */
export function interpolateSpectrum(points: SpectrumPoint[]): Spectrum {
  return frequencyHz => {
    let index = 1;
    while (index < points.length - 1 && points[index][0] < frequencyHz) {
      index++;
    }
    const [lowHz, lowDb] = points[index - 1];
    const [highHz, highDb] = points[index];
    return (
      lowDb +
      ((highDb - lowDb) * Math.log(frequencyHz / lowHz)) /
        Math.log(highHz / lowHz)
    );
  };
}

/** Levels of the octave bands from 31.25 Hz to 16 kHz, in that order. */
export function fromOctaveBands(levelsDb: number[]): Spectrum {
  return interpolateSpectrum(
    levelsDb.map((levelDb, index) => [31.25 * 2 ** index, levelDb]),
  );
}

/** The magnitude of a Butterworth low-pass filter of the given `order`. */
export function getLowPassDb(
  frequencyHz: number,
  cutoffHz: number,
  order: number,
): number {
  return -10 * Math.log10(1 + (frequencyHz / cutoffHz) ** (2 * order));
}

export function getHighPassDb(
  frequencyHz: number,
  cutoffHz: number,
  order: number,
): number {
  return getLowPassDb(cutoffHz, frequencyHz, order);
}

function filterChannel(
  loop: Mono,
  getSpectrum: (timeSec: number) => Spectrum,
  size: number,
): Mono {
  const fft = new FFT(size);
  const window = generateMono(size, (_, frame) =>
    Math.sin((Math.PI * (frame + 0.5)) / size),
  );
  const bins = new Float64Array(2 * size);
  const filtered = new Float64Array(2 * size);
  const output = new Float32Array(loop.length);
  const blockCount = Math.round((2 * loop.length) / size);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const centerFrame = Math.round((blockIndex * loop.length) / blockCount);
    const block = sliceLoop(loop, centerFrame - size / 2, size);
    fft.realTransform(
      bins,
      generateMono(size, (_, frame) => block[frame] * window[frame]),
    );
    const spectrum = getSpectrum(centerFrame / SAMPLE_RATE);
    for (let bin = 0; bin <= size / 2; bin++) {
      const gain =
        bin === 0 ? 0 : dbToGain(spectrum((bin * SAMPLE_RATE) / size));
      bins[2 * bin] *= gain;
      bins[2 * bin + 1] *= gain;
    }
    fft.completeSpectrum(bins);
    fft.inverseTransform(filtered, bins);
    addMono(
      output,
      generateMono(size, (_, frame) => filtered[2 * frame] * window[frame]),
      centerFrame - size / 2,
    );
  }
  return output;
}

/** A circular short-time Fourier filter whose response may change over time. */
export function filterSpectrum(
  loop: Stereo,
  getSpectrum: MovingSpectrum,
  fftSize = 2048,
): Stereo {
  return mapChannels(loop, (channel, channelIndex) =>
    filterChannel(
      channel,
      timeSec => getSpectrum(timeSec, channelIndex),
      fftSize,
    ),
  );
}
