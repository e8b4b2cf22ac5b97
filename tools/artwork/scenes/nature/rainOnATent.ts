import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {drawGrass} from '../../painters/plants';
import {drawMist, drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawPine} from '../../painters/trees';
import {drawRain} from '../../painters/water';

function drawTent(painter: Painter): void {
  drawGlow(painter, [0, -70, 480], '#ff9a4070');
  drawGlow(painter, [-30, 24, 420, 90], '#ffa850d0');
  const side = painter.createRadialGradient(
    [60, -40, 260],
    ['#f29440', '#bd5524', '#652a1e'],
  );
  painter.fillPath(
    'M-70-250Q50-212 160-220Q200-100 275-18L115 12Q-10-100-70-250',
    side,
  );
  painter.strokePath('M45-226Q100-100 195-4', '#6a2a1650', 2.5);
  const front = painter.createRadialGradient(
    [-70, -40, 230],
    ['#ffd382', '#f7a446', '#d0682a'],
  );
  painter.fillPath('M-70-250Q-130-100-245 2L115 12Q-10-100-70-250', front);
  const door = painter.createGradientY(-190, 10, ['#ffd98e', '#fff3cf']);
  painter.fillPath('M-70-195Q-88-70-142 5L2 9Q-54-70-70-195', door);
  painter.fillPath('M-70-195Q-88-70-142 5L-150-52Q-100-100-70-195', '#d97a30');
  painter.fillPath('M-70-195Q-54-70 2 9L12-48Q-40-100-70-195', '#d97a30');
  painter.strokePath('M-70-268V-250Q-10-100 115 12M160-234V-220', '#4a2016', 4);
  painter.strokePath('M-70-250L-340 24M160-220L350-6', '#f3c08a70', 1.6);
}

export function drawRainOnATent(painter: Painter): void {
  drawSky(painter, 680, ['#0a1426', '#1a3149', '#3d6073']);
  drawMist(painter, {top: 60, bottom: 480, color: '#5b7d9260', aspectRatio: 3});
  drawRidge(painter, {
    y: 590,
    amplitude: 50,
    pineHeight: 130,
    colors: ['#223f54', '#38596c'],
  });
  drawRidge(painter, {
    y: 700,
    amplitude: 20,
    pineHeight: 260,
    colors: ['#11263a', '#1c3546'],
  });
  const getGroundY = drawRidge(painter, {
    y: 745,
    amplitude: 14,
    colors: ['#101d28', '#09111c'],
  });
  drawPine(painter, [40, 830], 680, '#08121e');
  drawPine(painter, [870, 820], 600, '#08121e');
  painter.drawGroup({origin: [440, 780]}, () => drawTent(painter));
  drawGrass(painter, {
    getGroundY: x => getGroundY(x) + painter.random(45, 200),
    height: 30,
    count: 700,
    colors: ['#0a111a', '#2c2218'],
  });
  drawRain(painter, {count: 1000, slant: -0.12});
}
