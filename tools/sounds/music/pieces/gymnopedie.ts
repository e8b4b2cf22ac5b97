import {mixLayers} from '../../dsp/loudness';
import {PUBLIC_DOMAIN, type Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {PIANO_CREDIT, loadPiano} from '../instruments/piano';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// Bars 1 to 39, after which the piece itself returns to its opening.
const MELODY = parsePart(`
  .             | .             | .             | .
  . F#5 A5      | G5 F#5 C#5    | B4 C#5 D5     | A4
  F#4           | -             | -             | -
  . F#5 A5      | G5 F#5 C#5    | B4 C#5 D5     | A4
  C#5           | F#5           | E4            | -             | -
  A4 B4 C5      | E5 D5 B4      | D5 C5 B4      | D5            | - - D5
  E5 F5 G5      | A5 C5 D5      | E5 D5 B4      | D5            | - - D5
  G5            | F#5           | B4 A4 B4      | C#5 D5 E5
  C#5 D5 E5     | F#4           | C4+E4+A4+C5?  | D4+F#4+A4+D5?
`);

const BASS = parsePart(`
  ${'G2 | D2 |'.repeat(8)}
  F#2 | B1 | E2 | E2 | D2
  A1 | D2 | D2 | D2 | D2
  D2 | D2 | D2 | D2 | D2
  E2 | F#2 | B1 | E2
  E2 | E2 | G3+A2 | A2+D3+D2
`);

const CHORDS = parsePart(`
  ${'. B3+D4+F#4 - | . A3+C#4+F#4 - |'.repeat(8)}
  . A3+C#4+F#4 -  | . B3+D4+F#4 -   | . G3+B3 -       | . B3+D4+G4 -    | . F3+A3+D4 -
  . A3+C4+E4 -    | . G3+B3+E4 -    | . D3+G3+B3+E4 - | . C3+E3+A3+D4 - | . C3+F#3+A3+D4 -
  . A3+C4+F4 -    | . A3+C4+E4 -    | . D3+G3+B3+E4 - | . C3+E3+A3+D4 - | . C3+F#3+A3+D4 -
  . B3+E4+G4 -    | . A3+C#4+F#4 -  | . B3+D4+F#4 -   | . C#4+E4+A4 -
  . A3+C#4+F#4+A4 - | . B2+A3+D4 E3+B3+D4+G4 | .      | .
`);

const TIMELINE = createTimeline({
  durationSec: 104,
  phrases: [
    [12, 0.1],
    [9, 0.1],
    [5, 0.1],
    [5, 0.1],
    [8, 0.25],
  ],
  dynamics: [1, 1, 1.03, 1.03, 0.98, 1.03, 0.98, 1, 1.02, 1.05, 1, 1.04, 1],
  originBar: 0.6,
});

export const GYMNOPEDIE: Recipe = {
  id: 'gymnopedie-no-1',
  title: 'Gymnopédie No. 1',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [
    {work: 'Gymnopédie No. 1', author: 'Erik Satie', ...PUBLIC_DOMAIN},
    PIANO_CREDIT,
  ],
  async render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const piano = await loadPiano({releaseSec: 1.1});
    const melody = renderPart(MELODY, piano, {
      velocity: 0.68,
      contour: 0.06,
      rollSec: 0.012,
      jitterSec: 0.01,
    });
    const style = {velocity: 0.5, pedalBars: 1, rollSec: 0.006};
    const loop = mixLayers(
      [melody, 0],
      [renderPart(CHORDS, piano, style), -4.5],
      [renderPart(BASS, piano, style), -7],
    );
    return addRoom(loop, random, {decaySec: 3.4, wetDb: -4});
  },
};
