import {addToLoop} from '../../dsp/buffer';
import {filterLoop, lowPass} from '../../dsp/filter';
import {mixLayers} from '../../dsp/loudness';
import {PUBLIC_DOMAIN, type Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {SOUND_FONT_CREDIT, loadSoundFontPreset} from '../instruments/soundFont';
import {parsePart, splitBars, type Part} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// Bars 3 to 22 of the first violin. The piano plays all three canonic voices.
const CANON_BARS = splitBars(`
  F#5 E5 D5 C#5                   | B4 A4 B4 C#5
  D5 C#5 B4 A4                    | G4 F#4 G4 E4
  D4 F#4 A4 G4 F#4 D4 F#4 E4      | D4 B3 D4 A4 G4 B4 A4 G4
  F#4 D4 E4 C#5 D5 F#5 A5 A4      | B4 G4 A4 F#4 D4 D5 D5 -,C#5
  D5 C#5 D5 D4 C#4 A4 E4 F#4 D4 D5 C#5 B4 C#5 F#5 A5 B5
  G5 F#5 E5 G5 F#5 E5 D5 C#5 B4 A4 G4 F#4 E4 G4 F#4 E4
  D4 E4 F#4 G4 A4 E4 A4 G4 F#4 B4 A4 G4 A4 G4 F#4 E4
  D4 B3 B4 C#5 D5 C#5 B4 A4 G4 F#4 E4 B4 A4 B4 A4 G4
  F#4 F#5 E5 - . D5 F#5 -         | B5 A5 B5 C#6
  D6 D5 C#5 - . B4 D5 -           | D5 - - D5 D5 G5 E5 A5
  A5 F#5,G5 A5 F#5,G5 A5,A4 B4,C#5 D5,E5 F#5,G5 F#5 D5,E5 F#5 F#4,G4 A4,B4 A4,G4 A4,F#4 G4,A4
  G4 B4,A4 G4 F#4,E4 F#4,E4 D4,E4 F#4,G4 A4,B4 G4 B4,A4 B4 C#5,D5 A4,B4 C#5,D5 E5,F#5 G5,A5
  F#5 D5,E5 F#5 E5,D5 E5,C#5 D5,E5 F#5,E5 D5,C#5 D5 B4,C#5 D5 D4,E4 F#4,G4 F#4,E4 F#4,D5 C#5,D5
  B4 D5,C#5 B4 A4,G4 A4,G4 F#4,G4 A4,B4 C#5,D5 B4 D5,C#5 D5 C#5,B4 C#5,D5 E5,D5 C#5,D5 B4,C#5
`);

const VOICES = [
  {entryBar: 0, velocity: 0.64, pan: 0},
  {entryBar: 2, velocity: 0.52, pan: -0.35},
  {entryBar: 4, velocity: 0.47, pan: 0.35},
];

const GROUND_BASS = parsePart('D3 A2 B2 F#2 | G2 D2 G2 A2');
// Two notes each, because the voices supply suspensions and passing chords.
const CONTINUO = parsePart(
  'A3+D4 A3+C#4 F#3+D4 F#3+A3 | G3+B3 F#3+A3 G3+B3 E3+A3',
);

function createVoice(entryBar: number): Part {
  const bars = CANON_BARS.slice(0, CANON_BARS.length - entryBar);
  return parsePart('. |'.repeat(entryBar) + bars.join('|'));
}

const TIMELINE = createTimeline({
  durationSec: 118,
  phrases: [
    [4, 0.04],
    [4, 0.06],
    [4, 0.04],
    [4, 0.06],
    [4, 0.25],
  ],
  dynamics: [1.08, 1.06, 1.02, 1, 0.97, 0.97, 1, 1, 0.94, 0.92],
  originBar: 0.1,
});

export const CANON_IN_D: Recipe = {
  id: 'canon-in-d',
  title: 'Canon in D',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [
    {work: 'Canon in D major', author: 'Johann Pachelbel', ...PUBLIC_DOMAIN},
    PIANO_CREDIT,
    SOUND_FONT_CREDIT,
  ],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const piano = await loadPiano({releaseSec: 0.6});
    const strings = await loadSoundFontPreset('strings');
    const pianoLoop = renderPart(GROUND_BASS, piano, {velocity: 0.52});
    for (const {entryBar, ...style} of VOICES) {
      addToLoop(pianoLoop, renderPart(createVoice(entryBar), piano, style));
    }
    // The bows start early, because the strings' attack is slow.
    const bowing = {velocity: 0.55, delaySec: -0.12};
    const stringsLoop = mixLayers(
      [renderPart(GROUND_BASS, strings, bowing), 0],
      [renderPart(CONTINUO, strings, bowing), 0],
    );
    const loop = mixLayers(
      [pianoLoop, 0],
      [filterLoop(stringsLoop, lowPass(2800)), -8],
    );
    return addRoom(loop, random, {decaySec: 2.6, wetDb: -6});
  },
};
