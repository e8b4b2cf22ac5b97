import {mixLayers} from '../../dsp/loudness';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// E-flat major, 4/4: a theme over a descending bass, a fuller middle section
// that ends on the minor subdominant, and a short reprise.
const MELODY = parsePart(`
  Bb4 - - Eb5 F5 - G5 -           | F5 - - - - - D5? Bb4?
  Bb4 - - C5 Eb5 - G5 -           | Eb5 - - - - - - C5?
  Bb4 - - Eb5 F5 - G5 -           | Ab5 - - G5 F5 - C5 -
  Eb5 - - - F5 - C5 Eb5           | D5 - - - - - D5? F5

  Eb5+G5 - - - Bb5 - G5 -         | C5+G5 - - F5 Eb5 - F5 G5
  G5+Bb5 - - - G5 - Eb5 -         | D5+F5 - - - - - G5 Bb5
  Eb5+C6 - - Bb5 G5 - Eb5 -       | Eb5+Bb5 - - G5 F5 - Eb5 -
  C5+Ab5 - - G5 F5 - Eb5 -        | Cb5+F5 - - - Eb5 - Cb5 -

  Bb4 - - Eb5 F5 - G5 -           | Eb5 - - - - - C5 Bb4
  C5 - - Eb5 G5 - F5 -            | F5 - - - - - Eb5? C5?
`);

const ACCOMPANIMENT = parsePart(`
  Eb3! Bb3 Eb4 G4 Bb3 Eb4 G4 Eb4  | D3! Bb3 D4 F4 Bb3 D4 F4 D4
  C3! G3 Eb4 G4 Bb3 Eb4 G4 Eb4    | Ab2! Eb3 C4 Eb4 G4 Eb4 C4 Eb4
  G2! Eb3 Bb3 Eb4 G3 Bb3 Eb4 Bb3  | F2! C3 Ab3 Eb4 Ab3 C4 Eb4 C4
  Bb2! F3 Ab3 Eb4 F3 C4 Eb4 C4    | Bb2! F3 Bb3 D4 F4 D4 Bb3 F3

  C2! G2 Eb3 G3 Bb3 Eb4 G4 Eb4    | Ab2! Eb3 Ab3 C4 Eb4 G4 Eb4 C4
  Eb2! Bb2 G3 Bb3 Eb4 G4 Eb4 Bb3  | G2! D3 Bb3 D4 F4 D4 Bb3 D4
  Ab2! Eb3 C4 Eb4 Bb4 Eb4 C4 Eb4  | G2! Eb3 Bb3 Eb4 F4 Eb4 Bb3 Eb4
  F2! C3 Ab3 C4 Eb4 C4 Ab3 C4     | Ab2! Eb3 Cb4 Eb4 F4 Eb4 Cb4 Eb4

  Bb2! G3 Bb3 Eb4 G4 Eb4 Bb3 G3   | C3! G3 Bb3 Eb4 G4 Eb4 Bb3 G3
  F2! C3 Ab3 C4 Eb4 C4 Ab3 C4     | Bb2! F3 Ab3 C4 Eb4 F4 Eb4 C4
`);

const TIMELINE = createTimeline({
  durationSec: 77,
  phrases: [
    [4, 0.11],
    [4, 0.17],
    [4, 0.11],
    [4, 0.17],
    [4, 0.22],
  ],
  dynamics: [0.97, 1, 0.96, 1.02, 0.98, 1.03, 1.02, 1, 0.94, 0.98],
});

export const SOFT_PIANO: Recipe = {
  id: 'soft-piano',
  title: 'Soft piano',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [PIANO_CREDIT],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const piano = await loadPiano();
    const melody = renderPart(MELODY, piano, {
      velocity: 0.7,
      contour: 0.1,
      pedalBars: 0.5,
      rollSec: 0.02,
      delaySec: -0.012,
    });
    const accompaniment = renderPart(ACCOMPANIMENT, piano, {
      velocity: 0.5,
      pedalBars: 1,
      jitterSec: 0.009,
    });
    return addRoom(mixLayers([melody, 0], [accompaniment, -2]), random, {
      decaySec: 2.8,
      wetDb: -6,
    });
  },
};
