import {mixLayers} from '../../dsp/loudness';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// A minor, a slow 3/4: three phrases of eight bars, the second turning to
// F major. The left hand rests at the end of each bar.
const MELODY = parsePart(`
  E5 - B4,C5          | E5 - D5,C5          | G4 - C5             | B4 - -
  A4 C5 F5            | E5 - C5             | A4 - B4,C5          | B4 - -

  E5 - A5             | G5 - E5             | D5 E5 G5            | D5 - -
  D5 F5 D5+A5         | C5+G5 - F5          | Bb4+D5 - A4,Bb4     | A4+C5 - -

  A4+F5 E5 D5         | A4+E5 - A4          | D5 - C5,B4          | B4 - -
  C5 B4 A4            | A4 - F4,A4          | B4 - A4             | G#4 - B4
`);

const ACCOMPANIMENT = parsePart(`
  A2! E3 A3 C4 E4 -   | F2! C3 A3 C4 E4 -   | C2! G2 E3 G3 D4 -   | E2! B2 G3 B3 D4 G3
  D2! A2 F3 A3 C4 -   | C3! E3 A3 C4 E4 -   | F2! C3 A3 C4 E4 -   | E2! B2 G3 B3 D4 G3

  A2! E3 A3 C4 E4 -   | F2! C3 A3 C4 E4 -   | C3! G3 C4 E4 G4 -   | B2! G3 B3 D4 G4 D4
  Bb2! F3 Bb3 D4 F4 - | A2! F3 A3 C4 F4 -   | G2! D3 Bb3 D4 F4 -  | F2! C3 A3 C4 E4 C4

  D2! A2 F3 A3 D4 -   | C3! E3 A3 C4 E4 -   | B2! F3 A3 D4 F4 -   | E2! B2 G#3 B3 E4 B3
  F2! C3 A3 C4 E4 -   | D2! A2 F3 A3 D4 -   | E2! B2 E3 A3 D4 -   | E2! B2 E3 G#3 D4 B3
`);

const TIMELINE = createTimeline({
  durationSec: 91,
  phrases: [
    [4, 0.14],
    [4, 0.22],
    [4, 0.14],
    [4, 0.22],
    [4, 0.14],
    [4, 0.25],
  ],
  dynamics: [0.97, 1, 1, 0.97, 1, 1.04, 1.06, 1, 1.02, 0.98, 0.96, 0.96],
});

export const NIGHT_PIANO: Recipe = {
  id: 'night-piano',
  title: 'Night piano',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [PIANO_CREDIT],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const piano = await loadPiano({releaseSec: 1.3, brightnessHz: 4500});
    const melody = renderPart(MELODY, piano, {
      velocity: 0.65,
      contour: 0.1,
      rollSec: 0.035,
      delaySec: 0.03,
      jitterSec: 0.012,
    });
    const accompaniment = renderPart(ACCOMPANIMENT, piano, {
      velocity: 0.5,
      pedalBars: 1,
      jitterSec: 0.014,
    });
    return addRoom(mixLayers([melody, 0], [accompaniment, -1.5]), random, {
      decaySec: 4.5,
      wetDb: -2,
      dampingHz: 2500,
    });
  },
};
