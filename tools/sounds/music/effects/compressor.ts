import {
  generateMono,
  getRms,
  mapChannels,
  toFrames,
  type Stereo,
} from '../../dsp/buffer';

const ATTACK_SEC = 0.04;
const RELEASE_SEC = 0.35;
/** Long enough to average the power over a period of a bass note. */
const DETECTOR_SEC = 0.015;

/** One-pole smoothing. The first of two passes makes the state periodic. */
function smoothLoop(
  values: Float32Array,
  riseSec: number,
  fallSec: number,
): Float32Array {
  const [riseRate, fallRate] = [riseSec, fallSec].map(sec => 1 / toFrames(sec));
  const output = new Float32Array(values.length);
  let state = 0;
  for (let step = 0; step < 2 * values.length; step++) {
    const frame = step % values.length;
    const difference = values[frame] - state;
    state += difference * (difference > 0 ? riseRate : fallRate);
    output[frame] = state;
  }
  return output;
}

/**
 * Reduces the level above the loop's RMS by `ratio`. The gain falls before an
 * attack instead of during it, so that notes keep their shape. With a
 * `sidechain`, that loop's level controls the gain.
 */
export function compressLoop(
  loop: Stereo,
  ratio: number,
  sidechain = loop,
): Stereo {
  const [left, right] = sidechain;
  const meanPower = Math.hypot(...sidechain.map(getRms)) ** 2;
  const powers = smoothLoop(
    left.map((value, frame) => (value ** 2 + right[frame] ** 2) / meanPower),
    DETECTOR_SEC,
    DETECTOR_SEC,
  );
  const excess = powers.map(power => Math.log(Math.max(1, power)) / 2);
  const released = smoothLoop(excess, DETECTOR_SEC, RELEASE_SEC);
  const anticipated = smoothLoop(
    released.reverse(),
    ATTACK_SEC,
    ATTACK_SEC,
  ).reverse();
  const gains = anticipated.map(value => Math.exp(value * (1 / ratio - 1)));
  return mapChannels(loop, channel =>
    generateMono(channel.length, (_, frame) => channel[frame] * gains[frame]),
  );
}
