import type {Stereo} from '../../dsp/buffer';
import {filterLoop, highPass, peakingEq} from '../../dsp/filter';
import type {Random} from '../../dsp/random';
import {addReverb, type ReverbOptions} from '../../dsp/reverb';
import {compressLoop} from './compressor';

const RUMBLE_HZ = 45;
/** Sustained chords and their reverberation accumulate in the low midrange. */
const LOW_MID_CUT = peakingEq(220, -1.5, 0.8);
/** Leaves headroom for the other layers of a mix. */
const COMPRESSION_RATIO = 2;

/** The equalization, compression and reverberation of the acoustic pieces. */
export function addRoom(
  loop: Stereo,
  random: Random,
  reverb: ReverbOptions,
): Stereo {
  const equalized = filterLoop(loop, highPass(RUMBLE_HZ), LOW_MID_CUT);
  return compressLoop(
    addReverb(equalized, random, {preDelaySec: 0.025, ...reverb}),
    COMPRESSION_RATIO,
  );
}
