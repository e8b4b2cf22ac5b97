import type {Recipe} from '../recipe';
import {AMBIENT_DRIFT} from './pieces/ambientDrift';
import {CANON_IN_D} from './pieces/canonInD';
import {DEEP_SPACE} from './pieces/deepSpace';
import {GYMNOPEDIE} from './pieces/gymnopedie';
import {LO_FI_BEATS} from './pieces/loFiBeats';
import {LO_FI_EVENING} from './pieces/loFiEvening';
import {NIGHT_PIANO} from './pieces/nightPiano';
import {PRELUDE_IN_C} from './pieces/preludeInC';
import {QUIET_GUITAR} from './pieces/quietGuitar';
import {SINGING_BOWLS} from './pieces/singingBowls';
import {SOFT_PIANO} from './pieces/softPiano';

export const MUSIC_RECIPES: Recipe[] = [
  SOFT_PIANO,
  NIGHT_PIANO,
  LO_FI_BEATS,
  LO_FI_EVENING,
  PRELUDE_IN_C,
  GYMNOPEDIE,
  CANON_IN_D,
  AMBIENT_DRIFT,
  DEEP_SPACE,
  SINGING_BOWLS,
  QUIET_GUITAR,
];
