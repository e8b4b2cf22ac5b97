import {createHash} from 'node:crypto';
import catalog from '../../src/assets/sounds/catalog.json';
import {
  getDurationSec,
  measureLoudnessLufs,
  measureSeam,
  measureSlopeDbPerOctave,
  measureTruePeakDb,
} from './measurements';
import {
  decodeLoop,
  decodeSoundFile,
  sliceAudio,
  type Audio,
} from './soundFiles';

type Sound = (typeof catalog)[number];

const DURATION_RANGES_SEC: Record<string, [number, number]> = {
  noise: [20, 40],
  nature: [45, 80],
  ambience: [45, 80],
  music: [60, 135],
};
const MIX_COUNT = 200;
const MIX_LAYER_COUNT = 5;
const MIX_SAMPLE_COUNT = 200_000;
const MEASUREMENT_TIMEOUT_MS = 600_000;

/** Evenly spaced samples of both channels: the loop's amplitudes in little memory. */
function thinSamples({channels}: Audio): Float32Array {
  const stride = channels[0]!.length / MIX_SAMPLE_COUNT;
  const {floor} = Math;
  return new Float32Array(MIX_SAMPLE_COUNT).map(
    (_, index) => channels[index % 2]![floor(index * stride)]!,
  );
}

async function measureSound(sound: Sound) {
  const file = await decodeSoundFile(sound);
  const loop = sliceAudio(file, sound.loopStartSec, sound.durationSec);
  return {
    format: {sampleRate: file.sampleRate, channelCount: file.channels.length},
    fileDurationSec: getDurationSec(file),
    loudnessLufs: measureLoudnessLufs(loop),
    truePeakDb: measureTruePeakDb(loop),
    seam: measureSeam(loop),
    samples: thinSamples(loop),
  };
}

const measurementsById = new Map<
  string,
  Awaited<ReturnType<typeof measureSound>>
>();
const getMeasurements = (sound: Sound) => measurementsById.get(sound.id)!;

beforeAll(async () => {
  for (const sound of catalog) {
    measurementsById.set(sound.id, await measureSound(sound));
  }
}, MEASUREMENT_TIMEOUT_MS);

describe.each(catalog)('$id', sound => {
  test('is 48 kHz stereo', () => {
    expect(getMeasurements(sound).format).toEqual({
      sampleRate: 48000,
      channelCount: 2,
    });
  });

  test('lasts as long as its loop plus the padding at both ends', () => {
    const codecPaddingSec =
      getMeasurements(sound).fileDurationSec -
      sound.durationSec -
      2 * sound.loopStartSec;
    expect(codecPaddingSec).toBeGreaterThanOrEqual(0);
    expect(codecPaddingSec).toBeLessThan(0.06);
  });

  test('has a loop length within the range of its category', () => {
    const [minSec, maxSec] = DURATION_RANGES_SEC[sound.category]!;
    expect(sound.durationSec).toBeGreaterThanOrEqual(minSec);
    expect(sound.durationSec).toBeLessThanOrEqual(maxSec);
  });

  test('has no click or silence at the seam', () => {
    expect(getMeasurements(sound).seam).toMatchObject({
      hasClick: false,
      hasSilence: false,
    });
  });

  test('keeps its level across the seam within 3 dB', () => {
    const {stepDb, dipDb} = getMeasurements(sound).seam;
    expect(stepDb).toBeLessThanOrEqual(3);
    expect(dipDb).toBeLessThanOrEqual(3);
  });

  test('is within 2 LU of -23 LUFS', () => {
    expect(
      Math.abs(getMeasurements(sound).loudnessLufs + 23),
    ).toBeLessThanOrEqual(2);
  });

  test('peaks at or below -3 dBTP', () => {
    expect(getMeasurements(sound).truePeakDb).toBeLessThanOrEqual(-3);
  });
});

test.each([
  ['white-noise', 0],
  ['pink-noise', -3.01],
  ['brown-noise', -6.02],
])('%s has a slope of %d dB per octave', async (id, expectedSlope) => {
  const loop = await decodeLoop(catalog.find(sound => sound.id === id)!);
  expect(
    Math.abs(measureSlopeDbPerOctave(loop) - expectedSlope),
  ).toBeLessThanOrEqual(0.15);
});

/** Sorting by a hash is a shuffle that `seed` reproduces. */
function pickMix(seed: number): Sound[] {
  const getSortKey = (sound: Sound) =>
    createHash('sha256').update(`${seed} ${sound.id}`).digest().readUInt32LE();
  return [...catalog]
    .sort((a, b) => getSortKey(a) - getSortKey(b))
    .slice(0, MIX_LAYER_COUNT);
}

function countClippedSamples(mix: Sound[]): number {
  const sum = new Float32Array(MIX_SAMPLE_COUNT);
  for (const sound of mix) {
    getMeasurements(sound).samples.forEach((sample, index) => {
      sum[index]! += sample;
    });
  }
  return sum.filter(sample => sample > 1 || sample < -1).length;
}

test('random five-layer mixes at full volume clip fewer than 1 sample in 100,000', () => {
  const clippedCounts = Array.from({length: MIX_COUNT}, (_, seed) =>
    countClippedSamples(pickMix(seed)),
  );
  const clippedCount = clippedCounts.reduce((sum, count) => sum + count);
  expect(clippedCount / (MIX_COUNT * MIX_SAMPLE_COUNT)).toBeLessThan(
    1 / 100_000,
  );
});
