import {generateMono, type Stereo} from './buffer';
import type {LoopContext} from './context';
import {filterSpectrum, type MovingSpectrum, type Spectrum} from './spectrum';

/** 2.9 Hz per bin, which resolves the lowest octave. */
const STEADY_FFT_SIZE = 16384;
const MOVING_FFT_SIZE = 4096;

/** Like `createShapedNoise`, with a spectrum that changes over time. */
export function createMovingNoise(
  {frameCount, random}: LoopContext,
  getSpectrum: MovingSpectrum,
  fftSize = MOVING_FFT_SIZE,
): Stereo {
  const createChannel = () => generateMono(frameCount, () => random.gaussian());
  return filterSpectrum(
    [createChannel(), createChannel()],
    (timeSec, channelIndex) => {
      const spectrum = getSpectrum(timeSec, channelIndex);
      return frequencyHz =>
        spectrum(frequencyHz) - 10 * Math.log10(frequencyHz);
    },
    fftSize,
  );
}

/**
 * A loop of Gaussian noise with uncorrelated channels. `spectrum` gives the
 * level per octave band, so a constant spectrum is pink noise.
 */
export function createShapedNoise(
  context: LoopContext,
  spectrum: Spectrum,
): Stereo {
  return createMovingNoise(context, () => spectrum, STEADY_FFT_SIZE);
}
