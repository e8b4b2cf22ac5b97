import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawGlow, drawWithBloom} from '../../painters/light';
import {drawCloudBank, drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawTree} from '../../painters/trees';
import {drawRain} from '../../painters/water';

function traceLightning(painter: Painter, start: Point, end: Point): Point[] {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  if (length < 9) {
    return [start, end];
  }
  const middle: Point = [
    painter.randomNear((start[0] + end[0]) / 2, length * 0.36),
    painter.randomNear((start[1] + end[1]) / 2, length * 0.12),
  ];
  return [
    ...traceLightning(painter, start, middle),
    ...traceLightning(painter, middle, end),
  ];
}

function drawLightning(painter: Painter): void {
  const bolt = traceLightning(painter, [540, 380], [480, 810]);
  const forks = [0.2, 0.32, 0.5, 0.62].map((ratio, index) => {
    const [x, y] = bolt[Math.floor(bolt.length * ratio)];
    const reach = (index % 2 ? -1 : 1) * (190 - ratio * 150);
    return traceLightning(painter, [x, y], [x + reach, y + 200 - ratio * 120]);
  });
  painter.drawLayer({blur: 24, blend: 'screen'}, () =>
    painter.strokePath(createPolyline(bolt), '#a496ff', 26),
  );
  drawWithBloom(painter, 5, () => {
    forks.forEach(fork =>
      painter.strokePath(createPolyline(fork), '#d6d0ffc0', 1.8),
    );
    painter.strokePath(createPolyline(bolt), '#f6f2ff', 5);
  });
}

export function drawThunderstorm(painter: Painter): void {
  drawSky(painter, 820, ['#0d1026', '#1d2046', '#33356a', '#5b5a8e']);
  drawCloudBank(painter, {
    y: 520,
    billowSize: 80,
    isOverhead: true,
    colors: ['#5a5992', '#34356a', '#22244c'],
  });
  drawGlow(painter, [530, 500, 520], '#9d92ff90');
  drawLightning(painter);
  drawCloudBank(painter, {
    y: 420,
    billowSize: 120,
    isOverhead: true,
    colors: ['#7972b8', '#33346a', '#171a3a'],
  });
  drawGlow(painter, [540, 410, 260, 150], '#cfc4ffa0');
  drawCloudBank(painter, {
    y: 260,
    billowSize: 150,
    isOverhead: true,
    colors: ['#47467f', '#1e2046', '#0d1026'],
  });
  drawRidge(painter, {y: 785, amplitude: 34, colors: ['#272953', '#34356a']});
  drawGlow(painter, [480, 790, 260, 70], '#b9afff90');
  const getGroundY = drawRidge(painter, {
    y: 850,
    amplitude: 30,
    slope: 0.06,
    octaveCount: 2,
    colors: ['#12142e', '#090b1c'],
  });
  drawTree(painter, {
    base: [190, getGroundY(190) + 6],
    height: 220,
    bend: -0.05,
    leafSize: 4,
    trunkColor: '#0c0e22',
    colors: ['#1a1c3e', '#0c0e22'],
  });
  drawRain(painter, {count: 480, slant: -0.3});
}
