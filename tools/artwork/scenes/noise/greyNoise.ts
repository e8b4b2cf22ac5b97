import {createRange, lerp, offsetPoint} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {traceCurve} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** A sphere of evenly spaced lines, for equal loudness at all frequencies. */
export function drawGreyNoise(painter: Painter): void {
  const [centerX, centerY, radius] = [450, 560, 265];
  drawSky(painter, 1500, ['#191c23', '#3c424d', '#262a33', '#101218']);
  drawGlow(painter, [centerX, centerY, 620], '#c8d0dc70');
  painter.fillCircle(
    [centerX, centerY, radius],
    painter.createRadialGradient(
      [350, 420, 440],
      ['#8b93a1', '#3a3f4a', '#16181f'],
    ),
  );
  const paint = painter.createRadialGradient(
    [350, 420, 480],
    ['#ffffffe8', '#d5dbe690', '#aab3c220'],
  );
  painter.drawGroup({blend: 'screen'}, () => {
    for (const latitude of createRange(46, -1.45, 1.45)) {
      const line = traceCurve(ratio => {
        const longitude = lerp(-Math.PI / 2, Math.PI / 2, ratio);
        const wave = Math.sin(longitude * 4.5 + latitude * 3.4) * 0.13 - 0.3;
        const bent = latitude - wave * Math.cos(longitude) * Math.cos(latitude);
        const u = Math.cos(bent) * Math.sin(longitude);
        const v = Math.sin(bent);
        const angle = Math.atan2(v, u) - 0.35;
        return offsetPoint(
          [centerX, centerY],
          angle,
          Math.hypot(u, v) * radius,
        );
      });
      painter.strokePath(line, paint, 2);
    }
  });
}
