import {applyAlpha, mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {HEIGHT} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createBezier, createRibbon} from '../../canvas/paths';
import {drawMist, drawSky, drawSun} from '../../painters/sky';

/** A gust that ends in a curl at `origin`. */
function drawGust(painter: Painter, origin: Point, scale: number): void {
  const paint = painter.createGradientX(-520, 60, ['#fff3e600', '#fff3e6c0']);
  painter.drawGroup({origin, scale}, () => {
    painter.strokePath(
      'M-520 40C-360-30-200 70-20 46C70 34 70-58 6-56C-38-54-40 2-2 2',
      paint,
      3.4,
    );
    painter.strokePath('M-480 58C-340 0-200 92-40 70', paint, 2);
  });
}

function drawDune(painter: Painter, peak: Point, scale: number, depth: number) {
  const outline = `M-1500 330C-600 300-260 130 0 0C170 110 500 260 1500 330V${HEIGHT * 3}H-1500Z`;
  const lit = ['#e9b48e', '#dd9668', '#a85f52'];
  const shaded = ['#a8788a', '#6e4a6c', '#3a2c50'];
  painter.drawGroup({origin: peak, scale, clip: outline}, () => {
    const colors = [mixColors(lit, depth), mixColors(shaded, depth)];
    painter.fillPath(
      outline,
      painter.createGradientY(0, 620, [...colors, '#1c1a34']),
    );
    for (const y of createRange(26, 30, 520)) {
      const ripple = `M-700 ${y + 160}C-420 ${y + 10}-200 ${y + 90} 200 ${y - 70}`;
      painter.strokePath(ripple, applyAlpha('#4a2a44', depth * 0.13), 2.5);
    }
    painter.fillPath(
      'M0-2C-70 70 130 120 70 210C10 300-240 380-330 620L-500 6000H1500V-2Z',
      painter.createGradientY(0, 620, [colors[1], '#1c1a34']),
    );
  });
}

export function drawWind(painter: Painter): void {
  drawSky(painter, 660, ['#1f3058', '#4f6090', '#b08f9f', '#eebb98']);
  drawSun(painter, [170, 570, 40], '#ffc08a');
  drawMist(painter, {
    top: 120,
    bottom: 520,
    color: '#f5cdb870',
    aspectRatio: 9,
  });
  drawDune(painter, [760, 560], 0.6, 0);
  drawDune(painter, [250, 610], 0.65, 0.15);
  drawDune(painter, [560, 590], 1.1, 0.5);
  for (let index = 0; index < 70; index++) {
    const [x, y] = [560 - index, 590 + index * 0.5];
    const [reach, lift] = [painter.random(160, 400), painter.random(-10, 70)];
    const plume = createBezier([
      x,
      y,
      x + reach * 0.4,
      y - lift - 20,
      x + reach,
      y - lift,
    ]);
    painter.fillPath(
      createRibbon(plume, ratio => Math.sin(ratio * Math.PI) * 5),
      '#ffd9b40c',
    );
  }
  drawDune(painter, [130, 850], 1.5, 1);
  drawGust(painter, [620, 360], 1.15);
  drawGust(painter, [380, 480], 0.65);
}
