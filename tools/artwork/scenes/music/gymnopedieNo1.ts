import {mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import {HEIGHT} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {drawCrescent, drawMist, drawSky, drawStars} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawCypress, drawFoliage} from '../../painters/trees';

/** The origin is the center of the lowest step's base. */
function drawTemple(painter: Painter): void {
  const [lit, shaded] = ['#ecc8b8', '#6c6088'];
  const marble = painter.createGradientX(-220, 220, ['#8c7898', lit]);
  painter.fillRect([-130, -226, 260, 190], '#3a385e');
  drawGlow(painter, [0, -90, 170], '#ffb070c0');
  for (const x of createRange(6, -165, 165)) {
    painter.fillPath(
      `M${x - 13}-216h26l3 180h-32Z`,
      painter.createGradientX(x - 16, x + 16, [shaded, '#b89ca8', lit]),
    );
    painter.strokePath(`M${x - 5}-214V-38M${x + 5}-214V-38`, '#4a406830', 1.5);
    painter.fillRect([x - 20, -226, 40, 11], marble, 3);
  }
  [0, 1, 2].forEach(step => {
    painter.fillRect(
      [-226 + step * 15, -13 - step * 13, 452 - step * 30, 13],
      marble,
    );
    painter.fillRect(
      [-226 + step * 15, -4 - step * 13, 452 - step * 30, 4],
      '#3a385e60',
    );
  });
  painter.fillPath('M-190-226V-258H-206L0-334L206-258H190V-226Z', marble);
  painter.fillPath('M-158-267L0-322L158-267Z', '#5c547c90');
  for (const x of createRange(16, -180, 172)) {
    painter.fillRect([x, -253, 8, 15], '#5c547c80');
  }
}

export function drawGymnopedieNo1(painter: Painter): void {
  drawSky(painter, 780, ['#16224a', '#34508a', '#8c88b0', '#e8b4a4']);
  drawStars(painter, 200, 460);
  drawCrescent(painter, [250, 340, 34]);
  drawMist(painter, {
    top: 420,
    bottom: 700,
    color: '#f0c0b870',
    aspectRatio: 10,
  });
  drawRidge(painter, {y: 735, amplitude: 44, colors: ['#7878a4', '#a08cac']});
  const cypress = ['#2c3c58', '#141e38'];
  for (const [x, height] of [
    [90, 330],
    [165, 240],
    [745, 280],
    [820, 380],
  ]) {
    drawCypress(painter, [x, 810], height, cypress);
  }
  painter.fillPath(
    `M0 830Q200 770 450 772T900 820V${HEIGHT}H0Z`,
    painter.createGradientY(770, 1000, ['#2a3254', '#0e142a']),
  );
  for (const ratio of createRange(10)) {
    const halfWidth = 80 + ratio ** 1.3 * 150;
    const color = mixColors(['#8c7894', '#343a60', '#141a34'], ratio);
    painter.fillRect(
      [
        455 - halfWidth,
        786 + ratio ** 1.3 * 270,
        halfWidth * 2,
        8 + ratio * 20,
      ],
      color,
      3,
    );
  }
  painter.drawGroup({origin: [455, 782]}, () => drawTemple(painter));
  for (const x of [30, 130, 220, 690, 790, 880]) {
    drawFoliage(painter, [x, 790 + Math.abs(x - 450) * 0.08, 66, 26], {
      leafSize: 6,
      colors: ['#3c4868', '#161e38'],
    });
  }
}
