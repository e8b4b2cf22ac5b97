import {createColorRamp, mixColors} from '../../canvas/color';
import {createRange, getFalloff, lerp, smoothstep} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawGlow, drawParticles} from '../../painters/light';
import {drawFrond} from '../../painters/plants';
import {drawMist, drawSky, drawStars} from '../../painters/sky';
import {drawRidge, drawRock} from '../../painters/terrain';
import {drawFoliage, drawPine} from '../../painters/trees';
import {drawWater} from '../../painters/water';

function drawCliff(painter: Painter, side: number): void {
  const {noise, random} = painter;
  for (const depth of createRange(3)) {
    const top = 370 - depth * 50;
    const edge = createRange(120, top, 900).map((y): Point => {
      const inset = 92 + depth * 135 + 70 * Math.exp((top - y) / 22);
      return [
        450 + side * (inset + noise(y / 90, side + depth * 5, 4) * 26),
        y,
      ];
    });
    const outerX = 450 + side * 470;
    const outline = createPolyline([
      ...edge,
      [outerX, 900],
      [outerX, top - 50],
    ]);
    const ramp = createColorRamp([
      mixColors(['#1d4254', '#071822'], depth),
      mixColors(['#4a7c8a', '#1b3c48'], depth),
    ]);
    painter.drawGroup({clip: outline}, () =>
      painter.shadePixels([0, 200, WIDTH, 700], (x, y) => {
        const facet = Math.round(noise(x / 46 + depth * 9, y / 190, 3) * 3) / 3;
        return ramp(0.2 + facet * 0.3 + (y - top) / 1100);
      }),
    );
    const colors = [
      mixColors(['#5c9c7c', '#1f5244'], depth),
      mixColors(['#1f4c4c', '#081e22'], depth),
    ];
    for (const ratio of createRange(6)) {
      const [x, y] = [lerp(edge[0][0], outerX, ratio), top - ratio * 50];
      drawPine(painter, [x + side * 20, y + 10], random(80, 150), colors[1]);
      drawFoliage(painter, [x, y + 8, 52, 22], {leafSize: 6, colors});
    }
    for (const index of [30, 70]) {
      const [x, y] = edge[index + Math.floor(random(0, 25))];
      drawFoliage(painter, [x + side * 22, y, 46, 18], {leafSize: 6, colors});
    }
  }
}

function drawSpray(painter: Painter): void {
  for (const blur of [16, 4]) {
    painter.drawLayer({blur}, () => {
      for (let index = 0; index < 110; index++) {
        const x = painter.randomNear(450, 270);
        const height = getFalloff(x - 450, 170) * (22 + blur * 3);
        const y = 832 - painter.random(0, height);
        painter.fillCircle(
          [x, y, 5 + height * painter.random(0.1, 0.4)],
          '#cfe8f040',
        );
      }
    });
  }
}

export function drawWaterfall(painter: Painter): void {
  drawSky(painter, 420, ['#12264a', '#35648a', '#a4ccd0']);
  drawStars(painter, 90, 260);
  drawMist(painter, {
    top: 130,
    bottom: 340,
    color: '#b4d4dc60',
    aspectRatio: 8,
  });
  drawRidge(painter, {
    y: 350,
    amplitude: 30,
    pineHeight: 44,
    colors: ['#54869a', '#7aa8b4'],
  });
  painter.fillRect([0, 385, WIDTH, 520], '#1b3e52');
  drawCliff(painter, -1);
  drawCliff(painter, 1);
  const ramp = createColorRamp(['#2a6480', '#74b2c8', '#d4ecf2']);
  painter.shadePixels([280, 370, 340, 470], (x, y) => {
    const fall = Math.max(0, y - 374);
    const across = (x - 450) / (88 + Math.sqrt(fall) * 1.7);
    const streak = painter.noise(across * 9, Math.sqrt(fall) / 7, 4);
    const coverage = smoothstep(1.08, 0.9, Math.abs(across) - streak * 0.16);
    return ramp(
      0.58 + streak * 0.5 + getFalloff(fall - 16, 18) * 0.3,
      coverage * smoothstep(372, 380, y - across ** 2 * 6),
    );
  });
  drawGlow(painter, [450, 810, 380, 200], '#b4e0ec70');
  for (const [x, width] of [
    [60, 130],
    [210, 70],
    [690, 60],
    [820, 120],
  ]) {
    drawRock(
      painter,
      [x, 815, width, width * 0.6],
      ['#356870', '#12303c', '#0a1e28'],
    );
  }
  drawWater(painter, {
    horizon: 825,
    roughness: 0.9,
    colors: ['#1a6474', '#0d3444', '#071822'],
  });
  drawMist(painter, {
    top: 720,
    bottom: 890,
    color: '#c4e6ee60',
    aspectRatio: 3,
  });
  drawSpray(painter);
  drawParticles(painter, {
    area: [300, 720, 300, 110],
    count: 50,
    radius: 1.8,
    colors: ['#e8f8fa'],
  });
  const colors = ['#061a1c', '#164636'];
  drawFrond(painter, {
    stem: [930, 1080, 860, 800, 670, 860],
    leafLength: 84,
    leafCount: 20,
    colors,
  });
  drawFrond(painter, {
    stem: [-30, 1160, 20, 860, 230, 900],
    leafLength: 96,
    leafCount: 20,
    colors,
  });
}
