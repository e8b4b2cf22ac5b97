import {createColorRamp, TRANSPARENT} from '../../canvas/color';
import {getFalloff, smoothstep} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawSky, drawStars} from '../../painters/sky';
import {drawMountain, drawRidge} from '../../painters/terrain';

function drawAurora(painter: Painter, baseY: number, color: string): void {
  const {noise} = painter;
  const ramp = createColorRamp([color, '#2f9ca8', '#4c50b8', '#6040a8']);
  painter.drawGroup({blend: 'screen'}, () =>
    painter.shadePixels(
      [0, 0, WIDTH, 1300],
      (x, y) => {
        const u = x + (x - 450) * (baseY - y) * 0.0004;
        const hemY =
          baseY +
          Math.sin(u / 150 + baseY) * 50 +
          noise(u / 170, baseY, 2) * 40 -
          (u - 450) * 0.24;
        const rays = 0.62 + noise(u / 46, baseY + y / 1500, 3) * 0.36;
        const altitude = (hemY - y) / (400 * rays);
        if (altitude < -0.2) {
          return TRANSPARENT;
        }
        // The Focus ring and its text cover the center.
        const dimming =
          1 - 0.72 * getFalloff(Math.hypot(x - 450, y - 730), 300);
        const profile =
          smoothstep(-0.2, 0.1, altitude) * Math.exp(-altitude * 1.7);
        return ramp(altitude * 0.8, profile * rays * dimming * 1.1);
      },
      2,
    ),
  );
}

export function drawFocus(painter: Painter): void {
  drawSky(painter, 1200, ['#060c22', '#0b1c3a', '#0e3048', '#14505c']);
  drawStars(painter, 520, 1100);
  drawAurora(painter, 560, '#40c8b0a0');
  drawAurora(painter, 930, '#62e8a8');
  drawMountain(painter, {
    peak: [130, 1020],
    baseY: 1300,
    colors: ['#0c2238', '#1f5464'],
    hazeColor: '#103446',
  });
  drawMountain(painter, {
    peak: [770, 1050],
    baseY: 1300,
    colors: ['#1c4c5e', '#0c2238'],
    hazeColor: '#103446',
  });
  drawRidge(painter, {
    y: 1280,
    amplitude: 30,
    pineHeight: 100,
    colors: ['#071626', '#06101e'],
  });
}
