import {createRange} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {drawFire} from '../../painters/fire';
import {drawGlow} from '../../painters/light';
import {drawGrass} from '../../painters/plants';
import {drawCrescent, drawSky, drawStars} from '../../painters/sky';
import {drawMountain, drawRidge, drawRock} from '../../painters/terrain';
import {drawPine} from '../../painters/trees';

export function drawCampfire(painter: Painter): void {
  drawSky(painter, 680, ['#080d24', '#16224a', '#3a4272']);
  drawStars(painter, 620, 620);
  drawCrescent(painter, [250, 285, 28]);
  drawMountain(painter, {
    peak: [660, 450],
    baseY: 720,
    colors: ['#171f44', '#303a68'],
    hazeColor: '#252c56',
  });
  drawRidge(painter, {
    y: 690,
    amplitude: 16,
    pineHeight: 130,
    colors: ['#0e1430', '#0a0c1a'],
  });
  for (const [x, height] of [
    [30, 560],
    [150, 380],
    [770, 350],
    [880, 520],
  ]) {
    drawPine(painter, [x, 770], height, '#070a18');
  }
  drawGlow(painter, [450, 790, 520, 150], '#ff7a2bc0');
  const drawStones = (angles: number[], colors: string[]) =>
    angles.forEach(angle => {
      const size = painter.random(24, 33);
      drawRock(
        painter,
        [
          450 + Math.cos(angle) * 178,
          800 + Math.sin(angle) * 46,
          size,
          size * 0.8,
        ],
        colors,
      );
    });
  drawStones(createRange(8, -2.9, -0.24), ['#c8743c', '#5a2c1e']);
  drawFire(painter, [450, 765], 1.1);
  drawStones(
    [0.1, 3.04, 0.55, 2.6, 0.9, 2.24, 1.24, 1.9, 1.57],
    ['#b05c30', '#26151a', '#120c14'],
  );
  drawGrass(painter, {
    getGroundY: () => painter.random(880, 960),
    height: 40,
    count: 260,
    colors: ['#0a0a16', '#170f16'],
  });
}
