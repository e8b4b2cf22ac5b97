import type {Stereo} from '../../dsp/buffer';
import type {LoopContext} from '../../dsp/context';
import {bandPass, filterLoop, highPass, lowPass} from '../../dsp/filter';
import {renderBurst} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import {createShapedNoise} from '../../dsp/noise';
import {addReverb} from '../../dsp/reverb';
import {listPoissonTimes, scatterGrains} from '../../dsp/scatter';
import {fromOctaveBands} from '../../dsp/spectrum';
import {compressLoop} from './compressor';
import {addWowAndFlutter, saturateLoop} from './tape';

type LoFiStems = Record<
  'chords' | 'melody' | 'bass' | 'kick' | 'snare' | 'hiHat',
  Stereo
>;

interface LoFiOptions {
  wowCents: number;
  /** The loudness of the drums relative to the chords and melody. */
  drumsLu: number;
  lowPassHz: number;
}

const CRACKLES_PER_SEC = 11;
/** Lowers the chords and melody slightly under each kick. */
const DUCKING_RATIO = 1.25;

/** A record's surface noise: a soft hiss, and clicks of which most are faint. */
function renderVinylNoise(context: LoopContext): Stereo {
  const {random} = context;
  const hiss = createShapedNoise(
    context,
    fromOctaveBands([-12, -6, -4, -3, -2, 0, 0, 0, -4, -14]),
  );
  const crackle = scatterGrains(context, {
    timesSec: listPoissonTimes(context, CRACKLES_PER_SEC),
    createGrain: () =>
      renderBurst(random, 0.0015, bandPass(random.logUniform(1200, 4000), 0.7)),
    levelRangeDb: 16,
  });
  return mixLayers([hiss, 0], [crackle, -5]);
}

/** Balances a band and gives it the sound of a worn tape and record. */
export function mixLoFi(
  context: LoopContext,
  stems: LoFiStems,
  {wowCents, drumsLu, lowPassHz}: LoFiOptions,
): Stereo {
  const {random} = context;
  const keys = mixLayers(
    [addReverb(stems.chords, random, {decaySec: 1.8, wetDb: -10}), 0],
    [addReverb(stems.melody, random, {decaySec: 2.6, wetDb: -6}), -0.5],
  );
  const tape = addWowAndFlutter(filterLoop(keys, highPass(110)), wowCents);
  const drums = mixLayers(
    [stems.kick, 0],
    [addReverb(stems.snare, random, {decaySec: 0.9, wetDb: -11}), -1],
    [addReverb(stems.hiHat, random, {decaySec: 0.4, wetDb: -14}), -9],
  );
  const band = mixLayers(
    [compressLoop(compressLoop(tape, 2.5), DUCKING_RATIO, stems.kick), 0],
    [compressLoop(filterLoop(stems.bass, lowPass(700)), 3), -5],
    [saturateLoop(drums, 7), drumsLu],
    [renderVinylNoise(context), -26],
  );
  return filterLoop(saturateLoop(band, 7), highPass(35), lowPass(lowPassHz));
}
