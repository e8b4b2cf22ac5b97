import {join} from 'node:path';
import {
  SAMPLE_RATE,
  dbToGain,
  fadeEdges,
  generateMono,
  narrowStereo,
  sliceLoop,
  toFrames,
  type Mono,
} from '../dsp/buffer';
import {normalizeLoudness} from '../dsp/loudness';
import {createRandom} from '../dsp/random';
import {resample} from '../dsp/resample';
import {masterLoop} from '../master';
import {
  MORNING_BELLS_DURATION_SEC,
  PHASE_CHIME_DURATION_SEC,
  renderMorningBells,
  renderPhaseChime,
} from '../tones/bells';
import {BUNDLED_DIRECTORY, writeJson, writeOutputFile} from './files';
import {LOOP_PADDING_SEC, encodeLoop, encodeMp3} from './mp3';
import {WAV_SAMPLE_RATE, encodeWav} from './wav';

const TONES = {
  alarm: {
    id: 'morning-bells',
    title: 'Morning bells',
    fileName: 'morning-bells.mp3',
    durationSec: MORNING_BELLS_DURATION_SEC,
    loopStartSec: LOOP_PADDING_SEC,
  },
  chime: {
    id: 'phase-chime',
    fileName: 'phase-chime.mp3',
    durationSec: PHASE_CHIME_DURATION_SEC,
    loopStartSec: 0,
  },
};
const ANDROID_ALARM_PATH = 'android/app/src/main/res/raw/morning_bells.wav';
const IOS_ALARM_PATH = 'ios/WhiteNoiseFocus/morning-bells.wav';

const ALARM_LUFS = -16;
const ALARM_CEILING_DBTP = -2;
const CHIME_LUFS = -19;
/** iOS replaces an alert sound of 30 s or more with its default sound. */
const IOS_ALARM_SEC = 29;
const IOS_RISE_SEC = 15;
const IOS_START_DB = -36;
const WAV_SPEED = SAMPLE_RATE / WAV_SAMPLE_RATE;

/** Resamples the middle of three periods, so that both ends stay continuous. */
function encodeAndroidAlarm(loop: Mono): Buffer {
  const periods = resample(sliceLoop(loop, 0, 3 * loop.length), WAV_SPEED);
  return encodeWav(
    periods.subarray(periods.length / 3, (2 * periods.length) / 3),
  );
}

/** iOS plays an alert at a fixed volume, so the rise is part of the file. */
function encodeIosAlarm(loop: Mono): Buffer {
  const rising = generateMono(toFrames(IOS_ALARM_SEC), (timeSec, frame) => {
    const remainingFraction = Math.max(0, 1 - timeSec / IOS_RISE_SEC);
    return (
      loop[frame % loop.length] *
      dbToGain(IOS_START_DB * remainingFraction ** 1.5)
    );
  });
  return encodeWav(resample(fadeEdges(rising, 0.05, 0.6), WAV_SPEED));
}

/** Writes the alarm tone in its three formats, and the focus timer's chime. */
export async function saveTones(rootDirectory: string): Promise<void> {
  const bundledDirectory = join(rootDirectory, BUNDLED_DIRECTORY);
  const alarm = masterLoop(
    renderMorningBells(createRandom(TONES.alarm.id)),
    ALARM_LUFS,
    ALARM_CEILING_DBTP,
  );
  const [monoAlarm] = narrowStereo(alarm, 0);
  const chime = normalizeLoudness(renderPhaseChime(), CHIME_LUFS);

  writeOutputFile(
    join(bundledDirectory, TONES.alarm.fileName),
    await encodeLoop(alarm),
  );
  writeOutputFile(
    join(bundledDirectory, TONES.chime.fileName),
    await encodeMp3(chime),
  );
  writeJson(join(bundledDirectory, 'tones.json'), TONES);
  writeOutputFile(
    join(rootDirectory, ANDROID_ALARM_PATH),
    encodeAndroidAlarm(monoAlarm),
  );
  writeOutputFile(
    join(rootDirectory, IOS_ALARM_PATH),
    encodeIosAlarm(monoAlarm),
  );
}
