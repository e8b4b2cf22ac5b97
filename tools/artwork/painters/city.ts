import {mixColors} from '../canvas/color';
import {HEIGHT, WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';

interface SkylineOptions {
  baseY: number;
  maxHeight: number;
  buildingWidth: number;
  /** From the highest roof to `baseY`. */
  colors: string[];
  windowAlpha: number;
}

const WINDOW_COLORS = ['#ffc377', '#ffe2ad', '#bfe4ff'];

export function drawSkyline(painter: Painter, options: SkylineOptions): void {
  const {baseY, maxHeight, buildingWidth, colors, windowAlpha} = options;
  const {random} = painter;
  const paint = painter.createGradientY(baseY - maxHeight, baseY, colors);
  const pitch = buildingWidth / 5;
  for (let left = -20; left < WIDTH;) {
    const width = pitch * Math.round(random(4, 7));
    const centrality = 1 - Math.abs(left - WIDTH / 2) / WIDTH;
    const top = baseY - maxHeight * centrality * (0.25 + random() ** 2 * 0.75);
    painter.fillRect([left, top, width + 1, HEIGHT], paint);
    if (random() < 0.55) {
      const roofTop = top - pitch * random(0.6, 1.6);
      painter.fillRect([left + pitch, roofTop, width - pitch * 2, 60], paint);
      const mastTop = roofTop - pitch * random(-2, 4);
      painter.fillRect([left + width / 2 - 1, mastTop, 2, 80], paint);
    }
    for (let y = top + pitch; y < baseY; y += pitch * 1.25) {
      const occupancy = random() ** 2 * 0.75;
      for (let x = left + pitch * 0.75; x < left + width - pitch; x += pitch) {
        const alpha = random() < occupancy ? windowAlpha * random(0.3, 1) : 0;
        painter.fillRect(
          [x, y, pitch * 0.5, pitch * 0.6],
          mixColors(WINDOW_COLORS, random() ** 2, alpha),
        );
      }
    }
    left += width;
  }
}
