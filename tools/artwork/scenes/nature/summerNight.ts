import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawParticles} from '../../painters/light';
import {drawGrass} from '../../painters/plants';
import {drawMist, drawMoon, drawSky, drawStars} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawTree} from '../../painters/trees';

export function drawSummerNight(painter: Painter): void {
  drawSky(painter, 740, ['#0a1434', '#173560', '#2f7480']);
  drawStars(painter, 420, 600);
  drawMoon(painter, [330, 430, 78], '#f6efcf');
  drawMist(painter, {
    top: 420,
    bottom: 600,
    color: '#24507ab0',
    aspectRatio: 10,
  });
  drawRidge(painter, {
    y: 680,
    amplitude: 44,
    octaveCount: 3,
    colors: ['#1c4a60', '#2c6c74'],
  });
  const getHillY = drawRidge(painter, {
    y: 750,
    amplitude: 30,
    slope: -0.08,
    octaveCount: 1,
    colors: ['#113444', '#1b4c4c'],
  });
  drawTree(painter, {
    base: [680, getHillY(680) + 8],
    height: 350,
    leafSize: 5.5,
    trunkColor: '#0a2030',
    colors: ['#1c4a50', '#0a2030'],
  });
  const getGroundY = drawRidge(painter, {
    y: 930,
    amplitude: 20,
    colors: ['#081c26', '#06121c'],
  });
  drawGrass(painter, {
    getGroundY,
    height: 200,
    count: 260,
    seedRatio: 0.1,
    colors: ['#0b2830', '#0f3236'],
  });
  drawGrass(painter, {
    getGroundY: x => getGroundY(x) + 40,
    height: 170,
    count: 620,
    seedRatio: 0.08,
    colors: ['#071a24'],
  });
  const colors = ['#d8f070', '#ffe88a'];
  drawParticles(painter, {
    area: [0, 620, WIDTH, 420],
    count: 60,
    radius: 4,
    colors,
  });
  drawParticles(painter, {
    area: [60, 560, 780, 320],
    count: 12,
    radius: 8,
    colors,
  });
}
