import {filterLoop, lowShelf} from '../../dsp/filter';
import type {Recipe} from '../../recipe';
import {mixLoFi} from '../effects/loFiMix';
import {addTremolo, saturateLoop} from '../effects/tape';
import {DRUMS_CREDIT, loadDrum, parseRhythm} from '../instruments/drums';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {SOUND_FONT_CREDIT, loadSoundFontPreset} from '../instruments/soundFont';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// G major, a slow 4/4 shuffle: a theme over descending chords, its variation,
// and a bridge around the circle of fifths.
const ROOTLESS_VOICINGS = {
  Cmaj9: 'E3+B3+D4+G4',
  Bm7: 'D3+A3+D4+F#4',
  Am9: 'C3+G3+B3+E4',
  Gmaj9: 'F#3+A3+B3+D4',
  B7b13: 'D#3+A3+B3+G4',
  Em9: 'G3+B3+D4+F#4',
  Dm9: 'F3+A3+C4+E4',
  G13: 'F3+A3+B3+E4',
  D13: 'C3+F#3+B3+E4',
  Cm6: 'Eb3+A3+C4+G4',
};

const VERSE_CHORDS = `
  Cmaj9 - - Cmaj9? - - B3? D4?    | Bm7 - - Bm7? - - A3? D4?
  Am9 - - Am9? - - G3? B3?        | Gmaj9 - - Gmaj9? - - A3? D4?
  Cmaj9 - - Cmaj9? - - B3? D4?    | B7b13 - - B7b13? - - A3? D#4?
  Em9 - - Em9? - - B3? D4?        | Dm9 - - - G13 - - -
`;
const BRIDGE_CHORDS = `
  Am9 - - - - Am9? - -            | D13 - - - - D13? - -
  Bm7 - - - - Bm7? - -            | Em9 - - - - Em9? - -
  Am9 - - Am9? - - G3? B3?        | Cm6 - - Cm6? - - A3? C4?
  Gmaj9 - - Gmaj9? - - A3? D4?    | Dm9 - - - G13 - - -
`;
const CHORDS = parsePart(
  VERSE_CHORDS + VERSE_CHORDS + BRIDGE_CHORDS,
  ROOTLESS_VOICINGS,
);

const MELODY = parsePart(`
  . . B4 D5 E5 - - -              | D5 - - - - - . .
  . . E4 G4 B4 - A4 G4            | A4 - - - - - . .
  . . B4 D5 G5 - - E5             | D#5 - - - B4 - A4 -
  B4 - - - - - . .                | . . . . . . . .

  . . B4 D5 E5 - G5 -             | F#5 - - D5 A4 - - .
  . . G4 B4 E5 - D5,B4 -          | A4 - - B4 F#4 - - .
  . . B4 D5 G5 - A5 -             | G5 - - - D#5 - B4 -
  F#5 - - E5 - - - .              | . . E5 C5 B4 - A4 B4

  E5 - - B4 G5 - - -              | F#5 - - E5 B4 - - .
  A4 - - D5 F#5 - - -             | E5 - - D5 B4 - - .
  . . B4 E5 G5 - E5 -             | Eb5 - - D5 C5 - A4 -
  B4 - - - - - . .                | . . . . . . . .
`);

const VERSE_BASS = `
  C2 - - - . C2? G2 -             | B1 - - - . B1? F#2 -
  A1 - - - . A1? E2 -             | G1 - - - . G1? D2 B1?
  C2 - - - . C2? G2 -             | B1 - - - . B1? D#2 -
  E2 - - - . E2? B1 -             | D2 - - .,D2? G2 - B1 -
`;
const BRIDGE_BASS = `
  A1 - - - . A1? E2 -             | D2 - - - . D2? A1 -
  B1 - - - . B1? F#2 -            | E2 - - - . E2? B1 -
  A1 - - - . A1? E2 -             | C2 - - - . C2? A1 -
  G1 - - - . G1? B1 -             | D2 - - .,D2? G2 - B1 -
`;
const BASS = parsePart(VERSE_BASS + VERSE_BASS + BRIDGE_BASS);

const KICK = parseRhythm(`
  x . . . . x . .                 | x . . . .,x? x . .
  x . . . . x . .                 | x . . .,x? x . . .,x?
`);
const SNARE = parseRhythm(`
  . . x . . . x .                 | . . x . . . x .
  . . x . . . x .                 | . . x . . . x x?
`);
const HI_HAT = parseRhythm(`
  x x,x? x! x x x,x? x! x         | x x,x? x! x x x x! x,x?
`);

const SWING = 0.65;
const TIMELINE = createTimeline({
  durationSec: 86,
  phrases: [[24]],
  dynamics: [0.97, 0.98, 1, 1.04, 1.02, 1],
  originBar: 0.2,
});

export const LO_FI_EVENING: Recipe = {
  id: 'lo-fi-evening',
  title: 'Lo-fi evening',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [PIANO_CREDIT, SOUND_FONT_CREDIT, DRUMS_CREDIT],
  async render(context) {
    const renderPart = createPartRenderer(TIMELINE, context.random);
    const piano = await loadPiano({brightnessHz: 7000});
    const vibraphone = await loadSoundFontPreset('vibraphone');
    const bass = await loadSoundFontPreset('uprightBass');
    const kick = await loadDrum({
      sample: 'drum_bass_soft',
      speed: 1.1,
      decaySec: 0.26,
      highPassHz: 40,
      lowPassHz: 1200,
    });
    const snare = await loadDrum({
      sample: 'drum_snare_soft',
      speed: 0.75,
      decaySec: 0.34,
      highPassHz: 450,
      lowPassHz: 4500,
    });
    const hiHat = await loadDrum({
      sample: 'drum_cymbal_pedal',
      speed: 0.85,
      decaySec: 0.14,
      highPassHz: 1500,
      lowPassHz: 8000,
    });
    const style = {velocity: 0.7, swing: SWING, jitterSec: 0.005};
    const melody = renderPart(MELODY, vibraphone, {
      ...style,
      velocity: 0.58,
      delaySec: 0.025,
    });
    const bassLoop = renderPart(BASS, bass, {...style, delaySec: 0.008});
    const stems = {
      chords: renderPart(CHORDS, piano, {
        ...style,
        rollSec: 0.028,
        pedalBars: 0.5,
      }),
      melody: addTremolo(melody, 3.35, 0.3),
      // Small speakers reproduce only the harmonics that saturation adds.
      bass: saturateLoop(filterLoop(bassLoop, lowShelf(90, -6)), 1.6),
      kick: renderPart(KICK, kick, style),
      snare: renderPart(SNARE, snare, {...style, delaySec: 0.02}),
      hiHat: renderPart(HI_HAT, hiHat, {...style, delaySec: 0.012, pan: -0.25}),
    };
    return mixLoFi(context, stems, {
      wowCents: 12,
      drumsLu: -6,
      lowPassHz: 6000,
    });
  },
};
