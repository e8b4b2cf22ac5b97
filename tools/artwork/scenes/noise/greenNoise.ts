import {createRange} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {traceCurve} from '../../canvas/paths';
import {drawGlow, drawParticles, drawWithBloom} from '../../painters/light';
import {drawSky} from '../../painters/sky';

function drawLineLeaf(painter: Painter): void {
  for (const offset of createRange(27, -1, 1)) {
    const vein = traceCurve(ratio => {
      const width = Math.sin(Math.PI * ratio ** 0.95) ** 1.35 * 125;
      const spread = Math.sin((offset * Math.PI) / 2.3) * width;
      return [spread + Math.sin(ratio * 5.5) * 30, -ratio * 620];
    });
    const colors = ['#3fbf8f10', '#6fe0a8a0', '#e0ffd8e0'];
    painter.strokePath(vein, painter.createGradientY(0, -620, colors), 2);
  }
}

/** Three leaves of lines. */
export function drawGreenNoise(painter: Painter): void {
  drawSky(painter, 1500, ['#0b2226', '#15503f', '#0f352e', '#071618']);
  drawGlow(painter, [450, 540, 660], '#6fe0a868');
  const origin: Point = [445, 880];
  drawWithBloom(painter, 18, () => {
    for (const side of [-1, 0, 1]) {
      const scale = 1 - Math.abs(side) * 0.2;
      painter.drawGroup({origin, scale, rotation: side * 0.78}, () =>
        drawLineLeaf(painter),
      );
    }
  });
  drawParticles(painter, {
    area: [60, 240, 780, 600],
    count: 26,
    radius: 2.6,
    colors: ['#c8ffd8'],
  });
}
