import {createDrift} from '../../dsp/envelope';
import {mixLayers} from '../../dsp/loudness';
import {createMovingNoise} from '../../dsp/noise';
import {fromOctaveBands, getHighPassDb, getLowPassDb} from '../../dsp/spectrum';
import type {LoopContext} from '../../dsp/context';
import type {Stereo} from '../../dsp/buffer';
import type {Recipe} from '../../recipe';
import {addRoom} from '../effects/room';
import {createPad} from '../instruments/padSynth';
import {parsePart} from '../score/notation';
import {createPartRenderer} from '../score/renderPart';
import {createTimeline} from '../score/timeline';

// C minor without a leading note: open chords over a tonic pedal point.
const DRONE = parsePart('C3+G2+C2 | - | -');
const CHORDS = parsePart(`
  G3+D4+G4 - - .   | Eb3+Bb3+G4 - - .  | Ab3+C4+Eb4 - - .
  F3+Bb3+D4 - - .  | G3+Eb4+Bb4 - - .  | F3+C4+F4 - - .
`);
const OVERTONES = parsePart(`
  . G5 . .    | . . Eb5 .   | C5 . . G5   | . . F5 .    | . Bb5 . G5  | . . C5 .
`);

const TIMELINE = createTimeline({
  durationSec: 97,
  phrases: [[6]],
  originBar: 0.45,
});

/** A band of low noise whose centre drifts separately in each channel. */
function renderRumble(context: LoopContext): Stereo {
  const drifts = [createDrift(context, 11), createDrift(context, 11)];
  return createMovingNoise(context, (timeSec, channelIndex) => {
    const centreHz = 240 * 2 ** drifts[channelIndex](timeSec);
    return frequencyHz =>
      getLowPassDb(frequencyHz, centreHz, 3) +
      getHighPassDb(frequencyHz, centreHz / 2, 2);
  });
}

export const DEEP_SPACE: Recipe = {
  id: 'deep-space',
  title: 'Deep space',
  category: 'music',
  durationSec: TIMELINE.durationSec,
  credits: [],
  render(context) {
    const {random} = context;
    const renderPart = createPartRenderer(TIMELINE, random);
    const drone = createPad(random, {
      spectrum: fromOctaveBands([0, 0, 0, -5, -15, -28, -44, -60, -80, -90]),
      bandwidthCents: 8,
      attackSec: 8,
      releaseSec: 8,
    });
    // The peak at 500 Hz resembles the first formant of the vowel "o".
    const choir = createPad(random, {
      spectrum: fromOctaveBands([0, 0, -4, -2, 0, -13, -30, -42, -60, -80]),
      bandwidthCents: 20,
      attackSec: 7,
      releaseSec: 7,
    });
    const glass = createPad(random, {
      spectrum: fromOctaveBands([0, 0, 0, 0, 0, -6, -20, -34, -54, -80]),
      bandwidthCents: 4,
      attackSec: 3.5,
      releaseSec: 5,
    });
    const style = {velocity: 0.7, jitterSec: 0.4};
    const loop = mixLayers(
      [renderPart(DRONE, drone, style), -3],
      [renderPart(CHORDS, choir, {...style, rollSec: 1}), 0],
      [renderPart(OVERTONES, glass, style), -8],
      [renderRumble(context), -13],
    );
    return addRoom(loop, random, {decaySec: 10, wetDb: 2, dampingHz: 2500});
  },
};
