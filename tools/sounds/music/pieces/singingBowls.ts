import {mixLayers} from '../../dsp/loudness';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {createSingingBowls} from '../instruments/singingBowl';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// A pentatonic set on F. Large bowls are rubbed and smaller ones are struck.
const RUBBED = parsePart('F3 | A3? | F3 | C3 | F3 | A3?');
const STRUCK_LEFT = parsePart(`
  . C4 . .    | . . . G4?   | . . C4 .    | . . . A4    | . . G4? .   | . . C4? .
`);
const STRUCK_RIGHT = parsePart(`
  . . . A4    | . F4 . .    | . . . .,D4  | . F4? . .   | . D4 . .    | F4 . . .,C5?
`);

const TIMELINE = createTimeline({
  durationSec: 89,
  phrases: [[6]],
  originBar: 0.24,
});

export const SINGING_BOWLS: Recipe = {
  id: 'singing-bowls',
  title: 'Singing bowls',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [],
  render({random}) {
    const renderPart = createPartRenderer(TIMELINE, random);
    const rubbed = createSingingBowls(random, 7);
    const struck = createSingingBowls(random, 0.006);
    const style = {velocity: 0.92, jitterSec: 0.3};
    const loop = mixLayers(
      [renderPart(RUBBED, rubbed, {...style, velocity: 0.6}), -2],
      [renderPart(STRUCK_LEFT, struck, {...style, pan: -0.3}), -1],
      [renderPart(STRUCK_RIGHT, struck, {...style, pan: 0.3}), -1],
    );
    return addRoom(loop, random, {decaySec: 4, wetDb: -10});
  },
};
