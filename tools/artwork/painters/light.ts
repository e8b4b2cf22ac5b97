import {applyAlpha, mixColors, parseColor} from '../canvas/color';
import {createRange, offsetPoint} from '../canvas/math';
import type {Circle, Ellipse, Point, Rect} from '../canvas/math';
import type {Painter} from '../canvas/Painter';
import {createPolyline} from '../canvas/paths';

function fillSoftEllipse(
  painter: Painter,
  [x, y, radiusX, radiusY = radiusX]: Circle | Ellipse,
  color: string,
): void {
  const peakAlpha = parseColor(color)[3];
  const stops = createRange(17, 1, 0).map(ratio =>
    applyAlpha(color, peakAlpha * ratio ** 2.3),
  );
  painter.drawGroup({origin: [x, y], scale: [1, radiusY / radiusX]}, () => {
    const circle: Circle = [0, 0, radiusX];
    painter.fillCircle(circle, painter.createRadialGradient(circle, stops));
  });
}

/** Adds light. The alpha of `color` is the intensity at the center. */
export function drawGlow(
  painter: Painter,
  area: Circle | Ellipse,
  color: string,
): void {
  painter.drawGroup({blend: 'screen'}, () =>
    fillSoftEllipse(painter, area, color),
  );
}

export function drawShadow(painter: Painter, area: Ellipse): void {
  fillSoftEllipse(painter, area, '#04050c');
  fillSoftEllipse(painter, area, '#04050c');
}

/** Draws `draw` with a halo of its own colors. `draw` runs twice. */
export function drawWithBloom(
  painter: Painter,
  blur: number,
  draw: () => void,
): void {
  painter.drawLayer({blur, blend: 'screen'}, draw);
  draw();
}

interface RayOptions {
  source: Point;
  angles: [start: number, end: number];
  length: number;
  color: string;
}

export function drawLightRays(painter: Painter, options: RayOptions): void {
  const {source, angles, length, color} = options;
  const paint = painter.createRadialGradient(
    [...source, length],
    [color, applyAlpha(color, 0)],
  );
  painter.drawLayer({blur: 7, blend: 'screen'}, () => {
    for (const baseAngle of createRange(11, ...angles)) {
      const angle = painter.randomNear(baseAngle, 0.08);
      const wedge = createPolyline([
        source,
        offsetPoint(source, angle, length),
        offsetPoint(source, angle + painter.random(0.012, 0.075), length),
      ]);
      painter.fillPath(wedge, paint);
    }
  });
}

interface ScatterOptions {
  area: Rect;
  count: number;
  radius: number;
  colors: string[];
}

function createScatteredCircle(
  {random}: Painter,
  {area: [left, top, width, height], radius}: ScatterOptions,
): Circle {
  const size = radius * (0.35 + 0.65 * random() ** 2.5);
  return [left + random(0, width), top + random(0, height), size];
}

/** Out-of-focus lights. */
export function drawBokeh(painter: Painter, options: ScatterOptions): void {
  const {count, colors} = options;
  for (const blur of [9, 2.5]) {
    painter.drawLayer({blur, blend: 'screen'}, () => {
      for (let index = 0; index < count / 2; index++) {
        painter.fillCircle(
          createScatteredCircle(painter, options),
          applyAlpha(colors[index % colors.length], painter.random(0.06, 0.3)),
        );
      }
    });
  }
}

/** Small points of light with halos: fireflies, dust and spray. */
export function drawParticles(painter: Painter, options: ScatterOptions): void {
  for (let index = 0; index < options.count; index++) {
    const [x, y, radius] = createScatteredCircle(painter, options);
    const alpha = painter.random(0.3, 1);
    const color = mixColors(options.colors, painter.random(), alpha);
    drawGlow(painter, [x, y, radius * 8], applyAlpha(color, alpha * 0.55));
    painter.fillCircle([x, y, radius], color);
  }
}
