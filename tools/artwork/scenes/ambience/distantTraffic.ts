import {applyAlpha, mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import {HEIGHT, WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createBezier, createRibbon} from '../../canvas/paths';
import {drawSkyline} from '../../painters/city';
import {drawGlow, drawWithBloom} from '../../painters/light';
import {drawMist, drawSky, drawStars} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';

function createLane(offset: number) {
  return createBezier([
    330 + offset * 12,
    642,
    900 + offset * 70,
    690,
    -130 + offset * 190,
    790,
    520 + offset * 430,
    1300,
  ]);
}

function drawHighway(painter: Painter): void {
  const {random} = painter;
  for (const offset of createRange(60, -1.1, 1.1)) {
    painter.fillPath(
      createRibbon(createLane(offset), ratio => 4 + ratio * 18, 60),
      '#141428',
    );
  }
  const trails = createRange(22, -1, 1)
    .filter(offset => Math.abs(offset) > 0.14)
    .map(offset => ({
      lane: createLane(offset + random(-0.03, 0.03)),
      width: random(1.5, 6),
      color: mixColors(
        offset < 0 ? ['#ffe8c0', '#ffb860'] : ['#ff4a48', '#ff8060'],
        random(),
      ),
    }));
  drawWithBloom(painter, 14, () => {
    for (const {lane, width, color} of trails) {
      const fade = [0.8, 0.85, 0.3, 0].map(alpha => applyAlpha(color, alpha));
      painter.fillPath(
        createRibbon(lane, ratio => 0.6 + ratio * width * 1.4, 90),
        painter.createGradientY(640, 1250, fade),
      );
    }
  });
}

export function drawDistantTraffic(painter: Painter): void {
  drawSky(painter, 660, ['#0a122c', '#1a2c54', '#40507c', '#b07c78']);
  drawStars(painter, 140, 380);
  drawMist(painter, {
    top: 240,
    bottom: 540,
    color: '#8f789860',
    aspectRatio: 8,
  });
  drawSkyline(painter, {
    baseY: 640,
    maxHeight: 230,
    buildingWidth: 30,
    windowAlpha: 0.4,
    colors: ['#39446e', '#7c6480'],
  });
  drawSkyline(painter, {
    baseY: 650,
    maxHeight: 290,
    buildingWidth: 42,
    windowAlpha: 0.95,
    colors: ['#19234a', '#38345c'],
  });
  drawGlow(painter, [450, 640, 560, 130], '#ff9a6080');
  painter.fillRect(
    [0, 646, WIDTH, HEIGHT],
    painter.createGradientY(646, 900, ['#1f2242', '#0a0e20']),
  );
  for (let index = 0; index < 260; index++) {
    const [x, y] = [
      painter.random(0, WIDTH),
      650 + painter.random() ** 2.5 * 150,
    ];
    painter.fillCircle(
      [x, y, 1.4],
      applyAlpha('#ffc888', painter.random(0.1, 0.7)),
    );
  }
  drawHighway(painter);
  drawMist(painter, {
    top: 600,
    bottom: 720,
    color: '#8c708850',
    aspectRatio: 9,
  });
  drawRidge(painter, {
    y: 1090,
    amplitude: 40,
    slope: -0.2,
    pineHeight: 170,
    colors: ['#080c1c', '#070a18'],
  });
}
