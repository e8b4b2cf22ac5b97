import type {Point} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawBokeh, drawGlow} from '../../painters/light';
import {drawSprig} from '../../painters/plants';
import {drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawRain, drawRipples, drawWater} from '../../painters/water';

function drawDroplet(painter: Painter, origin: Point, scale: number): void {
  painter.drawGroup({origin, scale}, () => {
    drawGlow(painter, [0, 16, 44], '#d8fff460');
    painter.fillPath(
      'M0-3C3 7 10 12 10 19A10 10 0 0 1-10 19C-10 12-3 7 0-3',
      painter.createGradientY(0, 29, ['#4b8a88', '#a5d8d2', '#f0fffa']),
    );
    painter.fillEllipse([-3.5, 15, 2, 3.4], '#ffffff', 0.4);
  });
}

export function drawLightRain(painter: Painter): void {
  drawSky(painter, 700, ['#16263e', '#35566e', '#7ca0a4']);
  drawGlow(painter, [640, 520, 520], '#f2e6c860');
  painter.drawLayer({blur: 9}, () =>
    drawRidge(painter, {
      y: 650,
      amplitude: 50,
      pineHeight: 70,
      colors: ['#35606a', '#4c787e'],
    }),
  );
  drawBokeh(painter, {
    area: [0, 240, WIDTH, 420],
    count: 26,
    radius: 38,
    colors: ['#a8d8cc', '#e8e4c0'],
  });
  drawWater(painter, {
    horizon: 690,
    roughness: 0.25,
    colors: ['#1f4856', '#102a3a', '#0a1826'],
  });
  drawRipples(painter, [520, 775], 270, '#e4fbf6');
  drawRipples(painter, [170, 745], 100, '#e4fbf6');
  drawRipples(painter, [790, 730], 70, '#e4fbf6');
  drawRipples(painter, [220, 960], 170, '#8fb9bd');
  drawRipples(painter, [760, 1060], 190, '#5f8b96');
  painter.drawLayer({blur: 5}, () =>
    drawSprig(painter, {
      stem: [940, 130, 760, 150, 640, 260],
      leafLength: 120,
      leafCount: 7,
      colors: ['#1d4048', '#40786c'],
    }),
  );
  const colors = ['#0c262c', '#1f5a4c', '#6fb386'];
  const tips = [
    [-40, 260, 120, 310, 180, 470],
    [-40, 220, 380, 190, 490, 460],
  ].flatMap(stem =>
    drawSprig(painter, {
      stem,
      leafLength: 145,
      leafCount: stem[2] > 200 ? 9 : 4,
      colors,
    }),
  );
  tips
    .filter(([, y]) => y > 490)
    .forEach(tip => drawDroplet(painter, tip, 1.3));
  drawDroplet(painter, [520, 690], 1.3);
  drawRain(painter, {count: 320, slant: -0.04, length: 60});
}
