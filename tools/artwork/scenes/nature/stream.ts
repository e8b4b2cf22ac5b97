import {createColorRamp, mixColors} from '../../canvas/color';
import {createRange, lerp, smoothstep} from '../../canvas/math';
import {HEIGHT, WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGrass} from '../../painters/plants';
import {drawMist, drawSky, drawSun} from '../../painters/sky';
import {drawRidge, drawRock} from '../../painters/terrain';
import {drawFoliage, drawPine} from '../../painters/trees';
import {drawRipples} from '../../painters/water';

const STREAM_SOURCE_Y = 560;

function getStreamSection(y: number) {
  const distance = Math.max(0, y - STREAM_SOURCE_Y);
  const centerX =
    470 + Math.sin(Math.sqrt(distance) * 0.42) * (40 + distance * 0.26);
  return {distance, centerX, halfWidth: 18 + distance * 0.72};
}

function drawStreamWater(painter: Painter): void {
  const ramp = createColorRamp(['#0a222c', '#1a5a68', '#58b0b0', '#e4f6e0']);
  painter.shadePixels(
    [0, STREAM_SOURCE_Y, WIDTH, HEIGHT - STREAM_SOURCE_Y],
    (x, y) => {
      const {distance, centerX, halfWidth} = getStreamSection(y);
      const across = (x - centerX) / halfWidth;
      const along = Math.log(distance + 40);
      const current = painter.noise(across * 7, along * 3, 4);
      const rapids = smoothstep(
        0.1,
        0.7,
        painter.noise(across * 1.5, along * 7, 3),
      );
      const light = 0.62 + current * 0.26 + rapids * 0.3 - across ** 2 * 0.24;
      const bank = 1 + painter.noise(x / 40, y / 14, 2) * 0.08;
      return ramp(
        light * lerp(1.25, 0, smoothstep(-100, 760, distance)),
        (bank - Math.abs(across)) * halfWidth * 0.5,
      );
    },
  );
}

function drawStreamBanks(painter: Painter): void {
  const {random} = painter;
  for (const y of createRange(22).map(ratio => 575 + ratio ** 1.6 * 520)) {
    const {distance, centerX, halfWidth} = getStreamSection(y);
    const lit = mixColors(['#5c9078', '#2c6450', '#102c2c'], distance / 420);
    const shaded = mixColors(['#3a7060', '#143a34', '#081c20'], distance / 400);
    for (const side of [-1, 1]) {
      const size = (9 + distance * 0.17) * random(0.4, 1.5);
      const x = centerX + side * halfWidth * random(0.95, 1.15);
      for (const offset of createRange(4, 40, 420)) {
        const bushX = x + side * (offset + size + random(0, 70));
        const radius = (24 + distance * 0.2) * random(0.7, 1.3);
        drawFoliage(painter, [bushX, y - 6, radius, radius * 0.45], {
          leafSize: 3.5 + distance / 55,
          colors: [lit, shaded],
        });
      }
      if (random() < 0.6) {
        drawRock(
          painter,
          [x, y, size, size * 0.7],
          [mixColors([lit, '#6c8c90'], 0.3), shaded, '#0c2226'],
        );
      }
      drawGrass(painter, {
        getGroundY: () => y + random(0, 10),
        span: [x + side * size * 0.5, x + side * size * 2],
        height: size * 1.4,
        count: 22,
        colors: [shaded, lit],
      });
    }
  }
}

export function drawStream(painter: Painter): void {
  drawSky(painter, 540, ['#142c44', '#3f7080', '#d8d4a8']);
  drawSun(painter, [490, 440, 38], '#ffdca0');
  drawRidge(painter, {
    y: 490,
    amplitude: 36,
    slope: 0.2,
    colors: ['#7ca094', '#b0c4a4'],
  });
  drawRidge(painter, {
    y: 520,
    amplitude: 30,
    slope: -0.16,
    pineHeight: 40,
    colors: ['#568a80', '#8cb49c'],
  });
  drawRidge(painter, {
    y: 562,
    amplitude: 6,
    pineHeight: 60,
    depth: 520,
    colors: ['#3f7a6c', '#245440', '#12342e', '#091e20'],
  });
  drawStreamWater(painter);
  for (const [x, baseY, height] of [
    [250, 600, 230],
    [700, 610, 260],
    [140, 660, 420],
    [810, 680, 480],
    [20, 750, 640],
  ]) {
    drawPine(
      painter,
      [x, baseY],
      height,
      mixColors(['#2a5c58', '#0a2426'], (baseY - 590) / 130),
    );
  }
  drawStreamBanks(painter);
  drawMist(painter, {
    top: 510,
    bottom: 650,
    color: '#d0e0c080',
    aspectRatio: 8,
  });
  for (const [offset, y, size] of [
    [0.3, 700, 20],
    [-0.3, 790, 34],
    [0.35, 880, 44],
  ]) {
    const {centerX, halfWidth} = getStreamSection(y);
    const x = centerX + offset * halfWidth;
    drawRipples(painter, [x, y + size * 0.3], size * 2.2, '#e4f6e0');
    drawRock(
      painter,
      [x, y, size, size * 0.7],
      ['#6f9a80', '#1b3a3a', '#0c2226'],
    );
  }
}
