import {ARTWORK} from './images';

interface Artwork {
  scene: number;
  tile: number;
}

const artworkById: Record<string, Artwork> = ARTWORK;

export function getArtwork(artworkId: string): Artwork {
  const artwork = artworkById[artworkId];
  if (!artwork) {
    throw new Error(`No artwork has the id "${artworkId}"`);
  }
  return artwork;
}
