import {createDrift} from '../../dsp/envelope';
import {mixLayers, type Layer} from '../../dsp/loudness';
import {
  filterSpectrum,
  fromOctaveBands,
  getLowPassDb,
} from '../../dsp/spectrum';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {createPad} from '../instruments/padSynth';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// D-flat major. Each voice moves at its own time, so the chords blend:
// Db, Gbmaj9, Bbm7, Absus, Db, Gbmaj7, Ebm9, Absus. No voice moves by a
// semitone, which would beat against its own reverberation.
const BASS = parsePart('Db3 | Gb2 | Bb2 | Ab2 | Db3 | Gb2 | Eb3 | Ab2');
const INNER_VOICES = [
  'Ab3     | Bb3     | F3      | Eb3 Ab3 | -       | Bb3     | Gb3 Bb3 | Ab3',
  'Eb4     | Db4     | -       | -       | Eb4 Db4 | -       | -       | -',
  'F4      | -       | - Ab4   | Eb4     | F4      | -       | -       | Eb4',
].map(text => parsePart(text));
const MELODY = parsePart(`
  . Ab4 - -   | Db5 - Ab4 - | . Bb4 Db5 - | Eb5 - - .
  . Ab5 - -   | F5 - Db5 -  | . Bb4 - F5  | Eb5 - - .
`);

const TIMELINE = createTimeline({
  durationSec: 83,
  phrases: [[8]],
  originBar: 0.3,
});

export const AMBIENT_DRIFT: Recipe = {
  id: 'ambient-drift',
  title: 'Ambient drift',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [],
  render(context) {
    const {random} = context;
    const renderPart = createPartRenderer(TIMELINE, random);
    const warmPad = createPad(random, {
      spectrum: fromOctaveBands([0, 0, 0, -2, -9, -16, -24, -34, -50, -70]),
      bandwidthCents: 16,
      attackSec: 2.5,
      releaseSec: 2.5,
    });
    const glassPad = createPad(random, {
      spectrum: fromOctaveBands([0, 0, 0, 0, 0, -12, -27, -42, -60, -80]),
      bandwidthCents: 6,
      attackSec: 2,
      releaseSec: 2.5,
    });
    const style = {velocity: 0.7, jitterSec: 0.25};
    const chords = mixLayers(
      [renderPart(BASS, warmPad, style), -1],
      ...INNER_VOICES.map((voice): Layer => [
        renderPart(voice, warmPad, style),
        0,
      ]),
    );
    const brightness = createDrift(context, 9);
    const swept = filterSpectrum(chords, timeSec => {
      const cutoffHz = 1700 * 2 ** brightness(timeSec);
      return frequencyHz => getLowPassDb(frequencyHz, cutoffHz, 2);
    });
    const loop = mixLayers(
      [swept, 0],
      [renderPart(MELODY, glassPad, style), -4],
    );
    return addRoom(loop, random, {decaySec: 7, wetDb: 0});
  },
};
