import {MUSIC_RECIPES} from '../music';
import type {Recipe} from '../recipe';
import {AIRPLANE_CABIN} from './ambience/airplaneCabin';
import {CAFE} from './ambience/cafe';
import {DISTANT_TRAFFIC} from './ambience/distantTraffic';
import {FAN} from './ambience/fan';
import {FIREPLACE} from './ambience/fireplace';
import {NIGHT_TRAIN} from './ambience/nightTrain';
import {RAINY_CAFE} from './ambience/rainyCafe';
import {TICKING_CLOCK} from './ambience/tickingClock';
import {WIND_CHIMES} from './ambience/windChimes';
import {CAMPFIRE} from './nature/campfire';
import {FOREST} from './nature/forest';
import {LAKE_SHORE} from './nature/lakeShore';
import {LIGHT_RAIN} from './nature/lightRain';
import {OCEAN_WAVES} from './nature/oceanWaves';
import {RAIN} from './nature/rain';
import {RAINFOREST} from './nature/rainforest';
import {RAIN_ON_A_TENT} from './nature/rainOnATent';
import {STREAM} from './nature/stream';
import {SUMMER_NIGHT} from './nature/summerNight';
import {THUNDERSTORM} from './nature/thunderstorm';
import {WATERFALL} from './nature/waterfall';
import {WIND} from './nature/wind';
import {WIND_IN_TREES} from './nature/windInTrees';
import {BROWN_NOISE} from './noise/brownNoise';
import {DEEP_BROWN} from './noise/deepBrown';
import {GREEN_NOISE} from './noise/greenNoise';
import {GREY_NOISE} from './noise/greyNoise';
import {PINK_NOISE} from './noise/pinkNoise';
import {WHITE_NOISE} from './noise/whiteNoise';

/** Every sound, in catalog order. */
export const RECIPES: Recipe[] = [
  WHITE_NOISE,
  PINK_NOISE,
  BROWN_NOISE,
  GREEN_NOISE,
  GREY_NOISE,
  DEEP_BROWN,
  RAIN,
  LIGHT_RAIN,
  RAIN_ON_A_TENT,
  THUNDERSTORM,
  OCEAN_WAVES,
  LAKE_SHORE,
  WIND,
  WIND_IN_TREES,
  CAMPFIRE,
  FOREST,
  RAINFOREST,
  STREAM,
  WATERFALL,
  SUMMER_NIGHT,
  CAFE,
  RAINY_CAFE,
  FAN,
  AIRPLANE_CABIN,
  NIGHT_TRAIN,
  FIREPLACE,
  DISTANT_TRAFFIC,
  TICKING_CLOCK,
  WIND_CHIMES,
  ...MUSIC_RECIPES,
];
