import {addToLoop, createStereo, toFrames, type Stereo} from '../../dsp/buffer';
import type {Random} from '../../dsp/random';
import type {Part} from './notation';
import {performPart, type NoteEvent, type Style} from './performance';
import type {Timeline} from './timeline';

/** Renders one note from its onset to the end of its release. */
export type Instrument = (event: NoteEvent) => Stereo;

export type PartRenderer = (
  part: Part,
  instrument: Instrument,
  style: Style & {pan?: number},
) => Stereo;

/** Each part becomes a loop in which the last notes' tails wrap to the start. */
export function createPartRenderer(
  timeline: Timeline,
  random: Random,
): PartRenderer {
  return (part, instrument, {pan, ...style}) => {
    const loop = createStereo(toFrames(timeline.durationSec));
    for (const event of performPart(part, timeline, random, style)) {
      addToLoop(loop, instrument(event), {startSec: event.startSec, pan});
    }
    return loop;
  };
}
