import {addToLoop, createStereo, type Mono} from '../../dsp/buffer';
import {mixLayers} from '../../dsp/loudness';
import {
  listBellModes,
  midiToHz,
  renderModes,
  type Overtone,
} from '../../dsp/modal';
import type {Random} from '../../dsp/random';
import {addReverb} from '../../dsp/reverb';
import {listPoissonTimes, listSpacedTimes} from '../../dsp/scatter';
import {createBreeze, createGusts} from '../../layers/air';
import type {Recipe} from '../../recipe';

/** D major pentatonic, in the order in which the tubes hang around the clapper. */
const TUBE_NOTES = [69, 76, 71, 78, 74, 81];

/** The bending modes of a free tube. A harder strike excites the upper ones. */
function renderTubeStrike(
  random: Random,
  tubeIndex: number,
  force: number,
): Mono {
  const overtones = [1, 2.76, 5.4, 8.93].map((ratio, index): Overtone => [
    ratio,
    force * random.uniform(0.6, 1) * (0.3 + 0.45 * force) ** index,
  ]);
  return renderModes(
    listBellModes(
      midiToHz(TUBE_NOTES[tubeIndex]),
      overtones,
      9,
      0.5 + 0.23 * tubeIndex,
    ),
    0.0008,
  );
}

/** Six tuned tubes. Gusts swing the clapper against neighbouring ones. */
export const WIND_CHIMES: Recipe = {
  id: 'wind-chimes',
  title: 'Wind chimes',
  category: 'ambience',
  durationSec: 66,
  credits: [],
  render(context) {
    const {random} = context;
    const gust = createGusts(context, 3);
    const chimes = createStereo(context.frameCount);
    let tubeIndex = 0;
    // The clapper keeps swinging slowly between gusts.
    const swingTimesSec = [
      ...listSpacedTimes(context, [1.5, 3.5]),
      ...listPoissonTimes(context, timeSec => 0.45 * 4 ** gust(timeSec)),
    ];
    for (const swingSec of swingTimesSec) {
      let startSec = swingSec;
      let force = random.uniform(0.4, 0.8) * 1.25 ** gust(swingSec);
      for (
        let remainingCount = random.integer(1, 3);
        remainingCount > 0;
        remainingCount--
      ) {
        tubeIndex = (tubeIndex + random.pick([1, 2, 3, 5])) % TUBE_NOTES.length;
        const pan =
          0.6 * Math.sin((2 * Math.PI * tubeIndex) / TUBE_NOTES.length + 0.3);
        addToLoop(chimes, renderTubeStrike(random, tubeIndex, force), {
          startSec,
          pan,
        });
        startSec += random.uniform(0.12, 0.45);
        force *= random.uniform(0.5, 0.9);
      }
    }
    return mixLayers(
      [addReverb(chimes, random, {decaySec: 1.4, wetDb: -11}), 0],
      [createBreeze(context, gust), -16],
    );
  },
};
