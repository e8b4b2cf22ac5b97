import tones from '../../src/assets/sounds/tones.json';
import {
  getDurationSec,
  getLevelDb,
  measureLoudnessLufs,
  measureSeam,
  measureTruePeakDb,
} from './measurements';
import {
  ANDROID_ALARM_PATH,
  IOS_ALARM_PATH,
  decodeLoop,
  readWavFile,
  type Audio,
} from './soundFiles';

const CLEAN_SEAM = {hasClick: false, hasSilence: false};
const MONO_16_BIT_PCM = {encoding: 1, channelCount: 1, bitsPerSample: 16};

describe('Morning bells', () => {
  let loop: Audio;

  beforeAll(async () => {
    loop = await decodeLoop(tones.alarm);
  });

  test('is within 1 LU of -16 LUFS', () => {
    expect(Math.abs(measureLoudnessLufs(loop) + 16)).toBeLessThanOrEqual(1);
  });

  test('peaks at or below -1 dBTP', () => {
    expect(measureTruePeakDb(loop)).toBeLessThanOrEqual(-1);
  });

  test('loops without a click or silence', () => {
    expect(measureSeam(loop)).toMatchObject(CLEAN_SEAM);
  });
});

describe('the Android alarm file', () => {
  const {audio, format} = readWavFile(ANDROID_ALARM_PATH);

  test('is mono 16-bit PCM', () => {
    expect(format).toEqual(MONO_16_BIT_PCM);
  });

  test('is exactly one loop long', () => {
    expect(getDurationSec(audio)).toBe(tones.alarm.durationSec);
  });

  test('loops without a click or silence', () => {
    expect(measureSeam(audio)).toMatchObject(CLEAN_SEAM);
  });
});

describe('the iOS alarm file', () => {
  const {audio, format} = readWavFile(IOS_ALARM_PATH);

  test('is mono 16-bit PCM', () => {
    expect(format).toEqual(MONO_16_BIT_PCM);
  });

  test('is shorter than the 30 s that iOS allows', () => {
    expect(getDurationSec(audio)).toBe(29);
  });

  test('starts near silence', () => {
    expect(getLevelDb(audio, 0, 1)).toBeLessThan(-45);
  });

  test('is at full level after 15 s', () => {
    expect(getLevelDb(audio, 15, 5)).toBeGreaterThan(-21);
  });
});

test('the phase chime ends in silence', async () => {
  const chime = await decodeLoop(tones.chime);
  expect(getLevelDb(chime, tones.chime.durationSec - 0.1, 0.1)).toBeLessThan(
    -60,
  );
});
