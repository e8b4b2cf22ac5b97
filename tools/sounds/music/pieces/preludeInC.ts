import {addToLoop} from '../../dsp/buffer';
import {PUBLIC_DOMAIN, type Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {parsePart, splitBars} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// Bars 1 to 32 break one five-note chord each, in the same figure.
const CHORDS = splitBars(`
  C4 E4 G4 C5 E5    | C4 D4 A4 D5 F5    | B3 D4 G4 D5 F5    | C4 E4 G4 C5 E5
  C4 E4 A4 E5 A5    | C4 D4 F#4 A4 D5   | B3 D4 G4 D5 G5    | B3 C4 E4 G4 C5
  A3 C4 E4 G4 C5    | D3 A3 D4 F#4 C5   | G3 B3 D4 G4 B4    | G3 Bb3 E4 G4 C#5
  F3 A3 D4 A4 D5    | F3 Ab3 D4 F4 B4   | E3 G3 C4 G4 C5    | E3 F3 A3 C4 F4
  D3 F3 A3 C4 F4    | G2 D3 G3 B3 F4    | C3 E3 G3 C4 E4    | C3 G3 Bb3 C4 E4
  F2 F3 A3 C4 E4    | F#2 C3 A3 C4 Eb4  | Ab2 F3 B3 C4 D4   | G2 F3 G3 B3 D4
  G2 E3 G3 C4 E4    | G2 D3 G3 C4 F4    | G2 D3 G3 B3 F4    | G2 Eb3 A3 C4 F#4
  G2 E3 G3 C4 G4    | G2 D3 G3 C4 F4    | G2 D3 G3 B3 F4    | C2 C3 G3 Bb3 E4
`).map(bar => bar.split(' '));

/** Writes `getFigure` twice in each bar. */
function writeFigures(getFigure: (chord: string[]) => string): string {
  return CHORDS.map(chord => `${getFigure(chord)} `.repeat(2)).join('|');
}

const BASS = parsePart(`
  ${writeFigures(([bass]) => bass)}
  C2 | C2 | C2+C3
`);

const TENOR = parsePart(`
  ${writeFigures(([, tenor]) => `. ${tenor} - - - - - -`)}
  .,C3,-,- - - - | .,B2,-,- - - - | .
`);

const RIGHT_HAND = parsePart(`
  ${writeFigures(([, , a, b, c]) => `. . ${a} ${b} ${c}! ${a} ${b} ${c}`)}
  . . F3 A3 C4 F4! C4 A3 C4 A3 F3 A3 F3 D3 F3 D3
  . . G4 B4 D5 F5! D5 B4 D5 B4 G4 B4 D4 F4 E4 D4
  E4+G4+C5!
`);

const TIMELINE = createTimeline({
  durationSec: 125,
  phrases: [
    [4, 0.08],
    [7, 0.08],
    [8, 0.08],
    [4, 0.08],
    [8, 0.08],
    [3, 0.3],
    // The final chord is shortened, so that the pause does not mark the repeat.
    [1, -0.3],
  ],
  dynamics: [0.96, 1.02, 0.96, 1.02, 0.97, 0.95, 0.98, 1.04, 1.1, 1],
  originBar: 0.5,
});

export const PRELUDE_IN_C: Recipe = {
  id: 'prelude-in-c',
  title: 'Prelude in C',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [
    {
      work: 'Prelude in C major, BWV 846',
      author: 'Johann Sebastian Bach',
      ...PUBLIC_DOMAIN,
    },
    PIANO_CREDIT,
  ],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const piano = await loadPiano({releaseSec: 0.7, brightnessHz: 18000});
    const style = {jitterSec: 0.005, rollSec: 0.05};
    const loop = renderPart(RIGHT_HAND, piano, {
      ...style,
      velocity: 0.55,
      pedalBars: 0.25,
    });
    addToLoop(loop, renderPart(TENOR, piano, {...style, velocity: 0.52}));
    addToLoop(loop, renderPart(BASS, piano, {...style, velocity: 0.58}));
    return addRoom(loop, random, {decaySec: 2.4, wetDb: -6});
  },
};
