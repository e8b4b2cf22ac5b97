import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {drawBokeh} from '../../painters/light';
import {drawLeaf, drawSprig} from '../../painters/plants';
import {drawSky, drawStars, drawSun} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';

function drawChimes(painter: Painter): void {
  const cordColor = '#1a142a';
  const metal = ['#3a3054', '#f8dcc4', '#a98ca6', '#41365e', '#d79a8c'];
  painter.strokePath(
    'M0-260V-74M-112 0L0-74L112 0M0-74V10Q6 260 62 410',
    cordColor,
    2.6,
  );
  painter.strokeCircle([0, -80, 9], cordColor, 4);
  [250, 310, 370, 335, 280, 220].forEach((length, index) => {
    const origin: Point = [-100 + index * 40, 8];
    painter.drawGroup({origin, rotation: -0.02 - index * 0.014}, () => {
      painter.strokePath('M0 0V48', cordColor, 2);
      painter.fillRect(
        [-12, 44, 24, length],
        painter.createGradientX(-12, 12, metal),
        4,
      );
      painter.fillCircle([0, 58, 2.5], cordColor);
    });
  });
  painter.fillRect(
    [-128, -8, 256, 24],
    painter.createGradientY(-8, 16, ['#8a5448', '#2e1c2c']),
    11,
  );
  drawLeaf(painter, {
    origin: [60, 405],
    angle: 0.9,
    length: 105,
    colors: ['#2e1c2c', '#a86450'],
  });
}

export function drawWindChimes(painter: Painter): void {
  drawSky(painter, 900, ['#1b1c40', '#45407a', '#9a6690', '#e09a8c']);
  drawStars(painter, 90, 400);
  painter.drawLayer({blur: 7}, () => {
    drawSun(painter, [190, 790, 48], '#ffb48c');
    drawRidge(painter, {y: 830, amplitude: 60, colors: ['#79527f', '#a06a86']});
    drawRidge(painter, {
      y: 950,
      amplitude: 50,
      pineHeight: 90,
      colors: ['#33284f', '#171530'],
    });
  });
  drawBokeh(painter, {
    area: [0, 380, 900, 500],
    count: 18,
    radius: 30,
    colors: ['#ffc0a8', '#e8a8d0'],
  });
  painter.drawGroup({origin: [450, 375], rotation: -0.05}, () =>
    drawChimes(painter),
  );
  const colors = ['#15122a', '#2c2848', '#5d4a70'];
  for (const stem of [
    [-40, 230, 250, 60, 700, 170],
    [-40, 220, 110, 250, 170, 400],
    [940, 150, 790, 200, 750, 340],
  ]) {
    drawSprig(painter, {
      stem,
      leafLength: 86,
      leafCount: stem[2] === 250 ? 17 : 8,
      colors,
    });
  }
}
