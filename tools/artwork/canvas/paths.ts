import {Path2D} from '@napi-rs/canvas';
import {createRange, FULL_TURN, lerp, offsetPoint} from './math';
import type {Ellipse, Point, Rect} from './math';

/** Maps a ratio in [0, 1] to a point. */
export type Curve = (ratio: number) => Point;

/** `coordinates` lists x and y of each control point in turn. */
export function createBezier(coordinates: number[]): Curve {
  return ratio => {
    let values = coordinates;
    while (values.length > 2) {
      const previous = values;
      values = previous
        .slice(2)
        .map((value, index) => lerp(previous[index], value, ratio));
    }
    return [values[0], values[1]];
  };
}

export function getTangentAngle(curve: Curve, ratio: number): number {
  const [startX, startY] = curve(ratio - 0.001);
  const [endX, endY] = curve(ratio + 0.001);
  return Math.atan2(endY - startY, endX - startX);
}

export function createPolyline(points: Point[]): Path2D {
  const path = new Path2D();
  path.moveTo(...points[0]);
  points.slice(1).forEach(point => path.lineTo(...point));
  return path;
}

export function traceCurve(curve: Curve, pointCount = 200): Path2D {
  return createPolyline(createRange(pointCount).map(curve));
}

/** Outlines a stroke along `curve` whose width varies with the ratio. */
export function createRibbon(
  curve: Curve,
  getWidth: (ratio: number) => number,
  pointCount = 24,
): Path2D {
  const traceEdge = (side: number) =>
    createRange(pointCount).map(ratio =>
      offsetPoint(
        curve(ratio),
        getTangentAngle(curve, ratio) + Math.PI / 2,
        (side * getWidth(ratio)) / 2,
      ),
    );
  return createPolyline([...traceEdge(1), ...traceEdge(-1).reverse()]);
}

export function createEllipse(ellipse: Ellipse, rotation = 0): Path2D {
  const path = new Path2D();
  path.ellipse(...ellipse, rotation, 0, FULL_TURN);
  return path;
}

export function createRoundRect(rect: Rect, radius: number | number[]): Path2D {
  const path = new Path2D();
  path.roundRect(...rect, radius);
  return path;
}

/** A rectangle with a semicircular top. */
export function createArch(rect: Rect): Path2D {
  const radius = rect[2] / 2;
  return createRoundRect(rect, [radius, radius, 0, 0]);
}
