import {createCanvas} from '@napi-rs/canvas';
import type {Canvas} from '@napi-rs/canvas';
import {applyAlpha} from './canvas/color';
import {createRange, smoothstep} from './canvas/math';
import {FRAME, Painter, WIDTH} from './canvas/Painter';
import type {Scene, TileCrop} from './sceneCatalog';

const DEFAULT_TILE_SIZE = 420;
const DEFAULT_TILE_CROP: TileCrop = {top: 230, size: 840};
const SCRIM_COLOR = '#0a1424';

function cropTile(
  source: Canvas,
  {top, size}: TileCrop,
  tileSize: number,
): Canvas {
  const tile = createCanvas(tileSize, tileSize);
  const context = tile.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    source,
    (WIDTH - size) / 2,
    top,
    size,
    size,
    0,
    0,
    tileSize,
    tileSize,
  );
  return tile;
}

/** Ends every scene in the tab bar's color, which also compresses well. */
function drawBottomFade(painter: Painter, top: number): void {
  const colors = createRange(12).map(ratio =>
    applyAlpha(SCRIM_COLOR, smoothstep(0, 1, ratio)),
  );
  painter.fillRect(FRAME, painter.createGradientY(top, FRAME[3], colors));
}

export function renderScene(
  id: string,
  {draw, tileCrop = DEFAULT_TILE_CROP, tileSize = DEFAULT_TILE_SIZE}: Scene,
) {
  const painter = new Painter(id);
  draw(painter);
  const tile = cropTile(painter.canvas, tileCrop, tileSize);
  drawBottomFade(painter, tileCrop.top + 720);
  return {scene: painter.canvas, tile};
}
