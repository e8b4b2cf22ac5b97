import {applyAlpha} from '../../canvas/color';
import {createRange, getFalloff} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {traceCurve} from '../../canvas/paths';
import {drawGlow, drawParticles, drawWithBloom} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** A twisted ribbon of lines, as in the app icon. */
export function drawWhiteNoise(painter: Painter): void {
  drawSky(painter, 1500, ['#1b2439', '#42536e', '#2a3850', '#101827']);
  drawGlow(painter, [520, 540, 760], '#cfdff860');
  drawWithBloom(painter, 22, () => {
    for (const offset of createRange(46, -1, 1)) {
      const line = traceCurve(ratio => {
        const swell = Math.sin(ratio * 7.4 + 2.5 + offset * 1.15) * 105;
        const spread = offset * (112 + 62 * Math.sin(ratio * 5.2 - 0.2));
        return [ratio * WIDTH, 590 + swell + spread - ratio * 40];
      });
      const alpha = 0.2 + 0.6 * getFalloff(offset + 0.35, 0.7);
      painter.strokePath(line, applyAlpha('#f0f6ff', alpha), 2);
    }
  });
  drawParticles(painter, {
    area: [0, 220, WIDTH, 720],
    count: 70,
    radius: 2,
    colors: ['#e4eeff'],
  });
}
