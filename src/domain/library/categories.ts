import {SOUND_CATEGORIES} from './catalog';

/** The folders of the Library, in display order. */
export const LIBRARY_CATEGORIES = [
  ...SOUND_CATEGORIES,
  'downloads',
  'mixes',
] as const;
export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

export const CATEGORY_TITLES: Record<LibraryCategory, string> = {
  noise: 'Noises',
  nature: 'Nature',
  music: 'Music',
  ambience: 'Ambience',
  downloads: 'Downloads',
  mixes: 'My Mixes',
};
