import * as v from 'valibot';
import {getSound, soundIdSchema} from '../library/catalog';
import {createIntegerSchema} from '../numberRange';
import {getLengthError} from '../text/userText';
import {timestampSchema} from '../time/timestampSchema';

export const MAX_LAYER_COUNT = 5;
export const MAX_LAYERS_NOTICE = `Maximum ${MAX_LAYER_COUNT} layers`;
const MAX_MIX_NAME_LENGTH = 40;
export const MAX_VOLUME = 100;
export const ADDED_LAYER_VOLUME = 50;
export const VOLUME_RANGE = {min: 0, max: MAX_VOLUME};

export const volumeSchema = createIntegerSchema(VOLUME_RANGE);

const layerSchema = v.object({soundId: soundIdSchema, volume: volumeSchema});
export type MixLayer = v.InferOutput<typeof layerSchema>;

export const layersSchema = v.pipe(
  v.array(layerSchema),
  v.minLength(1),
  v.maxLength(MAX_LAYER_COUNT),
  v.check(
    layers =>
      new Set(layers.map(({soundId}) => soundId)).size === layers.length,
  ),
);

export const mixSchema = v.object({
  id: v.string(),
  name: v.pipe(
    v.string(),
    v.check(name => getMixNameError(name) === null),
  ),
  layers: layersSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Mix = v.InferOutput<typeof mixSchema>;

/** `name` must be normalized with `normalizeUserText`. */
export function getMixNameError(name: string): string | null {
  if (name === '') {
    return 'Give your mix a name.';
  }
  return getLengthError(name, MAX_MIX_NAME_LENGTH);
}

export function getLayerRefusal(
  layers: MixLayer[],
  soundId: string,
): string | null {
  if (layers.some(layer => layer.soundId === soundId)) {
    return 'Already in this mix';
  }
  return layers.length >= MAX_LAYER_COUNT ? MAX_LAYERS_NOTICE : null;
}

export function areLayersEqual(first: MixLayer[], second: MixLayer[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({soundId, volume}, index) =>
        soundId === second[index]?.soundId && volume === second[index]?.volume,
    )
  );
}

/** The sound whose scene represents `layers`: the loudest, preferring any that is not a noise. */
export function getArtworkSoundId(layers: MixLayer[]): string {
  const scenicLayers = layers.filter(
    ({soundId}) => getSound(soundId).category !== 'noise',
  );
  const candidates = scenicLayers.length > 0 ? scenicLayers : layers;
  return candidates.reduce((loudest, layer) =>
    layer.volume > loudest.volume ? layer : loudest,
  ).soundId;
}

/** "Rain", "Rain + Café" or "Rain + 2 more". */
export function formatDraftTitle(layers: MixLayer[]): string {
  const titles = layers.map(({soundId}) => getSound(soundId).title);
  return titles.length > 2
    ? `${titles[0]} + ${titles.length - 1} more`
    : titles.join(' + ');
}
