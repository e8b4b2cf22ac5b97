import {
  addToLoop,
  createStereo,
  dbToGain,
  getRms,
  scaleStereo,
  toFrames,
  type Stereo,
} from './buffer';
import {filterMono, type Biquad} from './filter';

/** The K-weighting filters of ITU-R BS.1770 at 48 kHz. */
const K_WEIGHTING: Biquad[] = [
  [
    1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241,
    0.73248077421585,
  ],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const HOP_FRAME_COUNT = toFrames(0.1);
const HOPS_PER_BLOCK = 4;
const RELATIVE_GATE = 0.1;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Integrated loudness in LUFS, with the relative gate of ITU-R BS.1770. */
export function measureLoudness(input: Stereo): number {
  const weighted = input.map(channel => filterMono(channel, ...K_WEIGHTING));
  const hopPowers = Array.from(
    {length: Math.floor(input[0].length / HOP_FRAME_COUNT)},
    (_, index) => {
      const start = index * HOP_FRAME_COUNT;
      const hops = weighted.map(channel =>
        channel.subarray(start, start + HOP_FRAME_COUNT),
      );
      return Math.hypot(...hops.map(getRms)) ** 2;
    },
  );
  const blockPowers = hopPowers
    .slice(HOPS_PER_BLOCK - 1)
    .map((_, index) => getMean(hopPowers.slice(index, index + HOPS_PER_BLOCK)));
  const gate = getMean(blockPowers) * RELATIVE_GATE;
  return (
    -0.691 + 10 * Math.log10(getMean(blockPowers.filter(power => power > gate)))
  );
}

export function normalizeLoudness(input: Stereo, targetLufs: number): Stereo {
  return scaleStereo(input, dbToGain(targetLufs - measureLoudness(input)));
}

export type Layer = [loop: Stereo, loudnessLu: number];

/** Sums loops of equal length, each at a loudness relative to the others. */
export function mixLayers(...layers: Layer[]): Stereo {
  const output = createStereo(layers[0][0][0].length);
  for (const [loop, loudnessLu] of layers) {
    addToLoop(output, normalizeLoudness(loop, loudnessLu));
  }
  return output;
}
