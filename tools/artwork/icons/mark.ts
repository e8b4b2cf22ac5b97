import type {Canvas} from '@napi-rs/canvas';
import {mixColors} from '../canvas/color';
import {createRange} from '../canvas/math';
import {Painter} from '../canvas/Painter';
import {createEllipse, traceCurve} from '../canvas/paths';
import {drawGlow} from '../painters/light';

// The mark is drawn around the origin with this outer radius, then scaled.
const MARK_RADIUS = 100;

const MARK_STYLES = {
  color: {
    ringWidth: 6.5,
    lineCount: 9,
    lineWidth: 3.3,
    colors: ['#ffffff', '#8fe3dc', '#3fbdb4'],
  },
  monochrome: {ringWidth: 9, lineCount: 5, lineWidth: 6, colors: ['#ffffff']},
  // Two heavy lines stay separate at 24 dp.
  glyph: {ringWidth: 16, lineCount: 2, lineWidth: 16, colors: ['#ffffff']},
};

export interface IconOptions {
  hasBackground?: boolean;
  /** `diameter` is a fraction of the icon's size. */
  mark?: {style: keyof typeof MARK_STYLES; diameter: number};
}

function drawMark(painter: Painter, style: keyof typeof MARK_STYLES): void {
  const {ringWidth, lineCount, lineWidth, colors} = MARK_STYLES[style];
  const radius = MARK_RADIUS - ringWidth / 2;
  const spread = Math.min(34, lineCount * 10);
  painter.drawGroup({clip: createEllipse([0, 0, radius, radius])}, () => {
    for (const depth of createRange(lineCount, 1, 0)) {
      const offset = depth * 2 - 1;
      const line = traceCurve(ratio => {
        const phase = (ratio * 2 - 1) * Math.PI;
        const separation = spread * (1 + 0.08 * Math.cos(phase));
        return [
          (ratio * 2 - 1) * MARK_RADIUS,
          Math.sin(phase + offset * 0.45) * 20 + offset * separation,
        ];
      });
      painter.strokePath(line, mixColors(colors, depth), lineWidth);
    }
  });
  painter.strokeCircle([0, 0, radius], '#ffffff', ringWidth);
}

function drawBackground(painter: Painter, size: number): void {
  const colors = ['#151d38', '#0f2a42', '#0a4d5e'];
  painter.fillRect(
    [0, 0, size, size],
    painter.createGradientY(0, size, colors),
  );
  drawGlow(painter, [size / 2, size * 0.6, size * 0.65], '#3fbdb460');
}

export function renderIcon(size: number, options: IconOptions): Canvas {
  const {hasBackground, mark} = options;
  const painter = new Painter('icon', size, size);
  if (hasBackground) {
    drawBackground(painter, size);
  }
  if (mark) {
    const scale = (size * mark.diameter) / (MARK_RADIUS * 2);
    painter.drawGroup({origin: [size / 2, size / 2], scale}, () =>
      drawMark(painter, mark.style),
    );
  }
  return painter.canvas;
}
