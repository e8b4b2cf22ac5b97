import {createRange, offsetPoint} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createBezier, createRibbon} from '../../canvas/paths';
import {drawGlow, drawLightRays} from '../../painters/light';
import {drawFrond, drawSprig} from '../../painters/plants';
import {drawMist, drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawFoliage} from '../../painters/trees';

function drawPalm(painter: Painter, crown: Point, size: number, color: string) {
  const [x, y] = crown;
  const trunk = createBezier([
    x,
    y,
    x + size * 0.3,
    y + 200,
    x + size * 0.2,
    1000,
  ]);
  painter.fillPath(
    createRibbon(trunk, ratio => size * (0.06 + ratio * 0.05)),
    color,
  );
  for (const angle of createRange(8, -3.4, 0.26)) {
    const [tipX, tipY] = offsetPoint(crown, angle, size);
    const stem = [
      x,
      y,
      ...offsetPoint(crown, angle, size * 0.7),
      tipX,
      tipY + size * 0.35,
    ];
    drawFrond(painter, {
      stem,
      leafLength: size * 0.27,
      leafCount: 16,
      colors: [color],
    });
  }
}

function drawToucan(painter: Painter): void {
  painter.fillPath(
    'M-8-138C26-146 44-116 38-80C36-40 20-14 0-4L-18 70Q-34 84-48 66L-38-14C-52-50-40-84-32-108Q-28-132-8-138',
    '#07161c',
  );
  painter.fillPath(
    'M8-130C30-134 42-108 38-80Q36-60 26-56C4-66-6-116 8-130',
    '#f4dc8c',
  );
  const bill = painter.createGradientX(24, 130, [
    '#f2c144',
    '#f08a2c',
    '#d8482a',
  ]);
  painter.fillPath(
    'M24-134C70-150 122-132 132-92C104-106 66-100 35-102Z',
    bill,
  );
  painter.strokePath('M32-115Q90-122 130-94', '#7a2c1880', 1.8);
  painter.fillCircle([16, -117, 7], '#4fb4c8');
  painter.fillCircle([16, -117, 3.8], '#07161c');
  painter.fillPath(
    'M-22-100C10-84 6-30-40-6C-46-40-42-76-22-100',
    painter.createGradientY(-100, -10, ['#1c3c48', '#0a1c24']),
  );
  painter.fillPath('M0-4L-7 20Q-18 10-14-2Z', '#c8402c');
}

export function drawRainforest(painter: Painter): void {
  drawSky(painter, 800, ['#0a2832', '#1c6262', '#68ac94']);
  drawGlow(painter, [470, 500, 460], '#e4f8c080');
  drawRidge(painter, {y: 620, amplitude: 110, colors: ['#4c9a88', '#86c2a4']});
  drawPalm(painter, [640, 560], 120, '#449080');
  drawPalm(painter, [250, 520], 140, '#3a8676');
  drawMist(painter, {top: 560, bottom: 860, color: '#98ccb490'});
  drawPalm(painter, [770, 410], 200, '#1d5e58');
  drawRidge(painter, {y: 840, amplitude: 30, colors: ['#14484a', '#061a1e']});
  for (const x of createRange(13, 0, WIDTH)) {
    drawFoliage(painter, [x, painter.random(800, 850), 90, 56], {
      leafSize: 11,
      colors: ['#2f7c68', '#124244'],
    });
  }
  drawLightRays(painter, {
    source: [300, 0],
    angles: [1.05, 1.65],
    length: 950,
    color: '#e4f8c048',
  });
  const colors = ['#06201f', '#12503c', '#3f9a5c'];
  for (const [x, length] of [
    [250, 330],
    [330, 230],
    [610, 290],
    [690, 380],
  ]) {
    drawSprig(painter, {
      stem: [x, -20, x - 30, length / 2, x + 10, length],
      leafLength: 36,
      leafCount: 15,
      colors,
    });
  }
  painter.fillPath(
    createRibbon(
      createBezier([-20, 720, 260, 610, 620, 650]),
      ratio => 30 - ratio * 22,
    ),
    '#0a2424',
  );
  drawSprig(painter, {
    stem: [520, 640, 600, 650, 670, 630],
    leafLength: 56,
    leafCount: 5,
    colors,
  });
  painter.drawGroup({origin: [420, 636], scale: 1.3}, () =>
    drawToucan(painter),
  );
  for (const stem of [
    [-60, 240, 120, 170, 270, 370],
    [960, 150, 800, 90, 640, 230],
    [-40, 1060, 30, 760, 290, 830],
    [940, 1000, 900, 660, 660, 760],
    [930, 1200, 760, 880, 520, 1000],
  ]) {
    drawFrond(painter, {stem, leafLength: 150, leafCount: 19, colors});
  }
}
