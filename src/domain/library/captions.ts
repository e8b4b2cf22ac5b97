import {formatCountdown} from '../time/format';
import type {Mix} from '../mixes/mix';
import {getSound, type Sound} from './catalog';
import {CATEGORY_TITLES} from './categories';

export const OFFLINE_CAPTION = 'Available when online';

/** "Nature · 1:12". */
export function formatSoundCaption(sound: Sound): string {
  return `${CATEGORY_TITLES[sound.category]} · ${formatCountdown(Math.round(sound.durationSec))}`;
}

/** "Brown noise, Café, Soft piano". */
export function formatMixCaption(mix: Mix): string {
  return mix.layers.map(({soundId}) => getSound(soundId).title).join(', ');
}
