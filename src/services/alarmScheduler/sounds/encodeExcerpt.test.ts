import type {SoundSource} from '../../../domain/playback/soundSource';
import {
  encodeExcerpt,
  LOOPING_EXCERPT,
  RISING_EXCERPT,
  type ExcerptShape,
} from './encodeExcerpt';

const SAMPLE_RATE = 8000;
const SOURCE: SoundSource = {
  soundId: 'rain',
  localPath: null,
  loopStartSec: 0.5,
  durationSec: 4,
};

/** Encodes a loop of constant `level` between two paddings of the opposite sign. */
function encodeLevel(level: number, shape: ExcerptShape) {
  const channel = new Float32Array(5 * SAMPLE_RATE)
    .fill(-level)
    .fill(level, 0.5 * SAMPLE_RATE, 4.5 * SAMPLE_RATE);
  const audio = {
    sampleRate: SAMPLE_RATE,
    duration: 5,
    numberOfChannels: 2,
    getChannelData: () => channel,
  };
  const file = Buffer.concat([...encodeExcerpt(audio, SOURCE, shape)]);
  const samples = Array.from(
    {length: (file.length - 44) / 2},
    (_, index) => file.readInt16LE(44 + 2 * index) / 32767,
  );
  return {file, samples};
}

test('the header describes 16-bit mono PCM of the file’s length', () => {
  const {file} = encodeLevel(0.1, LOOPING_EXCERPT);
  expect({
    tags: [0, 8, 12, 36].map(start => file.toString('ascii', start, start + 4)),
    riffBytes: file.readUInt32LE(4),
    format: [20, 22, 32, 34].map(offset => file.readUInt16LE(offset)),
    sampleRate: file.readUInt32LE(24),
    dataBytes: file.readUInt32LE(40),
  }).toEqual({
    tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
    riffBytes: file.length - 8,
    format: [1, 1, 2, 16],
    sampleRate: SAMPLE_RATE,
    dataBytes: file.length - 44,
  });
});

test('Android’s excerpt is exactly the loop, without padding or a rise', () => {
  const {samples} = encodeLevel(0.1, LOOPING_EXCERPT);
  expect(samples).toHaveLength(4 * SAMPLE_RATE);
  expect(new Set(samples).size).toBe(1);
});

test('iOS’s excerpt is shorter than 30 s', () => {
  expect(encodeLevel(0.1, RISING_EXCERPT).samples).toHaveLength(
    29 * SAMPLE_RATE,
  );
});

test('iOS’s excerpt rises from silence over 15 s', () => {
  const {samples} = encodeLevel(0.1, RISING_EXCERPT);
  const fullLevel = samples[20 * SAMPLE_RATE]!;
  const levels = [0, 7.5, 15].map(timeSec =>
    (samples[timeSec * SAMPLE_RATE]! / fullLevel).toFixed(2),
  );
  expect(levels).toEqual(['0.00', '0.50', '1.00']);
});

test('a quiet sound is raised by at least 6 dB', () => {
  expect(encodeLevel(0.05, LOOPING_EXCERPT).samples[0]).toBeGreaterThan(0.1);
});

test('a full-scale peak does not wrap around', () => {
  expect(encodeLevel(1, LOOPING_EXCERPT).samples[0]).toBeGreaterThan(0.99);
});
