import * as v from 'valibot';
import {soundIdSchema} from '../library/catalog';
import {MAX_VOLUME, type Mix, type MixLayer} from '../mixes/mix';

export const playbackItemSchema = v.variant('type', [
  v.object({type: v.literal('sound'), id: soundIdSchema}),
  v.object({type: v.literal('mix'), id: v.string()}),
]);
export type PlaybackItem = v.InferOutput<typeof playbackItemSchema>;

/** An item with its current layers. They are a draft if they differ from the item's own. */
export interface PlaybackSelection {
  item: PlaybackItem;
  layers: MixLayer[];
}

/**
 * `paused` keeps the lock-screen controls and `stopped` removes them.
 * Only `interrupted` resumes when the system allows it.
 */
export type PlaybackStatus = 'playing' | 'paused' | 'interrupted' | 'stopped';

export function isSameItem(
  first: PlaybackItem | null,
  second: PlaybackItem | null,
): boolean {
  return first?.type === second?.type && first?.id === second?.id;
}

/** Null if `item` is a mix that no longer exists. */
export function createSelection(
  item: PlaybackItem,
  mixes: Mix[],
): PlaybackSelection | null {
  if (item.type === 'sound') {
    return {item, layers: [{soundId: item.id, volume: MAX_VOLUME}]};
  }
  const mix = mixes.find(({id}) => id === item.id);
  return mix ? {item, layers: mix.layers} : null;
}
