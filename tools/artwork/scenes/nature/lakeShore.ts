import {mixColors} from '../../canvas/color';
import {createRange, lerp} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {drawGrass} from '../../painters/plants';
import {drawMist, drawSky, drawStars} from '../../painters/sky';
import {drawMountain, drawRidge} from '../../painters/terrain';
import {drawWater} from '../../painters/water';

function getPierEdge(nearness: number, side: number): Point {
  return [
    lerp(440, 300, nearness) + side * lerp(46, 290, nearness),
    lerp(800, 1330, nearness),
  ];
}

function drawPier(painter: Painter): void {
  const fillDeck = (far: number, near: number, color: string) =>
    painter.fillPath(
      createPolyline([
        getPierEdge(far, -1),
        getPierEdge(far, 1),
        getPierEdge(near, 1),
        getPierEdge(near, -1),
      ]),
      color,
    );
  fillDeck(0, 2.2, '#0d1224');
  for (const ratio of createRange(33, 0, 1.28)) {
    const tone = ratio + painter.random(-0.05, 0.05);
    fillDeck(
      ratio ** 2,
      (ratio + 0.036) ** 2,
      mixColors(['#8c7078', '#3c3850', '#141a2e'], tone),
    );
  }
  for (const nearness of [0, 0.12, 0.34]) {
    const size = 1 + nearness * 4;
    for (const side of [-1, 1]) {
      const [x, y] = getPierEdge(nearness, side);
      painter.fillRect(
        [x - 4 * size, y - 22 * size, 8 * size, 44 * size],
        '#131628',
        3,
      );
    }
  }
  painter.strokePath('M486 800V716H470V724', '#131628', 4);
  drawGlow(painter, [470, 734, 110], '#ffb45ed0');
  painter.fillRect([463, 724, 14, 20], '#ffe6b0', 4);
}

export function drawLakeShore(painter: Painter): void {
  drawSky(painter, 620, ['#15264c', '#39608c', '#9aa6b8', '#f0c4a8']);
  drawStars(painter, 100, 300);
  drawMist(painter, {
    top: 220,
    bottom: 480,
    color: '#f5c6b870',
    aspectRatio: 9,
  });
  const hazeColor = '#5f7ba0';
  drawMountain(painter, {
    peak: [740, 430],
    baseY: 670,
    colors: ['#54699a', '#e2b4ac'],
    hazeColor,
  });
  drawMountain(painter, {
    peak: [90, 450],
    baseY: 670,
    colors: ['#4d6294', '#d9aba8'],
    hazeColor,
  });
  drawMountain(painter, {
    peak: [390, 330],
    baseY: 670,
    colors: ['#384c80', '#f8c8b2'],
    hazeColor,
  });
  drawRidge(painter, {
    y: 652,
    amplitude: 10,
    pineHeight: 42,
    colors: ['#1b3450', '#284662'],
  });
  drawWater(painter, {
    horizon: 668,
    roughness: 0.28,
    colors: ['#2b5278', '#14304e', '#09172a'],
  });
  drawMist(painter, {
    top: 630,
    bottom: 710,
    color: '#c4d0e080',
    aspectRatio: 12,
  });
  drawPier(painter);
  const getGroundY = drawRidge(painter, {
    y: 1330,
    amplitude: 20,
    slope: -0.5,
    colors: ['#0a1626', '#0a1424'],
  });
  drawGrass(painter, {
    getGroundY,
    span: [680, 930],
    height: 330,
    count: 70,
    seedRatio: 0.25,
    lean: -0.08,
    colors: ['#0a1626'],
  });
}
