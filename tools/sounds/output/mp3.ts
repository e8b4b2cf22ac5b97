import {createMp3Encoder} from 'wasm-media-encoders';
import {
  SAMPLE_RATE,
  mapChannels,
  sliceLoop,
  toFrames,
  type Stereo,
} from '../dsp/buffer';

export type BitrateKbps = 160 | 192;

export const LOOP_PADDING_SEC = 0.5;
const DEFAULT_BITRATE_KBPS = 160;
/** LAME's delay plus the decoder's. The phone's decoder does not trim it. */
const CODEC_DELAY_FRAME_COUNT = 1105;

export async function encodeMp3(
  audio: Stereo,
  bitrateKbps: BitrateKbps = DEFAULT_BITRATE_KBPS,
): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    channels: 2,
    bitrate: bitrateKbps,
  });
  // The encoder reuses its output buffer, so the first part is copied.
  return Buffer.concat([
    Buffer.from(encoder.encode(audio)),
    encoder.finalize(),
  ]);
}

/** Pads the loop with its own ends. Decoded, frame 0 is at LOOP_PADDING_SEC. */
export function encodeLoop(
  loop: Stereo,
  bitrateKbps?: BitrateKbps,
): Promise<Buffer> {
  const paddingFrameCount = toFrames(LOOP_PADDING_SEC);
  return encodeMp3(
    mapChannels(loop, channel =>
      sliceLoop(
        channel,
        CODEC_DELAY_FRAME_COUNT - paddingFrameCount,
        channel.length + 2 * paddingFrameCount,
      ),
    ),
    bitrateKbps,
  );
}
