import {applyAlpha} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {createEllipse} from '../../canvas/paths';
import {drawCandle, drawSteam} from '../../painters/fire';
import {drawTable} from '../../painters/interior';
import {drawGlow, drawShadow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** The origin is the center of the bowl's rim. */
function drawBowl(painter: Painter): void {
  const outline = 'M-170 0C-186 90-130 160 0 160S186 90 170 0Z';
  drawShadow(painter, [0, 186, 260, 44]);
  painter.fillRect(
    [-140, 134, 280, 54],
    painter.createGradientY(134, 188, ['#94303c', '#3a1220']),
    27,
  );
  painter.drawGroup({clip: outline}, () => {
    painter.fillPath(
      outline,
      painter.createGradientX(-176, 176, [
        '#4a2a14',
        '#b47c34',
        '#f6d48a',
        '#b8803a',
        '#6a3e1a',
        '#a06c30',
        '#3a2010',
      ]),
    );
    for (let index = 0; index < 240; index++) {
      const [x, y] = [painter.random(-176, 176), painter.random(70, 160)];
      painter.fillEllipse([x, y, 9, 5], index % 2 ? '#ffe8b012' : '#2a140816');
    }
    painter.fillPath(
      outline,
      painter.createGradientY(60, 165, ['#1a0c0800', '#1a0c08b0']),
    );
    painter.strokePath(
      'M-180 18C-130 76 130 76 180 18M-180 32C-130 90 130 90 180 32',
      '#3a201080',
      2.5,
    );
  });
  const rim = createEllipse([0, 0, 170, 40]);
  painter.fillPath(
    rim,
    painter.createGradientX(-170, 170, [
      '#2e180c',
      '#5e3818',
      '#c8944a',
      '#7a4c20',
    ]),
  );
  painter.strokePath(rim, '#f8dc9c', 5);
}

export function drawSingingBowls(painter: Painter): void {
  drawSky(painter, 800, ['#1a1026', '#3a1c38', '#52283a']);
  drawGlow(painter, [450, 560, 560], '#ff9c5070');
  for (const ratio of createRange(8)) {
    const color = applyAlpha('#ffd08c', 0.5 * (1.05 - ratio) ** 1.5);
    painter.strokeCircle([450, 620, 200 + ratio ** 1.25 * 330], color, 2.4);
  }
  drawTable(painter, 740, ['#47241e', '#21121a', '#110a14']);
  drawSteam(painter, [745, 600], 320);
  painter.strokePath('M770 760L745 600', '#1a0c10', 3);
  drawGlow(painter, [745, 600, 16], '#ff8040');
  drawCandle(painter, [110, 770], 90);
  for (const [x, y, scale] of [
    [450, 600, 1.1],
    [185, 770, 0.52],
    [725, 755, 0.62],
  ]) {
    painter.drawGroup({origin: [x, y], scale}, () => drawBowl(painter));
  }
  drawShadow(painter, [460, 882, 170, 22]);
  painter.strokePath('M350 884L560 858', '#7a4828', 15);
  painter.strokePath('M480 868L560 858', '#8c303c', 25);
}
