import {readFileSync} from 'node:fs';
import {FLACDecoder} from '@wasm-audio-decoders/flac';
import {OggVorbisDecoder} from '@wasm-audio-decoders/ogg-vorbis';
import {MPEGDecoder} from 'mpg123-decoder';
import {SAMPLE_RATE, type Mono} from './dsp/buffer';
import {resample} from './dsp/resample';

interface DecodedAudio {
  channelData: Mono[];
  sampleRate: number;
}

/** Decodes to float channels at SAMPLE_RATE, without clipping. */
async function decodeChannels(
  decoder: {ready: Promise<void>; free(): void},
  decode: () => DecodedAudio | Promise<DecodedAudio>,
): Promise<Mono[]> {
  await decoder.ready;
  const {channelData, sampleRate} = await decode();
  decoder.free();
  return channelData.map(channel =>
    resample(channel, sampleRate / SAMPLE_RATE),
  );
}

export function decodeOggVorbis(filePath: string): Promise<Mono[]> {
  const decoder = new OggVorbisDecoder();
  return decodeChannels(decoder, () =>
    decoder.decodeFile(readFileSync(filePath)),
  );
}

export function decodeFlac(filePath: string): Promise<Mono[]> {
  const decoder = new FLACDecoder();
  return decodeChannels(decoder, () =>
    decoder.decodeFile(readFileSync(filePath)),
  );
}

export function decodeMp3(filePath: string): Promise<Mono[]> {
  const decoder = new MPEGDecoder();
  return decodeChannels(decoder, () => decoder.decode(readFileSync(filePath)));
}
