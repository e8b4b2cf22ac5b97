import {
  SAMPLE_RATE,
  addMono,
  dbToGain,
  generateMono,
  getRms,
  mapChannels,
  toFrames,
  type Mono,
  type Stereo,
} from './buffer';
import {convolveLoop} from './convolution';
import {normalizeEnergy} from './grain';
import type {Random} from './random';

export interface ReverbOptions {
  /** Time for the tail to fall by 60 dB. */
  decaySec: number;
  /** Level of the reverberation relative to the dry signal. */
  wetDb: number;
  /** The tail's low-pass cutoff halfway through the decay. */
  dampingHz?: number;
  preDelaySec?: number;
}

const BUILD_UP_SEC = 0.01;
const CROSSFEED_GAIN = 0.5;

/** Decaying noise that darkens over time, with unit energy. */
function createImpulseResponse(
  random: Random,
  {decaySec, dampingHz = 4000, preDelaySec = 0.015}: ReverbOptions,
): Mono {
  let state = 0;
  const response = generateMono(toFrames(preDelaySec + decaySec), timeSec => {
    const ageSec = Math.max(0, timeSec - preDelaySec);
    const progress = ageSec / decaySec;
    const cutoffHz = dampingHz * 4 ** (0.5 - progress);
    const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
    state += coefficient * (random.gaussian() - state);
    return (
      state * Math.min(1, ageSec / BUILD_UP_SEC) * dbToGain(-60 * progress)
    );
  });
  return normalizeEnergy(response);
}

/** Returns the loop plus its reverberation, which wraps around the seam. */
export function addReverb(
  loop: Stereo,
  random: Random,
  options: ReverbOptions,
): Stereo {
  const wet = mapChannels(loop, (channel, index) => {
    const send = channel.slice();
    addMono(send, loop[1 - index], 0, CROSSFEED_GAIN);
    return convolveLoop(send, createImpulseResponse(random, options));
  });
  const wetGain =
    (dbToGain(options.wetDb) * Math.hypot(...loop.map(getRms))) /
    Math.hypot(...wet.map(getRms));
  return mapChannels(loop, (channel, index) => {
    const output = channel.slice();
    addMono(output, wet[index], 0, wetGain);
    return output;
  });
}
