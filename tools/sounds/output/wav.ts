import {SAMPLE_RATE, type Mono} from '../dsp/buffer';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
export const WAV_SAMPLE_RATE = SAMPLE_RATE / 2;

/** A mono 16-bit PCM file. `samples` must already be at WAV_SAMPLE_RATE. */
export function encodeWav(samples: Mono): Buffer {
  const dataBytes = samples.length * SAMPLE_BYTES;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk.
  file.writeUInt16LE(1, 20); // PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(WAV_SAMPLE_RATE, 24);
  file.writeUInt32LE(WAV_SAMPLE_RATE * SAMPLE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_BYTES, 32);
  file.writeUInt16LE(8 * SAMPLE_BYTES, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, frame) =>
    file.writeInt16LE(
      Math.round(sample * 32767),
      HEADER_BYTES + frame * SAMPLE_BYTES,
    ),
  );
  return file;
}
