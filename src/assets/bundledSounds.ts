import brownNoise from './sounds/brown-noise.mp3';
import greenNoise from './sounds/green-noise.mp3';
import morningBells from './sounds/morning-bells.mp3';
import phaseChime from './sounds/phase-chime.mp3';
import pinkNoise from './sounds/pink-noise.mp3';
import rain from './sounds/rain.mp3';
import whiteNoise from './sounds/white-noise.mp3';

export const BUNDLED_SOUND_ASSETS: Record<string, number> = {
  'white-noise': whiteNoise,
  'pink-noise': pinkNoise,
  'brown-noise': brownNoise,
  'green-noise': greenNoise,
  rain,
  'morning-bells': morningBells,
  'phase-chime': phaseChime,
};
