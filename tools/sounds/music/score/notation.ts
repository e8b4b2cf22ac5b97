import {parsePitch} from './pitch';

/** Positions are in bars from the start: 1.5 is the middle of the second bar. */
export interface Note {
  pitch: number;
  startBar: number;
  endBar: number;
  /** Multiplies the part's velocity. */
  accent: number;
}

export interface Part {
  notes: Note[];
  barCount: number;
}

/** Names for pitches or chords, such as `{Am: 'A3+C4+E4', kick: 'C2'}`. */
export type Aliases = Record<string, string>;

const ACCENTS: Record<string, number> = {'!': 1.15, '?': 0.7};

export function splitBars(text: string): string[] {
  return text
    .split(/[|\n]/)
    .map(bar => bar.trim())
    .filter(bar => bar !== '');
}

function splitTokens(bar: string, barIndex: number) {
  const steps = bar.split(/\s+/);
  return steps.flatMap((step, stepIndex) => {
    const tokens = step.split(',');
    const getPosition = (tokenIndex: number) =>
      barIndex + (stepIndex + tokenIndex / tokens.length) / steps.length;
    return tokens.map((token, index) => ({
      token,
      startBar: getPosition(index),
      endBar: getPosition(index + 1),
    }));
  });
}

/**
 * Parses one part of a score. `|` or a line break ends a bar. Spaces divide a
 * bar into equal steps, and commas divide a step. A step is a pitch (`F#4`), a
 * chord (`D4+F#4`), an alias, a tie (`-`) or a rest (`.`). The suffix `!`
 * accents a step and `?` softens it.
 */
export function parsePart(text: string, aliases: Aliases = {}): Part {
  const bars = splitBars(text);
  const notes: Note[] = [];
  let heldNotes: Note[] = [];
  for (const {token, startBar, endBar} of bars.flatMap(splitTokens)) {
    if (token === '-') {
      heldNotes.forEach(note => Object.assign(note, {endBar}));
    } else if (token === '.') {
      heldNotes = [];
    } else {
      const name = token.replace(/[!?]$/, '');
      const accent = ACCENTS[token.slice(name.length)] ?? 1;
      heldNotes = (aliases[name] ?? name)
        .split('+')
        .map(pitch => ({pitch: parsePitch(pitch), startBar, endBar, accent}));
      notes.push(...heldNotes);
    }
  }
  return {notes, barCount: bars.length};
}
