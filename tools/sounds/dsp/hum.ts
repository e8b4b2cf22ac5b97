import {createStereo, dbToGain, type Stereo, SAMPLE_RATE} from './buffer';
import {getDurationSec, type LoopContext} from './context';
import {addTurbulence} from './envelope';
import type {SpectrumPoint} from './spectrum';

/** The steady tones of a machine, each rounded to whole cycles per loop. */
export function createHum(
  context: LoopContext,
  tones: SpectrumPoint[],
  variationDb: number,
): Stereo {
  const durationSec = getDurationSec(context);
  const output = createStereo(context.frameCount);
  for (const [frequencyHz, levelDb] of tones) {
    const omega =
      (2 * Math.PI * Math.round(frequencyHz * durationSec)) /
      durationSec /
      SAMPLE_RATE;
    const gain = dbToGain(levelDb);
    const sourcePhase = context.random.uniform(0, 2 * Math.PI);
    for (const channel of output) {
      const phase = sourcePhase + context.random.uniform(-0.7, 0.7);
      for (let frame = 0; frame < channel.length; frame++) {
        channel[frame] += gain * Math.sin(omega * frame + phase);
      }
    }
  }
  return addTurbulence(context, output, 2, variationDb);
}
