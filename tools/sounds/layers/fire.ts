import type {Mono, Stereo} from '../dsp/buffer';
import {createTurbulence} from '../dsp/envelope';
import {bandPass, filterMono, highPass} from '../dsp/filter';
import {
  combineGrains,
  extractTransients,
  renderBurst,
  type GrainPart,
} from '../dsp/grain';
import {mixLayers} from '../dsp/loudness';
import type {Random} from '../dsp/random';
import {resample} from '../dsp/resample';
import {listPoissonTimes, listSpacedTimes, scatterGrains} from '../dsp/scatter';
import type {RenderContext} from '../recipe';
import {SMALL_FIRE, loadClips} from '../recordings';

/** Wood fibres that give way one after another: a run of tiny clicks. */
function renderCrackleRun(random: Random): Mono {
  const centerHz = random.logUniform(2200, 8000);
  let startSec = 0;
  const clicks = Array.from({length: random.integer(1, 6)}, (): GrainPart => {
    startSec += random.exponential(0.022);
    const filter = bandPass(centerHz * random.logUniform(0.7, 1.4), 1);
    return [
      renderBurst(random, random.uniform(0.002, 0.012), filter),
      random.uniform(-14, 0),
      startSec,
    ];
  });
  return combineGrains(...clicks);
}

/** Burning logs: fine crackle, recorded snaps, and now and then a deep pop. */
export async function createCrackles(
  context: RenderContext,
  snapsPerSec: number,
): Promise<Stereo> {
  const {random} = context;
  const [recording] = await loadClips(context, SMALL_FIRE);
  const recordedSnaps = extractTransients(
    filterMono(recording, highPass(450), highPass(450)),
    26,
    0.09,
  );
  const renderSnap = () =>
    resample(random.pick(recordedSnaps), random.logUniform(0.85, 1.8));
  const activity = createTurbulence(context, 3);
  const listTimes = (rate: number) =>
    listPoissonTimes(context, timeSec => rate * 2.2 ** activity(timeSec));

  const fineCrackle = scatterGrains(context, {
    timesSec: listTimes(snapsPerSec * 2.5),
    createGrain: () => renderCrackleRun(random),
    levelRangeDb: 18,
    pan: [-0.65, 0.65],
  });
  const snaps = scatterGrains(context, {
    timesSec: listTimes(snapsPerSec),
    createGrain: renderSnap,
    levelRangeDb: 14,
    pan: [-0.6, 0.6],
  });
  const pops = scatterGrains(context, {
    timesSec: listSpacedTimes(context, [0.6, 5]),
    createGrain: () =>
      combineGrains(
        [renderSnap(), 0],
        [
          renderBurst(random, 0.04, bandPass(random.logUniform(280, 900), 4)),
          0,
          0.009,
        ],
      ),
    levelRangeDb: 6,
    pan: [-0.4, 0.4],
  });
  return mixLayers([fineCrackle, -6], [snaps, 0], [pops, -2]);
}
