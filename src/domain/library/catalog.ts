import * as v from 'valibot';
import catalog from '../../assets/sounds/catalog.json';

export const SOUND_CATEGORIES = [
  'noise',
  'nature',
  'music',
  'ambience',
] as const;
export type SoundCategory = (typeof SOUND_CATEGORIES)[number];

export interface Sound {
  id: string;
  title: string;
  category: SoundCategory;
  bundled: boolean;
  fileName: string;
  sizeBytes: number;
  durationSec: number;
  loopStartSec: number;
}

export const SOUNDS = catalog as Sound[];
export const BUNDLED_SOUNDS = SOUNDS.filter(sound => sound.bundled);

const soundsById = new Map(SOUNDS.map(sound => [sound.id, sound]));

export const soundIdSchema = v.picklist(SOUNDS.map(sound => sound.id));

export function getSound(soundId: string): Sound {
  const sound = soundsById.get(soundId);
  if (!sound) {
    throw new Error(`The catalog has no sound with the id "${soundId}"`);
  }
  return sound;
}
