import {
  dbToGain,
  generateMono,
  mapChannels,
  toFrames,
  wrapIndex,
  type Mono,
  type Stereo,
} from './buffer';
import {interpolateSample} from './resample';

const OVERSAMPLING_OFFSETS = [-0.5, -0.25, 0, 0.25, 0.5];
/** Samples this far below the ceiling have no inter-sample peak above it. */
const INTER_SAMPLE_MARGIN = 0.5;
const ATTACK_FRAME_COUNT = toFrames(0.002);
const RELEASE_FRAME_COUNT = toFrames(0.03);

function getTruePeak(channel: Mono, frame: number): number {
  return Math.max(
    ...OVERSAMPLING_OFFSETS.map(offset =>
      Math.abs(interpolateSample(channel, frame + offset)),
    ),
  );
}

/** Lowers `gains` along a raised-cosine dip that reaches `gain` at `frame`. */
function applyGainDip(gains: Mono, frame: number, gain: number): void {
  for (
    let offset = -ATTACK_FRAME_COUNT;
    offset < RELEASE_FRAME_COUNT;
    offset++
  ) {
    const progress =
      offset / (offset < 0 ? ATTACK_FRAME_COUNT : RELEASE_FRAME_COUNT);
    const depth = 0.5 + 0.5 * Math.cos(Math.PI * progress);
    const index = wrapIndex(frame + offset, gains.length);
    gains[index] = Math.min(gains[index], 1 - (1 - gain) * depth);
  }
}

/** A look-ahead true-peak limiter whose gain curve wraps around the loop. */
export function limitPeaks(loop: Stereo, ceilingDb: number): Stereo {
  const ceiling = dbToGain(ceilingDb);
  const gains = new Float32Array(loop[0].length).fill(1);
  for (const channel of loop) {
    channel.forEach((sample, frame) => {
      if (Math.abs(sample) > ceiling * INTER_SAMPLE_MARGIN) {
        const gain = ceiling / getTruePeak(channel, frame);
        if (gain < gains[frame]) {
          applyGainDip(gains, frame, gain);
        }
      }
    });
  }
  return mapChannels(loop, channel =>
    generateMono(channel.length, (_, frame) => channel[frame] * gains[frame]),
  );
}
