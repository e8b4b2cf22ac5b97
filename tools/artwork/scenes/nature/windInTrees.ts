import {createRange} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {drawGrass, drawLeaf} from '../../painters/plants';
import {drawMist, drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawTree} from '../../painters/trees';

export function drawWindInTrees(painter: Painter): void {
  const {random} = painter;
  const colors = ['#f0b354', '#cf7036', '#6e3230'];
  drawSky(painter, 800, ['#16304a', '#2f5f72', '#7fa199', '#e3c593']);
  drawGlow(painter, [760, 720, 560], '#ffd49680');
  drawMist(painter, {
    top: 180,
    bottom: 640,
    color: '#e9dcc060',
    aspectRatio: 9,
  });
  drawRidge(painter, {y: 750, amplitude: 50, colors: ['#6b8c8c', '#a3ac94']});
  const getHillY = drawRidge(painter, {
    y: 810,
    amplitude: 30,
    slope: -0.06,
    octaveCount: 2,
    colors: ['#41666a', '#5e7b70'],
  });
  for (const [x, height] of [
    [700, 130],
    [800, 170],
  ]) {
    drawTree(painter, {
      base: [x, getHillY(x) + 5],
      height,
      bend: 0.15,
      leafSize: 3.5,
      trunkColor: '#3d5a5e',
      colors: ['#b79a66', '#66685a'],
    });
  }
  const getGroundY = drawRidge(painter, {
    y: 870,
    amplitude: 24,
    slope: 0.13,
    octaveCount: 1,
    colors: ['#1f3438', '#0c1a22'],
  });
  drawTree(painter, {
    base: [270, getGroundY(270) + 8],
    height: 680,
    bend: 0.15,
    leafSize: 8,
    trunkColor: '#17242a',
    colors,
  });
  drawGrass(painter, {
    getGroundY: x => getGroundY(x) + random() ** 2 * 110,
    height: 60,
    count: 1100,
    lean: 0.8,
    colors: ['#14262c', '#2e423a'],
  });
  for (const ratio of createRange(60)) {
    const y = painter.randomNear(500 - Math.sin(ratio * 4) * 50, 210);
    drawLeaf(painter, {
      origin: [540 + ratio * 360, y],
      angle: random(-1.5, 1.5),
      length: random(12, 28),
      colors: colors.toReversed(),
    });
  }
}
