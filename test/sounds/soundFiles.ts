import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {MPEGDecoder} from 'mpg123-decoder';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const BUNDLED_DIRECTORY = join(ROOT_DIRECTORY, 'src/assets/sounds');
export const HOSTED_DIRECTORY = join(ROOT_DIRECTORY, 'hosted-sounds');
export const ANDROID_ALARM_PATH = join(
  ROOT_DIRECTORY,
  'android/app/src/main/res/raw/morning_bells.wav',
);
export const IOS_ALARM_PATH = join(
  ROOT_DIRECTORY,
  'ios/WhiteNoiseFocus/morning-bells.wav',
);

interface SoundFile {
  fileName: string;
  /** Absent for the tones, which are always bundled. */
  bundled?: boolean;
  durationSec: number;
  loopStartSec: number;
}

export interface Audio {
  channels: Float32Array[];
  sampleRate: number;
}

export function readSoundFile({fileName, bundled = true}: SoundFile): Buffer {
  return readFileSync(
    join(bundled ? BUNDLED_DIRECTORY : HOSTED_DIRECTORY, fileName),
  );
}

/** Decodes the whole file and, like the phone, keeps the encoder's delay. */
export async function decodeSoundFile(sound: SoundFile): Promise<Audio> {
  const decoder = new MPEGDecoder({enableGapless: false});
  await decoder.ready;
  const {channelData, sampleRate} = decoder.decode(readSoundFile(sound));
  decoder.free();
  return {channels: channelData, sampleRate};
}

export function sliceAudio(
  {channels, sampleRate}: Audio,
  startSec: number,
  durationSec: number,
): Audio {
  const start = Math.round(startSec * sampleRate);
  const end = start + Math.round(durationSec * sampleRate);
  return {
    channels: channels.map(channel => channel.subarray(start, end)),
    sampleRate,
  };
}

/** The region that the app plays and repeats. */
export async function decodeLoop(sound: SoundFile): Promise<Audio> {
  return sliceAudio(
    await decodeSoundFile(sound),
    sound.loopStartSec,
    sound.durationSec,
  );
}

/** Reads a 16-bit PCM file with the canonical 44-byte header. */
export function readWavFile(filePath: string) {
  const file = readFileSync(filePath);
  const samples = Float32Array.from(
    {length: file.readUInt32LE(40) / 2},
    (_, index) => file.readInt16LE(44 + 2 * index) / 32768,
  );
  const audio: Audio = {channels: [samples], sampleRate: file.readUInt32LE(24)};
  const format = {
    encoding: file.readUInt16LE(20),
    channelCount: file.readUInt16LE(22),
    bitsPerSample: file.readUInt16LE(34),
  };
  return {audio, format};
}
