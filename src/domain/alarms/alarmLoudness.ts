import {DEFAULT_ALARM_SOUND_ID} from './alarm';

// +6 dB. Catalog sounds are at −23 LUFS, and Morning bells is at −16 LUFS.
export const CATALOG_ALARM_GAIN = 2;

export function getAlarmGain(soundId: string): number {
  return soundId === DEFAULT_ALARM_SOUND_ID ? 1 : CATALOG_ALARM_GAIN;
}
