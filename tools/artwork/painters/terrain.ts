import {createColorRamp, mixRgba, parseColor} from '../canvas/color';
import {createRange, FULL_TURN, smoothstep} from '../canvas/math';
import type {Ellipse, Point} from '../canvas/math';
import {HEIGHT, WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';
import {createPolyline} from '../canvas/paths';
import {drawPine} from './trees';

interface RidgeOptions {
  y: number;
  amplitude: number;
  /** From the crest down to `depth` below it. */
  colors: string[];
  depth?: number;
  /** Vertical pixels gained for each horizontal pixel. */
  slope?: number;
  octaveCount?: number;
  pineHeight?: number;
}

/** Returns the function that gives the crest's y at any x. */
export function drawRidge(painter: Painter, options: RidgeOptions) {
  const {y, amplitude, colors, depth = 190, slope = 0} = options;
  const {octaveCount = 6, pineHeight = 0} = options;
  const {noise, random} = painter;
  const getCrestY = (x: number) =>
    y + amplitude * noise(x / 520, y / 7, octaveCount) + slope * (x - 450);
  const top = y - amplitude / 2 - pineHeight / 2;
  const paint = painter.createGradientY(top, y + depth, colors);
  const crest = createRange(480, -30, WIDTH + 30).map((x): Point => [
    x,
    getCrestY(x),
  ]);
  painter.fillPath(
    createPolyline([...crest, [WIDTH + 30, HEIGHT], [-30, HEIGHT]]),
    paint,
  );
  for (let x = -10; pineHeight > 0 && x < WIDTH + 20;) {
    const height = pineHeight * (random(0.6, 1.1) + noise(x / 130, y) * 0.35);
    drawPine(painter, [x, getCrestY(x) + height * 0.16], height, paint);
    x += pineHeight * random(0.1, 0.34);
  }
  return getCrestY;
}

interface MountainOptions {
  peak: Point;
  baseY: number;
  /** From the shadowed left face to the lit right face. */
  colors: string[];
  hazeColor: string;
}

export function drawMountain(painter: Painter, options: MountainOptions): void {
  const {peak, baseY, colors, hazeColor} = options;
  const [peakX, peakY] = peak;
  const {noise} = painter;
  const ramp = createColorRamp(colors);
  const haze = parseColor(hazeColor);
  painter.shadePixels([0, peakY - 30, WIDTH, baseY - peakY + 30], (x, y) => {
    const distance = Math.abs(x - peakX);
    const roughness = Math.min(34, 6 + distance / 4);
    const crestY =
      peakY + distance ** 0.9 * 1.35 + noise(x / 90, peakX, 5) * roughness;
    const altitude = (y - peakY) / (baseY - peakY);
    const descent = Math.abs(y - peakY) + 40;
    const jitter = noise(x / 60, y / 45, 3) * Math.min(16, descent * 0.1);
    const bearing = (x - peakX + jitter) / descent;
    const gully =
      noise(bearing * 2.6 + peakX, y / 170, 3) * smoothstep(20, 130, descent);
    const light = smoothstep(-0.05, 0.05, bearing * 0.55 + gully * 0.7);
    const color = mixRgba(
      ramp(light * 0.8 + gully * 0.16 + 0.1),
      haze,
      smoothstep(0, 1.05, altitude),
    );
    color[3] = smoothstep(-1, 1, y - crestY);
    return color;
  });
}

/** `colors` run from the lit top to the shadowed base. */
export function drawRock(
  painter: Painter,
  [x, y, radiusX, radiusY]: Ellipse,
  colors: string[],
): void {
  const outline = createPolyline(
    createRange(48, 0, FULL_TURN).map((angle): Point => {
      const [u, v] = [Math.cos(angle), Math.sin(angle)];
      const scale = 1 + painter.noise(u + x, v + y, 2) * 0.2;
      return [x + u * radiusX * scale, y + Math.min(v * scale, 0.4) * radiusY];
    }),
  );
  const start: Point = [x + radiusY * 0.2, y - radiusY];
  const end: Point = [x, y + radiusY * 0.2];
  painter.fillPath(outline, painter.createGradient(start, end, colors));
}
