import {createRange} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGrass, drawSprig} from '../../painters/plants';
import {drawBirds, drawMist, drawSky, drawSun} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawFoliage} from '../../painters/trees';
import {drawRipples, drawWater} from '../../painters/water';

/** The origin is on the waterline. */
function drawSwan(painter: Painter): void {
  const plumage = painter.createGradientY(-150, 10, [
    '#fff4e4',
    '#f0e0d4',
    '#98a4ac',
  ]);
  painter.fillPath(
    'M-70 0C-92-14-104-38-108-58C-80-42-30-50 20-38C40-34 52-38 48-58C44-80 26-104 32-132C38-162 76-164 84-136L86-126C76-124 66-130 60-136C50-140 46-130 48-120C54-94 82-66 82-34C82-14 70-2 58 0Z',
    plumage,
  );
  painter.fillPath(
    'M38-20C30-62-24-88-84-86L-66-72L-90-68L-68-56L-84-48C-56-10 0-2 38-20',
    painter.createGradientY(-88, -5, ['#fffaf0', '#c4c4c4']),
  );
  painter.fillPath('M82-139L104-116L80-126Z', '#e8843c');
  painter.fillPath('M72-141L84-139L81-126Z', '#1c2428');
}

/** Three swans in file, for the canon's three voices. */
export function drawCanonInD(painter: Painter): void {
  const {random} = painter;
  drawSky(painter, 640, ['#16303c', '#3c6468', '#a0a488', '#e8c490']);
  drawSun(painter, [560, 520, 44], '#ffc884');
  drawRidge(painter, {y: 590, amplitude: 36, colors: ['#74887c', '#a0a488']});
  for (const x of createRange(14, 0, WIDTH)) {
    drawFoliage(painter, [x, 625, 56, random(20, 52)], {
      leafSize: 5,
      colors: ['#5c7c6c', '#3c5c58'],
    });
  }
  drawWater(painter, {
    horizon: 640,
    roughness: 0.4,
    colors: ['#2c5458', '#123038', '#09181f'],
  });
  drawMist(painter, {
    top: 590,
    bottom: 690,
    color: '#e0d8b880',
    aspectRatio: 10,
  });
  for (const [x, y, scale] of [
    [180, 705, 0.55],
    [350, 750, 0.78],
    [600, 815, 1.2],
  ]) {
    drawRipples(painter, [x - 10, y], 190 * scale, '#d8d8c0');
    painter.drawLayer({blur: 3, alpha: 0.22}, () =>
      painter.drawGroup({origin: [x, y], scale: [scale, -scale * 0.8]}, () =>
        drawSwan(painter),
      ),
    );
    painter.drawGroup({origin: [x, y], scale}, () => drawSwan(painter));
  }
  for (const x of createRange(22, -10, WIDTH)) {
    const length =
      170 + (Math.abs(x - 520) / 520) ** 1.5 * 400 + random(-90, 130);
    const stem = [
      x + random(-70, 30),
      -20,
      x + 20,
      length * 0.4,
      x + random(0, 24),
      length,
    ];
    drawSprig(painter, {
      stem,
      leafLength: random(24, 38),
      leafCount: Math.round(length / random(12, 18)),
      colors: ['#0c2428', '#2c5440', '#6c8c50'],
    });
  }
  const getGroundY = drawRidge(painter, {
    y: 1330,
    amplitude: 20,
    slope: 0.45,
    colors: ['#08181e', '#0a1424'],
  });
  drawGrass(painter, {
    getGroundY,
    span: [-30, 170],
    height: 280,
    count: 44,
    seedRatio: 0.2,
    colors: ['#08181e'],
  });
  drawBirds(painter, [330, 440], '#2c484c');
}
