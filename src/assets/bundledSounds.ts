import brownNoise from './sounds/brown-noise.mp3';
import greenNoise from './sounds/green-noise.mp3';
import morningBells from './sounds/morning-bells.mp3';
import phaseChime from './sounds/phase-chime.mp3';
import pinkNoise from './sounds/pink-noise.mp3';
import rain from './sounds/rain.mp3';
import whiteNoise from './sounds/white-noise.mp3';

const BUNDLED_SOUND_ASSETS: Record<string, number> = {
  'white-noise': whiteNoise,
  'pink-noise': pinkNoise,
  'brown-noise': brownNoise,
  'green-noise': greenNoise,
  rain,
  'morning-bells': morningBells,
  'phase-chime': phaseChime,
};

export function getBundledSoundAsset(soundId: string): number {
  const asset = BUNDLED_SOUND_ASSETS[soundId];
  if (asset === undefined) {
    throw new Error(`No bundled sound has the id "${soundId}"`);
  }
  return asset;
}
