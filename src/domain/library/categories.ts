import {SOUND_CATEGORIES, SOUNDS, type Sound} from './catalog';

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

/** The catalog by category, as sections of a list. */
export function createSoundSections<Item>(createItem: (sound: Sound) => Item) {
  return SOUND_CATEGORIES.map(category => ({
    title: CATEGORY_TITLES[category],
    data: SOUNDS.filter(sound => sound.category === category).map(createItem),
  }));
}
