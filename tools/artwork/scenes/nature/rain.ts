import type {Painter} from '../../canvas/Painter';
import {drawCloudBank, drawMist, drawSky} from '../../painters/sky';
import {drawMountain, drawRidge} from '../../painters/terrain';
import {drawPine} from '../../painters/trees';
import {drawRain} from '../../painters/water';

export function drawRainScene(painter: Painter): void {
  drawSky(painter, 680, ['#14233b', '#35586f', '#8bb0bd']);
  drawCloudBank(painter, {
    y: 330,
    billowSize: 120,
    isOverhead: true,
    colors: ['#5f8397', '#35536b', '#1a2c45'],
  });
  drawMountain(painter, {
    peak: [590, 420],
    baseY: 760,
    colors: ['#3d6078', '#648a9e'],
    hazeColor: '#83a8b6',
  });
  drawMist(painter, {top: 340, bottom: 640, color: '#a9c6d290'});
  drawRidge(painter, {
    y: 650,
    amplitude: 50,
    slope: 0.14,
    pineHeight: 40,
    colors: ['#41687d', '#7ba1b0'],
  });
  drawMist(painter, {top: 600, bottom: 820, color: '#b5d0da90'});
  drawRidge(painter, {
    y: 780,
    amplitude: 50,
    slope: -0.16,
    pineHeight: 90,
    colors: ['#22475c', '#4d7889'],
  });
  drawMist(painter, {top: 760, bottom: 980, color: '#9cbecb70'});
  drawRidge(painter, {
    y: 980,
    amplitude: 50,
    pineHeight: 190,
    colors: ['#0f2a3c', '#0a1a2a'],
  });
  drawPine(painter, [70, 1060], 560, '#0a1d2d');
  drawPine(painter, [200, 1070], 400, '#0a1d2d');
  drawRain(painter, {count: 900});
  // Wide, near streaks keep the rain visible at thumbnail size.
  painter.drawLayer({blur: 1.2}, () =>
    drawRain(painter, {count: 130, length: 210, width: 4.4}),
  );
}
