import {mixColors} from '../../canvas/color';
import {createRange, FULL_TURN, offsetPoint} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {traceCurve} from '../../canvas/paths';
import {drawGlow, drawWithBloom} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** A blossom of concentric lines. */
export function drawPinkNoise(painter: Painter): void {
  const center: Point = [450, 560];
  drawSky(painter, 1500, ['#2a1836', '#6a2f59', '#42203f', '#190f22']);
  drawGlow(painter, [...center, 640], '#ff8fb880');
  drawWithBloom(painter, 18, () => {
    for (const ratio of createRange(44, 0.04, 1)) {
      const ring = traceCurve(turn => {
        const angle = turn * FULL_TURN;
        const petal = Math.sin(angle * 5 + Math.sin(ratio * 7.5) * 1.5);
        const radius = ratio * 305 * (1 + petal * 0.14);
        return offsetPoint(center, angle + ratio * 0.7, radius);
      }, 360);
      const colors = ['#fff0e2', '#ffc2d6d8', '#ff9cc6a8', '#e07ac048'];
      painter.strokePath(ring, mixColors(colors, ratio), 2);
    }
  });
  drawGlow(painter, [...center, 130], '#ffe0d080');
}
