import {MUSIC_RECIPES} from '../music';
import type {Recipe} from '../recipe';

/** Every sound, in catalog order. */
export const RECIPES: Recipe[] = [...MUSIC_RECIPES];
