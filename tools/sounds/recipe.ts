import type {Stereo} from './dsp/buffer';
import type {LoopContext} from './dsp/context';
import type {BitrateKbps} from './output/mp3';

export type Category = 'noise' | 'nature' | 'ambience' | 'music';

/** A third-party recording, sample set or score that a recipe uses. */
export interface Credit {
  work: string;
  author: string;
  licence: string;
  licenceUrl: string;
  sourceUrl?: string;
}

export const CC0 = {
  licence: 'CC0 1.0',
  licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
};
export const CC_BY_3 = {
  licence: 'CC BY 3.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/3.0/',
};
export const PUBLIC_DOMAIN = {
  licence: 'Public domain',
  licenceUrl: 'https://creativecommons.org/publicdomain/mark/1.0/',
};

/** `frameCount` is the recipe's duration, and its id seeds `random`. */
export interface RenderContext extends LoopContext {
  recordingsDirectory: string;
}

export interface Recipe {
  id: string;
  title: string;
  category: Category;
  /** Ships inside the app. All other sounds are downloaded. */
  bundled?: boolean;
  durationSec: number;
  /** Overrides the catalog's loudness target of -23 LUFS. */
  targetLufs?: number;
  /** Overrides 160 kbit/s. Dense transients are the hardest case for MP3. */
  bitrateKbps?: BitrateKbps;
  credits: Credit[];
  /** Returns one period of the loop, at any level. */
  render(context: RenderContext): Stereo | Promise<Stereo>;
}
