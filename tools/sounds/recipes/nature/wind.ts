import {narrowStereo} from '../../dsp/buffer';
import {
  addTurbulence,
  createTurbulence,
  modulateLevel,
  type StereoCurve,
} from '../../dsp/envelope';
import {filterLoop, highShelf} from '../../dsp/filter';
import {mixLayers, type Layer} from '../../dsp/loudness';
import {createMovingNoise} from '../../dsp/noise';
import {resequence} from '../../dsp/resequence';
import {fromOctaveBands} from '../../dsp/spectrum';
import {GUST_TRAVEL_SEC, createGusts} from '../../layers/air';
import type {Recipe} from '../../recipe';
import {STORM_WIND, loadClips} from '../../recordings';

const RUSH_SPECTRUM = fromOctaveBands([
  -20, -9, -3, 0, -2, -9, -17, -25, -33, -44,
]);
/** Vortices behind obstacles of three sizes, at the average wind speed. */
const HOWL_FREQUENCIES_HZ = [310, 520, 830];
const HOWL_Q = 14;

/** Wind over open ground. Level, brightness and pitch all follow its speed. */
export const WIND: Recipe = {
  id: 'wind',
  title: 'Wind',
  category: 'nature',
  durationSec: 59,
  credits: [STORM_WIND.credit],
  async render(context) {
    const gust = createGusts(context, 3.5);
    const getStrength: StereoCurve = (timeSec, channelIndex) =>
      gust(timeSec - channelIndex * GUST_TRAVEL_SEC);

    const rush = createMovingNoise(context, (timeSec, channelIndex) => {
      const strength = getStrength(timeSec, channelIndex);
      const frequencyScale = 1.5 ** strength;
      return frequencyHz =>
        5 * strength + RUSH_SPECTRUM(frequencyHz / frequencyScale);
    });
    const howls = HOWL_FREQUENCIES_HZ.map((restHz, index): Layer => {
      const eddy = createTurbulence(context, 2.5);
      const howl = createMovingNoise(context, (timeSec, channelIndex) => {
        const strength = getStrength(timeSec - index * 0.4, channelIndex * 0.2);
        const centerHz = restHz * 1.3 ** (strength + 0.25 * eddy(timeSec));
        const levelDb = 7 * strength + 6 * eddy(timeSec);
        return frequencyHz => {
          const detuning =
            HOWL_Q * (frequencyHz / centerHz - centerHz / frequencyHz);
          return levelDb - 15 * Math.log10(1 + detuning ** 2);
        };
      });
      return [howl, -8 - 3 * index];
    });
    const recorded = resequence(context, await loadClips(context, STORM_WIND), {
      segmentSec: [2, 4],
      crossfadeSec: 1,
    });
    const debris = modulateLevel(
      filterLoop(recorded, highShelf(3000, -5)),
      (timeSec, channelIndex) => 6 * getStrength(timeSec, channelIndex),
    );
    return narrowStereo(
      mixLayers(
        [addTurbulence(context, rush, 0.4, 1.5), 0],
        [debris, -5],
        ...howls,
      ),
      0.75,
    );
  },
};
