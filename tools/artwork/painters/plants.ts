import {mixColors} from '../canvas/color';
import {createRange, offsetPoint} from '../canvas/math';
import type {Point} from '../canvas/math';
import {WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';
import {createBezier, createRibbon, getTangentAngle} from '../canvas/paths';

interface LeafOptions {
  origin: Point;
  angle: number;
  length: number;
  /** From shadowed to lit. */
  colors: string[];
}

export function drawLeaf(painter: Painter, options: LeafOptions): void {
  const {origin, angle, length, colors} = options;
  const tone = painter.random(0, 0.4);
  const createPaint = (offset: number) =>
    painter.createGradientX(0, 100, [
      mixColors(colors, tone + offset),
      mixColors(colors, tone + offset + 0.4),
    ]);
  painter.drawGroup({origin, rotation: angle, scale: length / 100}, () => {
    painter.fillPath('M0 0C15-30 62-30 100 3C62 22 20 28 0 0', createPaint(0));
    painter.fillPath('M0 0C15-30 62-30 100 3Q50-7 0 0', createPaint(0.2));
  });
}

interface StemOptions {
  /** Bézier control points, from the base to the tip. */
  stem: number[];
  leafLength: number;
  leafCount: number;
  /** From shadowed to lit. */
  colors: string[];
}

/** Draws alternating leaves along a stem and returns their tips. */
export function drawSprig(painter: Painter, options: StemOptions): Point[] {
  const {stem, leafLength, leafCount, colors} = options;
  const curve = createBezier(stem);
  painter.fillPath(
    createRibbon(curve, ratio => leafLength * 0.06 * (1.3 - ratio)),
    colors[0],
  );
  return createRange(leafCount, 0.12, 1).map((ratio, index) => {
    const side = ratio === 1 ? 0 : (index % 2) * 2 - 1;
    const angle =
      getTangentAngle(curve, ratio) + side * painter.random(0.55, 1);
    const length = leafLength * painter.random(0.75, 1.1);
    drawLeaf(painter, {origin: curve(ratio), angle, length, colors});
    return offsetPoint(curve(ratio), angle + 0.03, length);
  });
}

/** A palm or fern frond: paired, drooping leaflets along a stem. */
export function drawFrond(painter: Painter, options: StemOptions): void {
  const {stem, leafLength, leafCount, colors} = options;
  const curve = createBezier(stem);
  for (const ratio of createRange(leafCount, 0.1, 1)) {
    const length = leafLength * Math.sin(0.6 + ratio * 2.25);
    for (const side of [-1, 1]) {
      const spread = side * (1.15 - ratio * 0.75 + painter.random(0, 0.12));
      const angle = getTangentAngle(curve, ratio) + spread;
      const start = curve(ratio);
      const middle = offsetPoint(start, angle, length * 0.6);
      const [tipX, tipY] = offsetPoint(start, angle, length);
      const leaflet = [...start, ...middle, tipX, tipY + length * 0.25];
      painter.fillPath(
        createRibbon(
          createBezier(leaflet),
          along => length * 0.13 * Math.sin(0.3 + along * (Math.PI - 0.3)),
        ),
        mixColors(colors, ratio * 0.6 + painter.random(0, 0.4)),
      );
    }
  }
  painter.fillPath(
    createRibbon(curve, ratio => leafLength * 0.04 * (1.2 - ratio)),
    colors[0],
  );
}

interface GrassOptions {
  getGroundY: (x: number) => number;
  height: number;
  count: number;
  colors: string[];
  span?: [left: number, right: number];
  /** Horizontal offset of a tip as a fraction of the blade's height. */
  lean?: number;
  /** The fraction of blades that carry a seed head. */
  seedRatio?: number;
}

export function drawGrass(painter: Painter, options: GrassOptions): void {
  const {getGroundY, count, colors} = options;
  const {span = [-30, WIDTH], lean = 0, seedRatio = 0} = options;
  const {random} = painter;
  for (let index = 0; index < count; index++) {
    const x = random(...span);
    const y = getGroundY(x) + 6;
    const hasSeedHead = random() < seedRatio;
    const height = options.height * (hasSeedHead ? 1.3 : 1) * random(0.4, 1);
    const tipX = x + height * (lean + random(-0.3, 0.3));
    const blade = createBezier([x, y, x, y - height * 0.65, tipX, y - height]);
    const width = 1.5 + height * 0.018;
    const color = mixColors(colors, random());
    painter.fillPath(
      createRibbon(blade, ratio => width * (1.1 - ratio), 10),
      color,
    );
    if (hasSeedHead) {
      painter.fillEllipse(
        [...blade(0.95), height * 0.08, width * 0.8],
        color,
        getTangentAngle(blade, 0.95),
      );
    }
  }
}

/** `origin` is the center of the pot's base. */
export function drawPottedPlant(
  painter: Painter,
  origin: Point,
  colors: string[],
): void {
  painter.drawGroup({origin}, () => {
    for (const lean of [-75, 70, -30, 25]) {
      const top = -250 + Math.abs(lean) * 1.2;
      const stem = [0, -60, lean * 0.1, -140, lean, top];
      drawSprig(painter, {stem, leafLength: 46, leafCount: 7, colors});
    }
    const paint = painter.createGradientX(-60, 140, colors);
    painter.fillPath('M-42-78H42L33-6Q32 0 26 0H-26Q-32 0-33-6Z', paint);
  });
}
