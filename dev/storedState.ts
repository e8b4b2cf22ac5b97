// Stored slices for scenarios.

const SAVED_AT = '2027-01-04T18:00:00.000Z';

export function createLayers(volumes: Record<string, number>) {
  return Object.entries(volumes).map(([soundId, volume]) => ({
    soundId,
    volume,
  }));
}

export function createMix(
  id: string,
  name: string,
  volumes: Record<string, number>,
) {
  return {
    id,
    name,
    layers: createLayers(volumes),
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
  };
}

export function createSoundPlayback(soundId: string) {
  return {
    selection: {
      item: {type: 'sound', id: soundId},
      layers: createLayers({[soundId]: 100}),
    },
  };
}

export function createMixPlayback({id, layers}: ReturnType<typeof createMix>) {
  return {selection: {item: {type: 'mix', id}, layers}};
}

export const STUDY_MIX = createMix('study', 'Study', {
  'brown-noise': 80,
  cafe: 40,
  'soft-piano': 60,
});
export const CABIN_MIX = createMix('cabin', 'Cabin night', {
  rain: 55,
  fireplace: 70,
  wind: 25,
});
export const LONGEST_MIX = createMix(
  'longest',
  'Wednesday thesis marathon with coffee ☕️',
  {
    'white-noise': 20,
    'pink-noise': 35,
    'brown-noise': 100,
    'green-noise': 0,
    rain: 65,
  },
);
