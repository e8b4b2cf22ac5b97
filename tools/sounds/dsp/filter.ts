import {
  SAMPLE_RATE,
  mapChannels,
  sliceLoop,
  type Mono,
  type Stereo,
} from './buffer';

/** Coefficients normalized by a0. The designs are the Audio EQ Cookbook's. */
export type Biquad = [
  b0: number,
  b1: number,
  b2: number,
  a1: number,
  a2: number,
];

/** Longer than the decay of any filter used, so that its state is periodic. */
const WARM_UP_FRAME_COUNT = SAMPLE_RATE;

function designBiquad(
  frequencyHz: number,
  q: number,
  getCoefficients: (cosine: number, alpha: number) => number[],
): Biquad {
  const omega = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const [b0, b1, b2, a0, a1, a2] = getCoefficients(
    Math.cos(omega),
    Math.sin(omega) / (2 * q),
  );
  return [b0 / a0, b1 / a0, b2 / a0, a1 / a0, a2 / a0];
}

function getPoles(cosine: number, alpha: number): number[] {
  return [1 + alpha, -2 * cosine, 1 - alpha];
}

export function lowPass(frequencyHz: number, q = Math.SQRT1_2): Biquad {
  return designBiquad(frequencyHz, q, (cosine, alpha) => [
    ...[0.5, 1, 0.5].map(weight => weight * (1 - cosine)),
    ...getPoles(cosine, alpha),
  ]);
}

export function highPass(frequencyHz: number, q = Math.SQRT1_2): Biquad {
  return designBiquad(frequencyHz, q, (cosine, alpha) => [
    ...[0.5, -1, 0.5].map(weight => weight * (1 + cosine)),
    ...getPoles(cosine, alpha),
  ]);
}

/** Unity gain at `frequencyHz`. */
export function bandPass(frequencyHz: number, q: number): Biquad {
  return designBiquad(frequencyHz, q, (cosine, alpha) => [
    ...[alpha, 0, -alpha],
    ...getPoles(cosine, alpha),
  ]);
}

export function peakingEq(frequencyHz: number, gainDb: number, q = 1): Biquad {
  const amplitude = 10 ** (gainDb / 40);
  return designBiquad(frequencyHz, q, (cosine, alpha) => [
    ...getPoles(cosine, alpha * amplitude),
    ...getPoles(cosine, alpha / amplitude),
  ]);
}

/** `side` is 1 for a low shelf and -1 for a high shelf. */
function designShelf(frequencyHz: number, gainDb: number, side: number) {
  const amplitude = 10 ** (gainDb / 40);
  return designBiquad(frequencyHz, Math.SQRT1_2, (cosine, alpha) => {
    const getTerms = (signedCosine: number) => {
      const base = amplitude + 1 + (amplitude - 1) * signedCosine;
      const slope = 2 * Math.sqrt(amplitude) * alpha;
      const middle = amplitude - 1 + (amplitude + 1) * signedCosine;
      return [base + slope, 2 * middle, base - slope];
    };
    const [b0, b1, b2] = getTerms(-side * cosine).map(term => term * amplitude);
    const [a0, a1, a2] = getTerms(side * cosine);
    return [b0, side * b1, b2, a0, -side * a1, a2];
  });
}

export function lowShelf(frequencyHz: number, gainDb: number): Biquad {
  return designShelf(frequencyHz, gainDb, 1);
}

export function highShelf(frequencyHz: number, gainDb: number): Biquad {
  return designShelf(frequencyHz, gainDb, -1);
}

/** Filters a one-shot buffer, starting from silence. */
export function filterMono(input: Mono, ...filters: Biquad[]): Mono {
  const output = input.slice();
  for (const [b0, b1, b2, a1, a2] of filters) {
    let state1 = 0;
    let state2 = 0;
    for (let frame = 0; frame < output.length; frame++) {
      const sample = output[frame];
      // The offset keeps a decaying state out of the slow subnormal range.
      const filtered = b0 * sample + state1 + 1e-30;
      state1 = b1 * sample - a1 * filtered + state2;
      state2 = b2 * sample - a2 * filtered;
      output[frame] = filtered;
    }
  }
  return output;
}

/** Filters a loop so that the result is a loop too. */
export function filterLoop(loop: Stereo, ...filters: Biquad[]): Stereo {
  return mapChannels(loop, channel => {
    const extended = sliceLoop(
      channel,
      -WARM_UP_FRAME_COUNT,
      WARM_UP_FRAME_COUNT + channel.length,
    );
    return filterMono(extended, ...filters).subarray(WARM_UP_FRAME_COUNT);
  });
}
