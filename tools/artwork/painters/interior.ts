import {createColorRamp} from '../canvas/color';
import {createRange} from '../canvas/math';
import type {Point} from '../canvas/math';
import {HEIGHT, WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';
import {createBezier, traceCurve} from '../canvas/paths';
import {drawGlow, drawShadow} from './light';

/** A wooden surface from `top` to the bottom. `colors` run back to front. */
export function drawTable(painter: Painter, top: number, colors: string[]) {
  const ramp = createColorRamp(colors);
  painter.shadePixels([0, top, WIDTH, HEIGHT - top], (x, y) => {
    const distance = (y - top) / 520;
    const grain = painter.noise(x / 520, Math.log(y - top + 120) * 30, 3);
    return ramp(distance + grain * 0.07 + 0.05);
  });
  painter.fillRect([0, top, WIDTH, 2], '#ffffff18');
}

export function drawPendantLamp(
  painter: Painter,
  origin: Point,
  scale: number,
): void {
  painter.drawGroup({origin, scale}, () => {
    drawGlow(painter, [0, 60, 380], '#ffa85690');
    painter.strokePath('M0-70V-1200', '#140c0e', 3.5);
    const shade = painter.createGradientX(-84, 84, [
      '#150d0f',
      '#3c2520',
      '#1b1112',
      '#120b0d',
    ]);
    painter.fillRect([-11, -90, 22, 26], '#7a5230', 4);
    painter.fillPath('M-84 0C-84-94 84-94 84 0Z', shade);
    painter.fillEllipse([0, 0, 83, 11], '#e9a55c');
    painter.fillPath('M-23-6A23 26 0 0 0 23-6Q0-13-23-6', '#fff1d2');
    drawGlow(painter, [0, 8, 110, 80], '#ffd9a0b0');
  });
}

/** `cable` lists Bézier control points. */
export function drawStringLights(
  painter: Painter,
  cable: number[],
  bulbCount: number,
): void {
  const curve = createBezier(cable);
  painter.strokePath(traceCurve(curve), '#0c0a16', 2.5);
  for (const [x, y] of createRange(bulbCount, 0.05, 0.95).map(curve)) {
    painter.fillRect([x - 3.5, y, 7, 11], '#0c0a16');
    drawGlow(painter, [x, y + 18, 85], '#ffb05cb0');
    painter.fillEllipse([x, y + 18, 7.5, 9.5], '#ffe9bd');
  }
}

/** `origin` is the center of the bottom book's base. */
export function drawBooks(painter: Painter, origin: Point, colors: string[]) {
  painter.drawGroup({origin}, () => {
    drawShadow(painter, [0, 0, 140, 10]);
    colors.forEach((color, index) => {
      const width = 190 - index * 18;
      const left = -width / 2 + painter.random(-10, 10);
      const top = -(index + 1) * 30;
      const paint = painter.createGradientY(top, top + 60, [color, '#0a0a14']);
      painter.fillRect([left, top, width, 29], paint, 5);
      for (const offset of [18, 27, width - 22]) {
        painter.fillRect([left + offset, top, 3, 29], '#e9c58a44');
      }
    });
  });
}
