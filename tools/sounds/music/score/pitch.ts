const SEMITONES_ABOVE_C = {C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11};
const ACCIDENTAL_SEMITONES = {'': 0, '#': 1, b: -1};

/** Converts scientific pitch notation to a MIDI note number: C4 is 60. */
export function parsePitch(name: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(name);
  if (!match) {
    throw new Error(`Pitch is "${name}", expected a name such as C4 or F#3`);
  }
  const letter = match[1] as keyof typeof SEMITONES_ABOVE_C;
  const accidental = match[2] as keyof typeof ACCIDENTAL_SEMITONES;
  return (
    12 * (Number(match[3]) + 1) +
    SEMITONES_ABOVE_C[letter] +
    ACCIDENTAL_SEMITONES[accidental]
  );
}

export function getFrequencyRatio(semitones: number): number {
  return 2 ** (semitones / 12);
}
