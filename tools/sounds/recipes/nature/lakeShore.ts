import type {Stereo} from '../../dsp/buffer';
import {
  createSwellEnvelope,
  modulateLevel,
  type SwellShape,
} from '../../dsp/envelope';
import {mixLayers} from '../../dsp/loudness';
import {resequence} from '../../dsp/resequence';
import {addReverb} from '../../dsp/reverb';
import {createBreeze} from '../../layers/air';
import {createBubbles, listBreaks} from '../../layers/water';
import type {Recipe} from '../../recipe';
import {RIVER, TRICKLE, loadClips} from '../../recordings';

/** Small waves that lap against stones, gurgle between them and drain away. */
export const LAKE_SHORE: Recipe = {
  id: 'lake-shore',
  title: 'Lake shore',
  category: 'nature',
  durationSec: 55,
  credits: [TRICKLE.credit, RIVER.credit],
  async render(context) {
    const breaks = listBreaks(context, [1.4, 4.4], 9);
    const followBreaks = (loop: Stereo, shape: SwellShape) =>
      modulateLevel(loop, createSwellEnvelope(context, breaks, shape));
    const trickle = await loadClips(context, TRICKLE);
    // Slower water sounds like larger bubbles.
    const slosh = resequence(context, await loadClips(context, RIVER), {
      pans: [-0.7, 0.7],
      speed: [0.55, 0.7],
    });
    const splash = resequence(context, trickle, {
      pans: [-0.8, 0.8],
      speed: [0.8, 1],
    });
    const drain = resequence(context, trickle, {speed: [0.95, 1.25]});
    const shore = mixLayers(
      [followBreaks(slosh, {riseSec: 0.7, fallSec: 0.9, floorDb: -14}), 0],
      [
        followBreaks(createBubbles(context, 14, [220, 700]), {
          riseSec: 0.3,
          fallSec: 0.6,
          floorDb: -25,
        }),
        -9,
      ],
      [
        followBreaks(splash, {
          delaySec: 0.15,
          riseSec: 0.3,
          fallSec: 1.1,
          floorDb: -24,
        }),
        -1,
      ],
      [
        followBreaks(drain, {
          delaySec: 0.9,
          riseSec: 0.8,
          fallSec: 1.6,
          floorDb: -13,
        }),
        -9,
      ],
    );
    return mixLayers(
      [addReverb(shore, context.random, {decaySec: 0.4, wetDb: -12}), 0],
      [createBreeze(context), -16],
    );
  },
};
