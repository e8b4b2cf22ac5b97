import {mixColors} from '../canvas/color';
import {createRange, FULL_TURN, lerp, offsetPoint} from '../canvas/math';
import type {Ellipse, Point} from '../canvas/math';
import type {Paint, Painter} from '../canvas/Painter';
import {createBezier, createPolyline, createRibbon} from '../canvas/paths';

export function drawPine(
  painter: Painter,
  [x, baseY]: Point,
  height: number,
  paint: Paint,
): void {
  const {random} = painter;
  const top = baseY - height;
  const tierCount = Math.round(5 + Math.sqrt(height) * 0.9);
  const tierHeight = (height * 0.86) / tierCount;
  const traceSide = (side: number) =>
    createRange(tierCount, 0.06, 0.88).flatMap((ratio): Point[] => {
      const y = top + height * ratio + random(-0.2, 0.2) * tierHeight;
      const reach = side * height * 0.21 * ratio ** 0.9 * random(0.65, 1.15);
      return [
        [x + reach * 0.55, y - tierHeight * 0.25],
        [x + reach, y + tierHeight * 0.1],
        [x + reach * 0.72, y + tierHeight * 0.22],
        [x + reach * 0.76, y + tierHeight * 0.5],
        [x + reach * 0.5, y + tierHeight * 0.3],
        [x + reach * 0.46, y + tierHeight * 0.55],
        [x + reach * 0.22, y + tierHeight * 0.25],
      ];
    });
  painter.fillPath(
    createPolyline([[x, top], ...traceSide(1), ...traceSide(-1).reverse()]),
    paint,
  );
  painter.fillRect(
    [x - height * 0.012, top + height / 2, height * 0.024, height / 2],
    paint,
  );
}

interface FoliageOptions {
  leafSize: number;
  /** From the lit top to the shadowed underside. */
  colors: string[];
}

export function drawFoliage(
  painter: Painter,
  [x, y, radiusX, radiusY]: Ellipse,
  {leafSize, colors}: FoliageOptions,
): void {
  const {random} = painter;
  const leafCount = (radiusX * radiusY * 3) / leafSize ** 2;
  painter.fillEllipse(
    [x, y, radiusX * 0.72, radiusY * 0.68],
    mixColors(colors, 0.7),
  );
  for (let index = 0; index < leafCount; index++) {
    const [u, v] = offsetPoint([0, 0], random(0, FULL_TURN), random() ** 0.6);
    const size = leafSize * random(0.6, 1.2);
    painter.fillEllipse(
      [x + u * radiusX, y + v * radiusY, size, size * 0.45],
      mixColors(colors, 0.5 + v * 0.5 + random(-0.2, 0.2)),
      random(-1, 1),
    );
  }
}

interface TreeOptions extends FoliageOptions {
  base: Point;
  height: number;
  trunkColor: string;
  /** Radians that each fork bends to the right. */
  bend?: number;
}

export function drawTree(painter: Painter, options: TreeOptions): void {
  const {base, height, trunkColor, bend = 0} = options;
  const {random} = painter;
  const tips: Point[] = [];

  function drawBranch(start: Point, angle: number, depth: number) {
    const length = height * 0.27 * 0.72 ** depth * random(0.7, 1.2);
    const width = height * 0.062 * 0.62 ** depth;
    const middle = offsetPoint(start, angle + random(-0.3, 0.1), length / 2);
    const end = offsetPoint(start, angle + bend, length);
    const curve = createBezier([...start, ...middle, ...end]);
    painter.fillPath(
      createRibbon(curve, ratio => width * lerp(1, 0.62, ratio ** 0.5)),
      trunkColor,
    );
    painter.fillCircle([...end, width * 0.31], trunkColor);
    if (depth >= 2) {
      tips.push(end);
    }
    const forks = depth < 2 ? [-1.45, 0, 1.45] : [-1.2, 1.2];
    for (const fork of depth < 4 ? forks : []) {
      drawBranch(end, angle + bend + fork * random(0.35, 0.6), depth + 1);
    }
  }

  drawBranch(base, -Math.PI / 2, 0);
  for (const tip of tips.sort((first, second) => first[1] - second[1])) {
    const radius = height * random(0.06, 0.11);
    drawFoliage(painter, [...tip, radius, radius * 0.55], options);
  }
}

export function drawCypress(
  painter: Painter,
  [x, baseY]: Point,
  height: number,
  colors: string[],
): void {
  for (const ratio of createRange(26, 0.02, 1)) {
    const radius = height * 0.095 * Math.sin(ratio ** 0.9 * 2.5);
    const y = baseY - height * (1 - ratio);
    drawFoliage(painter, [x, y, radius, height * 0.06], {leafSize: 4, colors});
  }
}

interface TrunkRowOptions {
  positions: number[];
  baseY: number;
  width: number;
  paint: Paint;
}

/** Trunks that rise out of the top of the frame. */
export function drawTrunks(painter: Painter, options: TrunkRowOptions): void {
  const {positions, baseY, paint} = options;
  const {random} = painter;
  for (const x of positions) {
    const width = options.width * random(0.7, 1.2);
    const [middleX, topX] = [x + random(-25, 25), x + random(-35, 35)];
    const trunk = createBezier([x, baseY, middleX, baseY / 2, topX, -20]);
    const getWidth = (ratio: number) =>
      width * (1 - ratio * 0.35 + Math.exp(-ratio * 20) * 1.1);
    painter.fillPath(createRibbon(trunk, getWidth, 60), paint);
    for (const side of [-1, 1, -1, 1]) {
      const [startX, startY] = trunk(random(0.62, 0.95));
      const reach = side * Math.min(width, 44) * random(2, 4);
      const rise = Math.abs(reach) * random(0.6, 1.2);
      const bend: Point = [startX + reach * 0.7, startY - rise * 0.35];
      const end: Point = [startX + reach, startY - rise];
      const branch = createBezier([startX, startY, ...bend, ...end]);
      painter.fillPath(
        createRibbon(branch, ratio => width * 0.24 * (1 - ratio)),
        paint,
      );
    }
  }
}
