export type Point = [x: number, y: number];
export type Circle = [x: number, y: number, radius: number];
export type Rect = [x: number, y: number, width: number, height: number];
export type Ellipse = [x: number, y: number, radiusX: number, radiusY: number];

export const FULL_TURN = Math.PI * 2;

export function clamp(value: number, min = 0, max = 1): number {
  return Math.max(min, Math.min(max, value));
}

export function lerp(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const ratio = clamp((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

/** A Gaussian that is 1 at `offset` 0 and 1/e at `offset` ±`width`. */
export function getFalloff(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

/** Returns `count` evenly spaced values from `start` to `end`, inclusive. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from({length: count}, (_, index) =>
    lerp(start, end, index / Math.max(1, count - 1)),
  );
}

export function offsetPoint(
  [x, y]: Point,
  angle: number,
  distance: number,
): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}
