import {applyAlpha, createColorRamp, mixRgba} from '../canvas/color';
import {clamp, createRange, smoothstep} from '../canvas/math';
import type {Point} from '../canvas/math';
import {HEIGHT, WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';
import {createEllipse} from '../canvas/paths';

interface WaterOptions {
  horizon: number;
  /** The water's own color, from the horizon to the foreground. */
  colors: string[];
  /** 0.2 is a still pond, 2 the open sea. */
  roughness: number;
}

/** Reflects everything drawn above `horizon` in rippled water. */
export function drawWater(painter: Painter, options: WaterOptions): void {
  const {horizon, colors, roughness} = options;
  const sampleCanvas = painter.createSampler();
  const ramp = createColorRamp(colors);
  painter.shadePixels([0, horizon, WIDTH, HEIGHT - horizon], (x, y) => {
    const distance = y - horizon;
    const perspective = 1 / (distance + 70);
    const u = (x - WIDTH / 2) * perspective * 2.4;
    const v = Math.log(perspective) * 24;
    const slope = painter.noise(u, v, 3) * roughness;
    const sway = painter.noise(u + 40, v * 1.5, 2) * roughness;
    const sourceX = x + sway * (8 + distance * 0.16);
    const sourceY = horizon - Math.abs(distance + slope * (14 + distance / 2));
    const reflection = mixRgba(
      sampleCanvas(sourceX, sourceY - 1),
      sampleCanvas(sourceX + sway * 5, sourceY - 2 - distance / 70),
      0.5,
    );
    const reflectance =
      clamp(0.72 - slope * 0.25) * smoothstep(800, -120, distance);
    return mixRgba(ramp(distance / 800), reflection, reflectance);
  });
}

interface RainOptions {
  count: number;
  /** Horizontal drift for each pixel of fall. */
  slant?: number;
  length?: number;
  width?: number;
}

export function drawRain(painter: Painter, options: RainOptions): void {
  const {count, slant = -0.16, length: maxLength = 110, width = 2.5} = options;
  const {random} = painter;
  for (let index = 0; index < count; index++) {
    const proximity = random() ** 3;
    const [x, y] = [random(-30, WIDTH + 30), random(-60, 1300)];
    const length = maxLength * (0.3 + proximity * 0.7);
    const alpha = (0.14 + proximity * 0.36) * smoothstep(1300, 800, y);
    const colors = ['#dcecff00', applyAlpha('#dcecff', alpha)];
    painter.strokePath(
      `M${x} ${y}l${length * slant} ${length}`,
      painter.createGradientY(y, y + length, colors),
      width * (0.4 + proximity * 0.6),
    );
  }
}

export function drawRipples(
  painter: Painter,
  [x, y]: Point,
  radius: number,
  color: string,
): void {
  for (const ratio of createRange(4, 0.2, 1)) {
    const ring = createEllipse([x, y, radius * ratio, radius * ratio * 0.2]);
    const paint = painter.createGradientY(y - radius * 0.2, y + radius * 0.2, [
      applyAlpha(color, 0.35 * (1.1 - ratio)),
      applyAlpha(color, 0.85 * (1.2 - ratio)),
    ]);
    painter.strokePath(ring, paint, 1.2 + radius / 80);
  }
}
