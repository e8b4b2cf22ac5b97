import {applyAlpha, mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {HEIGHT, WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** Rolling swells; each line hides those behind it. */
export function drawBrownNoise(painter: Painter): void {
  drawSky(painter, 620, ['#1e1518', '#43281f', '#965a31']);
  drawGlow(painter, [600, 470, 560], '#ffb06aa0');
  for (const depth of createRange(66)) {
    const baseY = 520 + depth ** 1.35 * 800;
    const crest = createRange(180, 0, WIDTH).map((x): Point => {
      const swell =
        Math.sin(x / 150 + Math.sin(depth * 9) * 1.5 + depth * 5) * 62 +
        Math.sin(x / 310 - depth * 17) * 38;
      return [x, baseY + swell];
    });
    painter.fillPath(
      createPolyline([...crest, [WIDTH, HEIGHT], [0, HEIGHT]]),
      mixColors(['#6b3d22', '#3a2118', '#211412', '#150e0e'], depth),
    );
    const alpha = (1 - depth) ** 1.5;
    const colors = ['#b06a38', '#e39a58', '#ffd9a4', '#c47c44'];
    const faded = colors.map(color => applyAlpha(color, alpha));
    const paint = painter.createGradientX(0, WIDTH, faded);
    painter.strokePath(createPolyline(crest), paint, 2.2);
  }
}
