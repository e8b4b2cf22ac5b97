import {filterLoop, highShelf} from '../../dsp/filter';
import type {Recipe} from '../../recipe';
import {mixLoFi} from '../effects/loFiMix';
import {addTremolo} from '../effects/tape';
import {DRUMS_CREDIT, loadDrum, parseRhythm} from '../instruments/drums';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {SOUND_FONT_CREDIT, loadSoundFontPreset} from '../instruments/soundFont';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// F major, 4/4 with swung sixteenths: the chords with short fills, the theme,
// and a bridge that starts without the kick and snare.
const ROOTLESS_VOICINGS = {
  Gm9: 'Bb3+D4+F4+A4',
  C13: 'Bb3+D4+E4+A4',
  Fmaj9: 'A3+C4+E4+G4',
  Dm9: 'F3+A3+C4+E4',
  Am7: 'G3+C4+E4+G4',
  D9sus: 'G3+C4+E4+A4',
  D7b9: 'F#3+C4+Eb4+A4',
  Bbmaj9: 'A3+C4+D4+F4',
  Eb9: 'G3+Bb3+Db4+F4',
};

const VERSE_CHORDS = `
  Gm9 - - - - Gm9? - -            | C13 - - - - - - Fmaj9
  - - - - - Fmaj9? - -            | Dm9 - - - - D7b9 - -
  Gm9 - - - - Gm9? - -            | C13 - - - - - - Am7
  - - - - - Am7? - -              | D9sus - - - D7b9 - - -
`;
const BRIDGE_CHORDS = `
  Bbmaj9 - - - Bbmaj9? - - -      | Eb9 - - - Eb9? - - -
  Am7 - - - - Am7? - -            | Dm9 - - - - Dm9? - -
  Gm9 - - - - Gm9? - -            | C13 - - - - - - Fmaj9
  - - - - - Fmaj9? - -            | Am7 - - - D7b9 - - -
`;
const CHORDS = parsePart(
  VERSE_CHORDS + VERSE_CHORDS + BRIDGE_CHORDS,
  ROOTLESS_VOICINGS,
);

const MELODY = parsePart(`
  .                               | .
  . . . G5?,A5 E5 - C5 -          | D5 - - - - . . .
  .                               | .
  . . . C5?,D5 E5 - G5 -          | E5 - D5 - C5 - A4 -

  . . A5 - G5,F5 - D5 -           | E5 - - - . C5 D5 E5
  - - C5 - A4 - - -               | - - . . . A4 C5 Eb5
  D5 - - F5 A5 - G5,F5 -          | G5 - E5 - . D5 E5 C5
  - - - - - - . .                 | . . G5 - F#5 - Eb5 C5

  D5 - - F5 A5 - C6 -             | Bb5 - - G5 F5 - Db5 -
  C5 - - E5 G5 - A5,G5 -          | E5 - - - . D5 E5 F5
  A5 - - F5 D5 - C5 -             | A4 - - C5 E5 - D5 C5
  - - - - - - . .                 | . . . . . A4? C5? Eb5?
`);

const VERSE_BASS = `
  G2 - - .,G2? . D2 G2 -          | C2 - - .,C2? . G2 E2 F2
  - - - .,F2? . C2 F2 E2?         | D2 - - .,D2? . D2 F#2 -
  G2 - - .,G2? . D2 G2 -          | C2 - - .,C2? . C2 G1 A1
  - - - .,A1? . E2 A2 E2?         | D2 - - .,D2? D2 - F#2 -
`;
const BRIDGE_BASS = `
  Bb1 - - - - - - -               | Eb2 - - - - - Bb1 -
  A1 - - .,A1? . E2 A2 -          | D2 - - .,D2? . A1 D2 F2?
  G2 - - .,G2? . D2 G2 -          | C2 - - .,C2? . G2 E2 F2
  - - - .,F2? . C2 F2 -           | A1 - - .,A1? D2 - F#2 -
`;
const BASS = parsePart(VERSE_BASS + VERSE_BASS + BRIDGE_BASS);

const KICK_BARS = 'x . . .,x? . x . . | x . . .,x? . x . x? |';
const KICK = parseRhythm(
  `${KICK_BARS.repeat(8)} . | . |${KICK_BARS.repeat(3)}`,
);

const SNARE_BARS = '. . x . . . x . | . . x . .,x? . x . |';
const SNARE_FILL = '. . x . . . x . | . . x . . .,x? x .,x? |';
const SNARE_PHRASE = SNARE_BARS + SNARE_FILL;
const SNARE = parseRhythm(
  `${SNARE_PHRASE.repeat(4)} . | . . . . . . . x?,x? |${SNARE_FILL}${SNARE_PHRASE}`,
);

const HI_HAT = parseRhythm(`
  x! x x! x x! x,x? x! x          | x! x x! x,x? x! x x! x
  x! x x! x x! x,x? x! x          | x! x,x? x! x x! x x!,x? x,x?
`);

const SWING = 0.6;
const TIMELINE = createTimeline({
  durationSec: 75,
  phrases: [[24]],
  dynamics: [1, 0.98, 1.02, 1.02, 0.98, 1.02],
  originBar: 0.2,
});

export const LO_FI_BEATS: Recipe = {
  id: 'lo-fi-beats',
  title: 'Lo-fi beats',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [SOUND_FONT_CREDIT, PIANO_CREDIT, DRUMS_CREDIT],
  async render(context) {
    const renderPart = createPartRenderer(TIMELINE, context.random);
    const electricPiano = await loadSoundFontPreset('electricPiano');
    const bass = await loadSoundFontPreset('electricBass');
    const piano = await loadPiano({releaseSec: 0.7});
    const kick = await loadDrum({
      sample: 'drum_bass_soft',
      speed: 1.2,
      decaySec: 0.22,
      highPassHz: 45,
      lowPassHz: 3000,
    });
    const snare = await loadDrum({
      sample: 'drum_snare_soft',
      speed: 0.92,
      decaySec: 0.26,
      highPassHz: 180,
      lowPassHz: 6000,
    });
    const hiHat = await loadDrum({
      sample: 'drum_cymbal_closed',
      speed: 0.8,
      decaySec: 0.12,
      highPassHz: 900,
      lowPassHz: 9000,
    });
    const style = {velocity: 0.75, swing: SWING, jitterSec: 0.004};
    const chords = renderPart(CHORDS, electricPiano, {
      ...style,
      velocity: 0.7,
      rollSec: 0.014,
    });
    const stems = {
      chords: addTremolo(filterLoop(chords, highShelf(700, 7)), 2.56, 0.22),
      melody: renderPart(MELODY, piano, {...style, delaySec: 0.02}),
      bass: renderPart(BASS, bass, {...style, delaySec: 0.008}),
      kick: renderPart(KICK, kick, style),
      snare: renderPart(SNARE, snare, {...style, delaySec: 0.014}),
      hiHat: renderPart(HI_HAT, hiHat, {...style, delaySec: 0.01, pan: 0.25}),
    };
    return mixLoFi(context, stems, {wowCents: 9, drumsLu: -3, lowPassHz: 8000});
  },
};
