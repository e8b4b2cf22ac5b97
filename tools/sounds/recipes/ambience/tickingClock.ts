import {createStereo, dbToGain} from '../../dsp/buffer';
import {getDurationSec} from '../../dsp/context';
import {filterLoop, filterMono, highPass, highShelf} from '../../dsp/filter';
import {combineGrains, extractTransients} from '../../dsp/grain';
import {mixLayers} from '../../dsp/loudness';
import {renderModes} from '../../dsp/modal';
import {resample} from '../../dsp/resample';
import {addReverb} from '../../dsp/reverb';
import {addPointSource} from '../../dsp/scatter';
import {createRoomTone} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {CLOCK, loadClips} from '../../recordings';

const CASE_MODE_RATIOS = [1, 1.47, 2.2, 3.1];

/** A pendulum clock in a wooden case: tick and tock, one second apart. */
export const TICKING_CLOCK: Recipe = {
  id: 'ticking-clock',
  title: 'Ticking clock',
  category: 'ambience',
  durationSec: 52,
  targetLufs: -24,
  credits: [CLOCK.credit],
  async render(context) {
    const {random} = context;
    const [recording] = await loadClips(context, CLOCK);
    const beats = extractTransients(
      filterMono(recording, highPass(180)),
      14,
      0.2,
    );
    const clock = createStereo(context.frameCount);
    for (let second = 0; second < getDurationSec(context); second++) {
      // The two pallets of the escapement alternate, in the recording too.
      const pallet = second % 2;
      const beat = random.pick(
        beats.filter((_, index) => index % 2 === pallet),
      );
      const caseModes = CASE_MODE_RATIOS.map(ratio => ({
        frequencyHz: [310, 262][pallet] * ratio,
        decaySec: 0.26 / Math.sqrt(ratio),
        gain: random.uniform(0.7, 1) / ratio,
      }));
      addPointSource(
        clock,
        combineGrains(
          [resample(beat, [0.9, 0.78][pallet]), 0],
          [renderModes(caseModes, 0.004), -2, 0.01],
        ),
        {
          startSec: second + random.uniform(-0.004, 0.004),
          gain: dbToGain(random.uniform(-0.6, 0.6)),
          pan: [-0.08, 0.08][pallet],
        },
      );
    }
    return mixLayers(
      [
        addReverb(filterLoop(clock, highShelf(5000, -4)), random, {
          decaySec: 0.7,
          wetDb: -3,
          dampingHz: 3000,
        }),
        0,
      ],
      [createRoomTone(context), -22],
    );
  },
};
