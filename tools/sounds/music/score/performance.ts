import {wrapIndex} from '../../dsp/buffer';
import type {Random} from '../../dsp/random';
import type {Note, Part} from './notation';
import type {Timeline} from './timeline';

export interface NoteEvent {
  pitch: number;
  startSec: number;
  /** Time until the instrument's release begins. */
  durationSec: number;
  /** From 0 to 1. */
  velocity: number;
}

export interface Style {
  velocity: number;
  /** Relative gain in velocity per octave above the part's mean pitch. */
  contour?: number;
  /** Notes sound until the next multiple of this, as with a sustain pedal. */
  pedalBars?: number;
  /** Delay between the notes of a chord, in their written order. */
  rollSec?: number;
  /** Plays behind the beat, or ahead of it when negative. */
  delaySec?: number;
  /** Standard deviation of the onsets. */
  jitterSec?: number;
  /** The first sixteenth's share of an eighth in 4/4. 0.5 is straight. */
  swing?: number;
}

const EIGHTHS_PER_BAR = 8;
const VELOCITY_DEVIATION = 0.035;
const DOWNBEAT_ACCENT = 1.06;
/** The last note of a chord carries the line, so the others are softer. */
const INNER_VOICE_ACCENT = 0.85;
/** The pedal lifts just after the next harmony starts, which leaves no gap. */
const PEDAL_OVERLAP_SEC = 0.06;

function applySwing(bar: number, swing: number): number {
  const eighth = bar * EIGHTHS_PER_BAR;
  const distance = Math.abs(eighth - Math.round(eighth));
  return (eighth + distance * (2 * swing - 1)) / EIGHTHS_PER_BAR;
}

/** Repeats a short part, such as a ground bass, to fill `barCount` bars. */
function repeatNotes(part: Part, barCount: number): Note[] {
  if (barCount % part.barCount !== 0) {
    throw new Error(
      `Part has ${part.barCount} bars, expected a divisor of ${barCount}`,
    );
  }
  return Array.from({length: barCount / part.barCount}, (_, index) =>
    part.notes.map(note => ({
      ...note,
      startBar: note.startBar + index * part.barCount,
      endBar: note.endBar + index * part.barCount,
    })),
  ).flat();
}

/** A string that is struck again stops its previous note. */
function stopAtRestrike(
  event: NoteEvent,
  events: NoteEvent[],
  loopSec: number,
): NoteEvent {
  const intervalsSec = events
    .filter(other => other !== event && other.pitch === event.pitch)
    .map(other => wrapIndex(other.startSec - event.startSec, loopSec));
  return {...event, durationSec: Math.min(event.durationSec, ...intervalsSec)};
}

/** Turns written notes into timed events with a player's irregularities. */
export function performPart(
  part: Part,
  timeline: Timeline,
  random: Random,
  style: Style,
): NoteEvent[] {
  const {pedalBars, rollSec = 0, delaySec = 0} = style;
  const {jitterSec = 0.007, swing = 0.5, contour = 0} = style;
  const notes = repeatNotes(part, timeline.barCount);
  const meanPitch =
    notes.reduce((sum, note) => sum + note.pitch, 0) / notes.length;
  const getTimeSec = (bar: number) =>
    timeline.getTimeSec(applySwing(bar, swing)) + delaySec;

  const events = notes.map(note => {
    const chord = notes.filter(({startBar}) => startBar === note.startBar);
    const offsetSec =
      chord.indexOf(note) * rollSec + random.gaussian(0, jitterSec);
    const endSec = pedalBars
      ? getTimeSec(Math.ceil(note.endBar / pedalBars) * pedalBars) +
        PEDAL_OVERLAP_SEC
      : getTimeSec(note.endBar);
    const velocity =
      style.velocity *
      note.accent *
      (1 + (contour * (note.pitch - meanPitch)) / 12) *
      timeline.getDynamics(note.startBar) *
      (Number.isInteger(note.startBar) ? DOWNBEAT_ACCENT : 1) *
      (note === chord.at(-1) ? 1 : INNER_VOICE_ACCENT) *
      random.gaussian(1, VELOCITY_DEVIATION);
    return {
      pitch: note.pitch,
      startSec: getTimeSec(note.startBar) + offsetSec,
      durationSec: endSec - getTimeSec(note.startBar),
      velocity: Math.min(1, velocity),
    };
  });
  return events.map(event =>
    stopAtRestrike(event, events, timeline.durationSec),
  );
}
