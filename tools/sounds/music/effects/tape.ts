import {
  SAMPLE_RATE,
  generateMono,
  getRms,
  mapChannels,
  sliceLoop,
  toFrames,
  type Stereo,
} from '../../dsp/buffer';
import {interpolateSample} from '../../dsp/resample';
import {getFrequencyRatio} from '../score/pitch';

/** Rates of speed variation, each with its share of the pitch deviation. */
const WOW_COMPONENTS = [
  {rateHz: 0.31, share: 0.4},
  {rateHz: 0.74, share: 0.45},
  {rateHz: 6.3, share: 0.15},
];
/** More than the largest displacement plus the interpolation kernel. */
const PADDING_FRAME_COUNT = toFrames(0.1);

/** The angular frequency nearest to `rateHz` with whole cycles in the loop. */
function getPeriodicOmega(rateHz: number, frameCount: number): number {
  const durationSec = frameCount / SAMPLE_RATE;
  return (2 * Math.PI * Math.round(rateHz * durationSec)) / durationSec;
}

/** Varies the playback speed so that the pitch deviates by up to `depthCents`. */
export function addWowAndFlutter(loop: Stereo, depthCents: number): Stereo {
  const frameCount = loop[0].length;
  const speedDeviation = getFrequencyRatio(depthCents / 100) - 1;
  const components = WOW_COMPONENTS.map(({rateHz, share}) => {
    const omega = getPeriodicOmega(rateHz, frameCount);
    return {omega, depth: (SAMPLE_RATE * speedDeviation * share) / omega};
  });
  const offsets = generateMono(frameCount, timeSec =>
    components.reduce(
      (sum, {omega, depth}) => sum + depth * Math.sin(omega * timeSec),
      0,
    ),
  );
  return mapChannels(loop, channel => {
    const padded = sliceLoop(
      channel,
      -PADDING_FRAME_COUNT,
      frameCount + 2 * PADDING_FRAME_COUNT,
    );
    return generateMono(frameCount, (_, frame) =>
      interpolateSample(padded, PADDING_FRAME_COUNT + frame + offsets[frame]),
    );
  });
}

/** Soft-clips the loop so that no peak exceeds `crestFactor` times the input's RMS. */
export function saturateLoop(loop: Stereo, crestFactor: number): Stereo {
  const ceiling = crestFactor * Math.max(...loop.map(getRms));
  return mapChannels(loop, channel =>
    channel.map(sample => ceiling * Math.tanh(sample / ceiling)),
  );
}

/** Modulates the channels in opposite phase, like an electric piano's amplifier. */
export function addTremolo(
  loop: Stereo,
  rateHz: number,
  depth: number,
): Stereo {
  const omega = getPeriodicOmega(rateHz, loop[0].length);
  return mapChannels(loop, (channel, index) =>
    generateMono(
      channel.length,
      (timeSec, frame) =>
        channel[frame] *
        (1 + depth * Math.sin(omega * timeSec + index * Math.PI)),
    ),
  );
}
