import {mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGlow, drawLightRays, drawParticles} from '../../painters/light';
import {drawFrond, drawGrass} from '../../painters/plants';
import {drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawFoliage, drawTrunks} from '../../painters/trees';

const DEER_BODY =
  'M-62-112C-40-122-5-110 22-118C36-124 40-146 44-166L30-184Q44-184 51-174L60-175C68-172 74-164 88-158Q90-150 82-149L66-149C62-130 60-104 46-84L40-46L41 0H35L31-46L27-72L20-44L15 0H9L12-46L13-72C-5-68-24-72-38-78L-48-46L-42 0H-48L-57-46L-55-66L-70-44L-72 0H-78L-78-48C-70-66-78-84-73-102L-82-96Q-78-112-62-112Z';
const DEER_ANTLERS =
  'M53-174C40-194 26-204 28-234M40-192L46-216M31-208L16-220M57-174C62-196 76-204 76-232M64-193L58-215M73-208L88-218';

export function drawForest(painter: Painter): void {
  const {random} = painter;
  drawSky(painter, 800, ['#1c4640', '#5f9676', '#b9cf94']);
  drawGlow(painter, [500, 480, 520], '#fff2b8a0');
  const rows = [
    {
      positions: createRange(15, 0, WIDTH).map(x => x + random(-22, 22)),
      width: 12,
      colors: ['#4a8068', '#a3c290'],
    },
    {
      positions: [30, 150, 270, 360, 620, 720, 850],
      width: 22,
      colors: ['#2a5c50', '#6fa07c'],
    },
    {positions: [90, 250, 680, 800], width: 38, colors: ['#153c38', '#356b56']},
  ];
  rows.forEach(({positions, width, colors}, index) => {
    const y = 715 + index * 42;
    const paint = painter.createGradientY(100, y, colors);
    drawTrunks(painter, {positions, width, baseY: y + 24, paint});
    const getGroundY = drawRidge(painter, {
      y,
      amplitude: 18,
      octaveCount: 3,
      colors: [colors[1], colors[0]],
    });
    drawGrass(painter, {
      getGroundY,
      height: 16 + index * 6,
      count: 400,
      colors: [colors[1]],
    });
    for (const x of createRange(9, 0, WIDTH)) {
      const canopyY = random(200, 330) - index * 95;
      drawFoliage(painter, [x, canopyY, 110, 62], {
        leafSize: 8 + index * 2,
        colors: [colors[0], mixColors(colors, 0.3)],
      });
    }
  });
  drawLightRays(painter, {
    source: [640, 60],
    angles: [1.5, 2.2],
    length: 980,
    color: '#fff2b868',
  });
  painter.drawGroup({origin: [455, 812], scale: 1.05}, () => {
    painter.fillPath(DEER_BODY, '#12332f');
    painter.strokePath(DEER_ANTLERS, '#12332f', 3.6);
  });
  drawTrunks(painter, {
    positions: [10, 890],
    width: 84,
    baseY: 960,
    paint: '#0a2224',
  });
  for (const x of [30, 170, 750, 880]) {
    drawFoliage(painter, [x, random(60, 200), 130, 90], {
      leafSize: 14,
      colors: ['#0a2224', '#153c38'],
    });
  }
  const getGroundY = drawRidge(painter, {
    y: 875,
    amplitude: 30,
    octaveCount: 3,
    colors: ['#10302e', '#07181b'],
  });
  drawGrass(painter, {
    getGroundY,
    height: 46,
    count: 600,
    colors: ['#10302e', '#173e36'],
  });
  for (const stem of [
    [60, 980, 110, 800, 270, 850],
    [860, 990, 800, 790, 640, 860],
  ]) {
    drawFrond(painter, {
      stem,
      leafLength: 56,
      leafCount: 18,
      colors: ['#0a2224', '#1f5040'],
    });
  }
  drawParticles(painter, {
    area: [200, 350, 520, 420],
    count: 30,
    radius: 2.2,
    colors: ['#fff6c9'],
  });
}
