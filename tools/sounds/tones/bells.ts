import {
  addToLoop,
  createStereo,
  dbToGain,
  toFrames,
  type Mono,
  type Stereo,
} from '../dsp/buffer';
import {
  listBellModes,
  midiToHz,
  renderModes,
  type Overtone,
} from '../dsp/modal';
import type {Random} from '../dsp/random';
import {addReverb} from '../dsp/reverb';

/** Nearly harmonic, like a handbell, so that a melody stays in tune. */
const HANDBELL_OVERTONES: Overtone[] = [
  [1, 1],
  [2, 0.2],
  [3.01, 0.3],
  [4.16, 0.07],
  [5.43, 0.05],
  [6.8, 0.015],
];

const BEAT_SEC = 5 / 6;
const BEATS_PER_BAR = 3;
type Note = [beat: number, midiNote: number];

/** Eight bars in G major: G, C, Em, D, G, C, D, D. High, for a phone speaker. */
const BARS: {chord: number[]; melody: Note[]}[] = [
  {
    chord: [67, 74, 71],
    melody: [
      [0, 79],
      [1, 83],
      [2, 86],
    ],
  },
  {
    chord: [60, 67, 76],
    melody: [
      [0, 88],
      [1.5, 86],
      [2, 84],
    ],
  },
  {
    chord: [64, 71, 67],
    melody: [
      [0, 83],
      [1, 79],
      [2, 83],
    ],
  },
  {
    chord: [62, 69, 78],
    melody: [
      [0, 81],
      [2.5, 74],
    ],
  },
  {
    chord: [67, 74, 71],
    melody: [
      [0, 79],
      [1, 83],
      [1.5, 86],
      [2, 91],
    ],
  },
  {
    chord: [60, 67, 76],
    melody: [
      [0, 88],
      [1, 91],
      [2, 88],
    ],
  },
  {
    chord: [62, 71, 67],
    melody: [
      [0, 86],
      [1, 83],
      [1.5, 81],
      [2, 79],
    ],
  },
  {
    chord: [62, 69, 66],
    melody: [
      [0, 81],
      [1.5, 78],
      [2, 74],
    ],
  },
];

export const MORNING_BELLS_DURATION_SEC =
  BARS.length * BEATS_PER_BAR * BEAT_SEC;
export const PHASE_CHIME_DURATION_SEC = 2.8;

function renderBell(midiNote: number, decaySec: number): Mono {
  return renderModes(
    listBellModes(midiToHz(midiNote), HANDBELL_OVERTONES, decaySec, 1.1),
    0.003,
  );
}

export function renderMorningBells(random: Random): Stereo {
  const loop = createStereo(toFrames(MORNING_BELLS_DURATION_SEC));
  BARS.forEach(({chord, melody}, barIndex) => {
    const addNote = ([beat, midiNote]: Note, levelDb: number) =>
      addToLoop(loop, renderBell(midiNote, 3.4), {
        startSec:
          (barIndex * BEATS_PER_BAR + beat) * BEAT_SEC +
          random.uniform(0, 0.012),
        gain: dbToGain(levelDb + random.uniform(-1, 1)),
        pan: (midiNote - 78) / 40,
      });
    melody.forEach(note => addNote(note, note[0] === 0 ? 0 : -2));
    chord.forEach((midiNote, index) =>
      addNote([[0, 0.5, 1.5][index], midiNote], -10),
    );
  });
  return addReverb(loop, random, {decaySec: 2, wetDb: -10});
}

/** Two soft bells a fifth apart, ending in silence. */
export function renderPhaseChime(): Stereo {
  const chime = createStereo(toFrames(PHASE_CHIME_DURATION_SEC));
  addToLoop(chime, renderBell(76, 2.6), {pan: -0.15});
  addToLoop(chime, renderBell(83, 2.6), {startSec: 0.16, gain: 0.7, pan: 0.15});
  return chime;
}
