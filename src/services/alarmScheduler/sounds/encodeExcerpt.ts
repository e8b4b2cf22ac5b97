import {CATALOG_ALARM_GAIN} from '../../../domain/alarms/alarmLoudness';
import type {SoundSource} from '../../../domain/playback/soundSource';
import type {DecodedAudio} from '../../audioEngine/webAudio';

export interface ExcerptShape {
  getDurationSec(source: SoundSource): number;
  getGain(timeSec: number): number;
}

// iOS replaces an alert sound of 30 s or more with its default sound.
const ALERT_SEC = 29;
const ALERT_RISE_SEC = 15;
const ALERT_RELEASE_SEC = 0.5;

/** iOS plays an alert at a fixed volume, so the rise is part of the file. */
export const RISING_EXCERPT: ExcerptShape = {
  getDurationSec: () => ALERT_SEC,
  getGain: timeSec =>
    Math.min(
      1,
      timeSec / ALERT_RISE_SEC,
      (ALERT_SEC - timeSec) / ALERT_RELEASE_SEC,
    ),
};

/** Exactly one period, which Android's alarm service loops and fades in. */
export const LOOPING_EXCERPT: ExcerptShape = {
  getDurationSec: source => source.durationSec,
  getGain: () => 1,
};

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE = 32767;
// Small enough that encoding one chunk does not delay a frame.
const CHUNK_FRAME_COUNT = 12000;

function encodeHeader(frameCount: number, sampleRate: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const setText = (offset: number, text: string) =>
    header.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );
  const dataBytes = frameCount * BYTES_PER_SAMPLE;
  setText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Linear PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  setText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Yields a 16-bit mono WAV file at alarm loudness, one chunk at a time. */
export function* encodeExcerpt(
  audio: DecodedAudio,
  source: SoundSource,
  shape: ExcerptShape,
): Generator<Uint8Array> {
  const {sampleRate} = audio;
  const left = audio.getChannelData(0);
  const right = audio.getChannelData(audio.numberOfChannels - 1);
  const loopStart = Math.round(source.loopStartSec * sampleRate);
  const loopLength = Math.round(source.durationSec * sampleRate);
  const frameCount = Math.round(shape.getDurationSec(source) * sampleRate);
  // The sum of two uncorrelated channels has twice the power of one.
  const mixGain = CATALOG_ALARM_GAIN * Math.SQRT1_2;

  yield encodeHeader(frameCount, sampleRate);
  for (let start = 0; start < frameCount; start += CHUNK_FRAME_COUNT) {
    const samples = new Int16Array(
      Math.min(CHUNK_FRAME_COUNT, frameCount - start),
    );
    for (let index = 0; index < samples.length; index++) {
      const frame = loopStart + ((start + index) % loopLength);
      const sum = (left[frame] ?? 0) + (right[frame] ?? 0);
      // tanh rounds off the peaks that the raised gain would clip.
      samples[index] =
        MAX_SAMPLE *
        Math.tanh(sum * mixGain) *
        shape.getGain((start + index) / sampleRate);
    }
    yield new Uint8Array(samples.buffer);
  }
}
