import {join} from 'node:path';
import {decodeOggVorbis} from './decode';
import {toFrames, type Mono} from './dsp/buffer';
import type {Range} from './dsp/context';
import {
  CC0,
  CC_BY_3,
  PUBLIC_DOMAIN,
  type Credit,
  type RenderContext,
} from './recipe';

export interface Recording {
  credit: Credit;
  /** The Debian package, which is also the subdirectory of the files. */
  packageName: string;
  /** Each file's name without ".ogg", and the seconds of it that are usable. */
  files: Record<string, Range[]>;
}

function getFreesoundUrl(soundId: number): string {
  return `https://freesound.org/s/${soundId}/`;
}

function fromRedEclipse(
  work: string,
  author: string,
  files: Recording['files'],
): Recording {
  const sourceUrl = 'https://packages.debian.org/bookworm/redeclipse-data';
  return {
    credit: {work, author, ...CC_BY_3, sourceUrl},
    packageName: 'redeclipse-data',
    files,
  };
}

function fromMinetest(credit: Credit, files: Recording['files']): Recording {
  return {credit, packageName: 'minetest-data', files};
}

function fromSuperTuxKart(
  credit: Credit,
  files: Recording['files'],
): Recording {
  return {credit, packageName: 'supertuxkart-data', files};
}

/** Other passages of the same file, under the same credit. */
function selectPassages(
  recording: Recording,
  files: Recording['files'],
): Recording {
  return {...recording, files};
}

const Q009 = 'Slawek "Q009" Blauciak';
const DOBROIDE = 'Dob "dobroide" Roide';

export const FINE_RAIN = fromRedEclipse('Rain', Q009, {rain: [[0.1, 9.3]]});
export const STORM_RAIN = fromRedEclipse('Storm rain', Q009, {
  stormrain: [[0.1, 7]],
});
export const THUNDER = fromRedEclipse('Thunder', Q009, {
  stormbolts: [
    [0, 12.5],
    [26.3, 47.5],
  ],
});
export const STORM_WIND = fromRedEclipse('Storm wind', Q009, {
  stormwind: [[0.1, 17.8]],
});
// The gaps leave out knocks on the microphone.
export const FOREST_BIRDS = fromRedEclipse('Forest birds', DOBROIDE, {
  forest1: [[0.1, 18.8]],
  forest2: [[0.1, 13.7]],
  forest3: [[0.1, 39.8]],
});
export const DOVE = selectPassages(FOREST_BIRDS, {forest1: [[18.9, 22]]});
export const CICADAS = fromRedEclipse('Cicadas', DOBROIDE, {
  cycadas: [[0.1, 10.9]],
});
// The gap leaves out a siren.
export const DISTANT_CARS = fromRedEclipse('Distant cars', 'fresco and WIM', {
  distant_cars: [
    [0.1, 5.8],
    [8.4, 18.6],
  ],
});

export const SMALL_FIRE = fromMinetest(
  {
    work: 'Small fire',
    author: DOBROIDE,
    ...CC_BY_3,
    sourceUrl: getFreesoundUrl(4211),
  },
  {fire_small: [[0, 6.4]]},
);
export const LARGE_FIRE = fromMinetest(
  {
    work: 'Large fire',
    author: 'Dynamicell',
    ...CC_BY_3,
    sourceUrl: getFreesoundUrl(17548),
  },
  {
    'fire_fire.1': [[0.1, 4.1]],
    'fire_fire.2': [[0.1, 4.2]],
    'fire_fire.3': [[0.1, 4.1]],
  },
);
export const MUFFLED_FIRE = selectPassages(LARGE_FIRE, {
  fire_large: [[0.1, 8.3]],
});
export const STOVE = fromMinetest(
  {
    work: 'Wood stove',
    author: 'iankath',
    ...CC0,
    sourceUrl: getFreesoundUrl(173991),
  },
  {default_furnace_active: [[0.6, 9.4]]},
);
export const TRICKLE = fromMinetest(
  {
    work: 'Flowing water',
    author: 'Yuval',
    ...CC0,
    sourceUrl: getFreesoundUrl(197023),
  },
  Object.fromEntries(
    [1, 2, 3, 4].map(take => [`env_sounds_water.${take}`, [[1.4, 4.5]]]),
  ),
);

export const RESTAURANT_MURMUR = fromSuperTuxKart(
  {
    work: 'Restaurant',
    author: 'Alcappuccino',
    ...CC0,
    sourceUrl: getFreesoundUrl(263528),
  },
  {
    lenautile_restaurant: [
      [0, 5],
      [7, 10.6],
      [11.2, 13.8],
      [17.7, 20.9],
      [21.2, 25.8],
    ],
  },
);
export const RESTAURANT_CROCKERY = selectPassages(RESTAURANT_MURMUR, {
  lenautile_restaurant: [
    [4.9, 7.2],
    [13.8, 17.9],
  ],
});
export const RIVER = fromSuperTuxKart(
  {
    work: 'River',
    author: 'Adam Newns',
    ...CC0,
    sourceUrl: getFreesoundUrl(166310),
  },
  {river_loop: [[0.1, 15.4]]},
);
export const FALLING_WATER = fromSuperTuxKart(
  {
    work: 'Waterfall',
    author: 'Leonard "VKProduktion" Graf',
    ...CC0,
    sourceUrl: getFreesoundUrl(215711),
  },
  {waterfall_loop_2: [[0.1, 14.8]]},
);
export const JUNGLE_BIRDS = fromSuperTuxKart(
  {
    work: 'Exotic birds',
    author: 'James "swiftoid" Swift',
    ...CC0,
    sourceUrl: getFreesoundUrl(182501),
  },
  {
    'exotic-birds': [
      [0.1, 2.8],
      [5, 10],
    ],
  },
);
export const JUNGLE_BIRD_CALL = selectPassages(JUNGLE_BIRDS, {
  'exotic-birds': [[2.1, 5.3]],
});
export const CLOCK = fromSuperTuxKart(
  {
    work: 'Clock',
    author: 'Natalie, pdsounds.org',
    ...PUBLIC_DOMAIN,
    sourceUrl: 'https://packages.debian.org/bookworm/supertuxkart-data',
  },
  {clock: [[0.2, 6.7]]},
);

/** Decodes the usable passages of a recording. All of the files are mono. */
export async function loadClips(
  {recordingsDirectory}: RenderContext,
  {packageName, files}: Recording,
): Promise<Mono[]> {
  const clips: Mono[] = [];
  for (const [name, passages] of Object.entries(files)) {
    const [channel] = await decodeOggVorbis(
      join(recordingsDirectory, packageName, `${name}.ogg`),
    );
    clips.push(
      ...passages.map(passage => channel.subarray(...passage.map(toFrames))),
    );
  }
  return clips;
}
