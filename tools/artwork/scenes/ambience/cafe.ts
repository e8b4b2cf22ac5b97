import {createRange} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawSteam} from '../../painters/fire';
import {drawPendantLamp, drawTable} from '../../painters/interior';
import {drawBokeh, drawGlow, drawShadow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

function drawCoffeeCup(painter: Painter): void {
  const china = painter.createGradientX(-125, 125, [
    '#8a6450',
    '#e9cba6',
    '#f6e2c2',
    '#b88c6a',
    '#6a4838',
  ]);
  drawShadow(painter, [0, 22, 290, 60]);
  painter.fillEllipse([0, 6, 196, 40], '#6f4d3a');
  painter.fillEllipse(
    [0, -2, 200, 38],
    painter.createGradientX(-200, 200, ['#a07858', '#ecd0a8', '#94694c']),
  );
  painter.fillEllipse([0, 0, 104, 20], '#4a2c1e70');
  painter.strokePath('M112-118C196-136 190-44 88-42', '#c29c78', 17);
  painter.fillPath(
    'M-124-146C-124-50-84-8-50 4Q0 14 50 4C84-8 124-50 124-146Z',
    china,
  );
  painter.fillEllipse([0, -146, 124, 31], '#fbecd2');
  painter.fillEllipse(
    [0, -143, 112, 24],
    painter.createRadialGradient(
      [0, -143, 112],
      ['#c88a4c', '#a5642f', '#5e3018'],
    ),
  );
  painter.fillPath(
    'M0-127C-78-142-44-164 0-151C44-164 78-142 0-127',
    '#f8e6c8',
  );
}

export function drawCafe(painter: Painter): void {
  drawSky(painter, 900, ['#1a1116', '#3a221e', '#4a2c22']);
  painter.drawLayer({blur: 9}, () => {
    for (const y of [540, 680]) {
      painter.fillRect([0, y, WIDTH, 12], '#1c1010');
      for (const x of createRange(13, 20, 880)) {
        const height = painter.random(36, 90);
        painter.fillRect(
          [x, y - height, painter.random(22, 42), height],
          '#22131290',
          10,
        );
      }
    }
  });
  drawBokeh(painter, {
    area: [0, 420, WIDTH, 320],
    count: 44,
    radius: 50,
    colors: ['#ffb45e', '#ff8a5c', '#ffe0a3', '#6fc3c9'],
  });
  drawPendantLamp(painter, [160, 390], 0.8);
  drawPendantLamp(painter, [750, 420], 0.7);
  drawPendantLamp(painter, [450, 320], 1.05);
  drawTable(painter, 740, ['#6a3d22', '#2e1913', '#150d0e']);
  drawGlow(painter, [450, 800, 480, 120], '#ffa85670');
  painter.drawGroup({origin: [440, 800], scale: 0.98}, () =>
    drawCoffeeCup(painter),
  );
  drawSteam(painter, [440, 655], 290);
}
