import {decodeFlac} from '../../decode';
import {fadeEdges, scaleMono, toFrames} from '../../dsp/buffer';
import {filterMono, highPass, lowPass} from '../../dsp/filter';
import {resample} from '../../dsp/resample';
import {CC0, type Credit} from '../../recipe';
import {parsePart, type Part} from '../score/notation';
import type {Instrument} from '../score/renderPart';
import {getPackagePath} from './packagePath';

export const DRUMS_CREDIT: Credit = {
  work: 'Acoustic drum kit samples',
  author: 'menegass',
  ...CC0,
  sourceUrl: 'https://freesound.org/people/menegass/sounds/100052/',
};

interface DrumOptions {
  sample:
    | 'drum_bass_soft'
    | 'drum_snare_soft'
    | 'drum_cymbal_closed'
    | 'drum_cymbal_pedal';
  /** Playback speed, which tunes the drum. */
  speed: number;
  /** The sample fades out over this time, like a damped drum. */
  decaySec: number;
  highPassHz: number;
  /** The cutoff at velocity 1. Softer strokes are darker. */
  lowPassHz: number;
}

/** Parses a rhythm in which `x` is a stroke. A drum ignores the pitch. */
export function parseRhythm(text: string): Part {
  return parsePart(text, {x: 'C4'});
}

export async function loadDrum(options: DrumOptions): Promise<Instrument> {
  const {sample, speed, decaySec, highPassHz, lowPassHz} = options;
  const [recording] = await decodeFlac(
    getPackagePath('supersonic-scsynth-samples', `samples/${sample}.flac`),
  );
  const tuned = resample(recording, speed).subarray(0, toFrames(decaySec));
  const damped = fadeEdges(tuned, 0.001, decaySec * 0.8);
  return ({velocity}) => {
    const stroke = filterMono(
      scaleMono(damped, velocity ** 3),
      highPass(highPassHz),
      lowPass(lowPassHz * Math.sqrt(velocity)),
    );
    return [stroke, stroke];
  };
}
