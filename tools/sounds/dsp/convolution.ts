import FFT from 'fft.js';
import {addMono, generateMono, type Mono} from './buffer';

/** Circular convolution by overlap-add: the tail wraps to the loop's start. */
export function convolveLoop(loop: Mono, impulseResponse: Mono): Mono {
  const size = 2 ** Math.ceil(Math.log2(impulseResponse.length * 2));
  const blockLength = size - impulseResponse.length + 1;
  const fft = new FFT(size);

  function getSpectrum(block: Mono): Float64Array {
    const padded = new Float64Array(size);
    const spectrum = new Float64Array(2 * size);
    padded.set(block);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  }

  const response = getSpectrum(impulseResponse);
  const output = new Float32Array(loop.length);
  const convolved = new Float64Array(2 * size);
  for (let start = 0; start < loop.length; start += blockLength) {
    const spectrum = getSpectrum(loop.subarray(start, start + blockLength));
    for (let index = 0; index < spectrum.length; index += 2) {
      const real = spectrum[index];
      const imaginary = spectrum[index + 1];
      spectrum[index] =
        real * response[index] - imaginary * response[index + 1];
      spectrum[index + 1] =
        real * response[index + 1] + imaginary * response[index];
    }
    fft.inverseTransform(convolved, spectrum);
    addMono(
      output,
      generateMono(size, (_, frame) => convolved[2 * frame]),
      start,
    );
  }
  return output;
}
