export const SOUND_SERVER_PATH = '/sounds';

export const SERVER_MODES = [
  'normal',
  'slow',
  'reset',
  'error',
  'stall',
  'wrongBody',
  'oversized',
] as const;
export type ServerMode = (typeof SERVER_MODES)[number];

/** The mode is part of the URL, so that clients of one server do not affect each other. */
export function getSoundHost(origin: string, mode: ServerMode): string {
  return `${origin}${SOUND_SERVER_PATH}/${mode}`;
}
