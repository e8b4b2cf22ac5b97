export const SAMPLE_RATE = 48000;

export type Mono = Float32Array;
export type Stereo = [left: Mono, right: Mono];

export function toFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function dbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function gainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

/** Maps any index, including a negative one, into [0, length). */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Fills a buffer from a function of the time in seconds. */
export function generateMono(
  frameCount: number,
  getSample: (timeSec: number, frame: number) => number,
): Mono {
  const output = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    output[frame] = getSample(frame / SAMPLE_RATE, frame);
  }
  return output;
}

export function createStereo(frameCount: number): Stereo {
  return [new Float32Array(frameCount), new Float32Array(frameCount)];
}

export function mapChannels(
  input: Stereo,
  transform: (channel: Mono, channelIndex: number) => Mono,
): Stereo {
  return [transform(input[0], 0), transform(input[1], 1)];
}

export function scaleMono(input: Mono, gain: number): Mono {
  return generateMono(input.length, (_, frame) => input[frame] * gain);
}

export function scaleStereo(input: Stereo, gain: number): Stereo {
  return mapChannels(input, channel => scaleMono(channel, gain));
}

export function getRms(input: Mono): number {
  let energy = 0;
  for (let frame = 0; frame < input.length; frame++) {
    energy += input[frame] ** 2;
  }
  return Math.sqrt(energy / input.length);
}

export function getPeak(input: Mono): number {
  return input.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Adds `source` to `loop` in place. What passes the end wraps to the start. */
export function addMono(
  loop: Mono,
  source: Mono,
  startFrame = 0,
  gain = 1,
): void {
  let index = wrapIndex(Math.round(startFrame), loop.length);
  for (let frame = 0; frame < source.length; frame++) {
    loop[index] += source[frame] * gain;
    index = index + 1 === loop.length ? 0 : index + 1;
  }
}

export interface Placement {
  startSec?: number;
  gain?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

/** Equal-power channel gains for `pan`, both 1 at the centre. */
export function getPanGains(pan: number): [number, number] {
  const angle = ((pan + 1) * Math.PI) / 4;
  return [Math.SQRT2 * Math.cos(angle), Math.SQRT2 * Math.sin(angle)];
}

/** Adds a mono or stereo `source` to `loop` in place, wrapping at the end. */
export function addToLoop(
  loop: Stereo,
  source: Mono | Stereo,
  {startSec = 0, gain = 1, pan = 0}: Placement = {},
): void {
  const channels = Array.isArray(source) ? source : [source, source];
  getPanGains(pan).forEach((panGain, index) =>
    addMono(loop[index], channels[index], toFrames(startSec), gain * panGain),
  );
}

/** Copies `frameCount` frames of a loop, wrapping at both ends. */
export function sliceLoop(
  loop: Mono,
  startFrame: number,
  frameCount: number,
): Mono {
  const offset = wrapIndex(startFrame, loop.length);
  return generateMono(
    frameCount,
    (_, frame) => loop[(offset + frame) % loop.length],
  );
}

/** Applies equal-power fades to both ends of a one-shot buffer. */
export function fadeEdges(
  input: Mono,
  fadeInSec: number,
  fadeOutSec: number,
): Mono {
  const durationSec = input.length / SAMPLE_RATE;
  const getFadeGain = (distanceSec: number, fadeSec: number) =>
    distanceSec >= fadeSec
      ? 1
      : Math.sin((Math.PI / 2) * (distanceSec / fadeSec));
  return generateMono(
    input.length,
    (timeSec, frame) =>
      input[frame] *
      getFadeGain(timeSec, fadeInSec) *
      getFadeGain(durationSec - timeSec, fadeOutSec),
  );
}

/** Blends the channels: `width` 1 changes nothing and 0 is mono. */
export function narrowStereo(input: Stereo, width: number): Stereo {
  return mapChannels(input, (channel, index) => {
    const output = scaleMono(channel, (1 + width) / 2);
    addMono(output, input[1 - index], 0, (1 - width) / 2);
    return output;
  });
}
