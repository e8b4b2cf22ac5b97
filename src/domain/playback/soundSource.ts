import tones from '../../assets/sounds/tones.json';

/** A file on this device and the region of it that loops. */
export interface SoundSource {
  soundId: string;
  /** Relative to the downloads directory. Null for a bundled sound. */
  localPath: string | null;
  loopStartSec: number;
  durationSec: number;
}

export function createBundledSource(sound: {
  id: string;
  loopStartSec: number;
  durationSec: number;
}): SoundSource {
  const {id, loopStartSec, durationSec} = sound;
  return {soundId: id, localPath: null, loopStartSec, durationSec};
}

export const ALARM_TONE_TITLE = tones.alarm.title;
export const ALARM_TONE_SOURCE = createBundledSource(tones.alarm);
export const CHIME_SOURCE = createBundledSource(tones.chime);
