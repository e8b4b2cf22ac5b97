import {createCafeRoom} from '../../layers/cafe';
import type {Recipe} from '../../recipe';
import {RESTAURANT_MURMUR} from '../../recordings';

/** A busy café in which no conversation is close enough to follow. */
export const CAFE: Recipe = {
  id: 'cafe',
  title: 'Café',
  category: 'ambience',
  durationSec: 56,
  credits: [RESTAURANT_MURMUR.credit],
  render: context => createCafeRoom(context, 4),
};
