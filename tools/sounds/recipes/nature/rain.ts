import {mixLayers} from '../../dsp/loudness';
import {RAIN_CREDITS, createEaveDrips, createRainfall} from '../../layers/rain';
import type {Recipe} from '../../recipe';

/** Steady rain in a garden, heard from under the eaves. */
export const RAIN: Recipe = {
  id: 'rain',
  title: 'Rain',
  category: 'nature',
  bundled: true,
  durationSec: 45,
  bitrateKbps: 192,
  credits: RAIN_CREDITS,
  async render(context) {
    return mixLayers(
      [await createRainfall(context), 0],
      [createEaveDrips(context), -16],
    );
  },
};
