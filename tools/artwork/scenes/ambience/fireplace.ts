import {mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import {FRAME} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createArch} from '../../canvas/paths';
import {drawCandle, drawFire} from '../../painters/fire';
import {drawBooks, drawTable} from '../../painters/interior';
import {drawGlow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

function drawBrickwork(painter: Painter): void {
  painter.fillRect([130, 370, 640, 470], '#1c100e');
  createRange(12, 374, 803).forEach((y, row) => {
    for (let x = 130 - (row % 2) * 40; x < 770; x += 80) {
      const left = Math.max(130, x);
      const color = mixColors(['#38201c', '#603224'], painter.random());
      painter.fillRect(
        [left + 2, y, Math.min(770, x + 80) - left - 4, 35],
        color,
        4,
      );
    }
  });
  painter.fillPath(createArch([212, 402, 476, 440]), '#1c100e');
  for (const rotation of createRange(17, -Math.PI / 2, Math.PI / 2)) {
    const color = mixColors(['#5c3426', '#84492e'], painter.random());
    painter.drawGroup({origin: [450, 640], rotation}, () =>
      painter.fillPath('M-21-234H21L16-184H-16Z', color),
    );
  }
  for (const y of createRange(5, 664, 808)) {
    painter.fillRect([216, y, 50, 32], '#6c3c28', 3);
    painter.fillRect([634, y, 50, 32], '#6c3c28', 3);
  }
}

export function drawFireplace(painter: Painter): void {
  drawSky(painter, 900, ['#140d12', '#241518', '#2c1816']);
  drawTable(painter, 840, ['#40221a', '#1f1210', '#100a0c']);
  drawBrickwork(painter);
  drawGlow(painter, [450, 720, 620], '#ff702870');
  const firebox = createArch([268, 458, 364, 384]);
  painter.drawGroup({clip: firebox}, () => {
    painter.fillRect(FRAME, '#0e0707');
    drawFire(painter, [450, 780], 1.02);
  });
  painter.fillRect(
    [100, 836, 700, 30],
    painter.createGradientX(100, 800, ['#2c1a18', '#b06c40', '#2c1a18']),
    5,
  );
  painter.fillRect(
    [130, 372, 640, 34],
    painter.createGradientY(372, 406, ['#0a0506c0', '#0a050600']),
  );
  painter.fillRect(
    [90, 338, 720, 36],
    painter.createGradientY(338, 374, ['#70422a', '#2e1a14']),
    6,
  );
  drawCandle(painter, [190, 338], 78);
  drawCandle(painter, [240, 338], 50);
  drawBooks(painter, [650, 339], ['#3c4a44', '#74382c']);
  drawGlow(painter, [450, 920, 480, 130], '#ff7a2b78');
}
