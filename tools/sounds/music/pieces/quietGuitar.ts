import {mixLayers} from '../../dsp/loudness';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {GUITAR_CREDIT, loadGuitar} from '../instruments/guitar';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// D major in dropped-D tuning, 3/4: a fingerpicked waltz in three phrases.
const MELODY = parsePart(`
  F#4 - A4            | E4 - -,F#4?         | D4 - F#4            | C#4 - -
  B3 D4 G4            | F#4 - D4            | E4 - F#4,G4         | E4 - -

  F#4 - A4            | C#5 - A4            | B4 - A4,G4          | A4 - F#4
  G4 F#4 E4           | D4 - E4             | F#4 - -             | D4 F#4 A4

  B4 - A4             | G4 - E4             | F#4 - A4            | D4 - E4,F#4
  G4 - B4             | F#4 - D4            | E4 - D4             | C#4 - E4
`);

const ACCOMPANIMENT = parsePart(`
  D2! D3 A3 D4 - A3     | C#3! E3 A3 C#4 A3 - | B2! F#3 A3 B3 - A3  | A2! F#3 A3 F#3 A3 F#3
  G2! D3 G3 D3 - G3     | F#2! D3 A3 D3 - A3  | E2! B2 G3 B3 - -    | A2! E3 A3 C#4 A3 E3

  D2! D3 A3 D4 - A3     | F#2! F#3 A3 C#4 - A3 | G2! D3 B3 D4 - -   | F#2! D3 A3 D4 - A3
  E2! B2 G3 B3 - G3     | A2! E3 G3 E3 - G3   | D2! A2 D3 A3 D4 A3  | D3! A3 C4 A3 - C4

  G2! D3 B3 D4 - B3     | G2! D3 Bb3 D4 - Bb3 | F#2! D3 A3 D4 - A3  | B2! F#3 A3 B3 - -
  E2! B2 G3 B3 - G3     | G2! D3 G3 B3 - G3   | A2! E3 A3 E3 - A3   | A2! E3 G3 A3 - G3
`);

const TIMELINE = createTimeline({
  durationSec: 67,
  phrases: [
    [4, 0.09],
    [4, 0.14],
    [4, 0.09],
    [4, 0.14],
    [4, 0.09],
    [4, 0.22],
  ],
  dynamics: [1, 0.97, 1, 0.97, 1.03, 1.05, 0.98, 1, 1.04, 1, 0.98, 0.96],
});

export const QUIET_GUITAR: Recipe = {
  id: 'quiet-guitar',
  title: 'Quiet guitar',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [GUITAR_CREDIT],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const guitar = await loadGuitar();
    const melody = renderPart(MELODY, guitar, {
      velocity: 0.68,
      contour: 0.1,
      delaySec: 0.022,
      pan: 0.12,
    });
    const accompaniment = renderPart(ACCOMPANIMENT, guitar, {
      velocity: 0.52,
      pedalBars: 1,
      jitterSec: 0.009,
      pan: -0.12,
    });
    return addRoom(mixLayers([melody, -0.5], [accompaniment, 0]), random, {
      decaySec: 2.2,
      wetDb: -7,
    });
  },
};
