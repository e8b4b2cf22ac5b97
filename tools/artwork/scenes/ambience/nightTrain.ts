import {mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createArch, createRoundRect} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {drawMist, drawMoon, drawSky, drawStars} from '../../painters/sky';
import {drawMountain, drawRidge} from '../../painters/terrain';

const TRAIN_COLOR = '#0a1026';

function drawViaduct(painter: Painter): void {
  painter.drawLayer({}, () => {
    painter.fillRect(
      [0, 660, WIDTH, 460],
      painter.createGradientY(660, 1000, ['#111a38', '#1d2c52']),
    );
    painter.drawGroup({blend: 'destination-out'}, () => {
      for (const x of createRange(6, -45, 805)) {
        painter.fillPath(createArch([x, 704, 134, 460]), '#000000');
      }
    });
  });
  painter.fillRect([0, 656, WIDTH, 12], TRAIN_COLOR);
  painter.fillRect([0, 668, WIDTH, 2], '#6f84b860');
}

/** The origin is on the rail under the locomotive's cab. */
function drawTrain(painter: Painter): void {
  for (const left of [-186, -364, -542]) {
    painter.fillPath(
      createRoundRect([left, -74, 170, 62], [14, 14, 2, 2]),
      TRAIN_COLOR,
    );
    painter.fillRect([left + 168, -26, 20, 6], TRAIN_COLOR);
    [22, 44, 126, 148].forEach(x =>
      painter.fillCircle([left + x, -9, 9], TRAIN_COLOR),
    );
    drawGlow(painter, [left + 85, -46, 130, 60], '#ffa84c60');
    for (const x of createRange(5, 14, 136)) {
      painter.fillRect([left + x, -59, 20, 22], '#ffd48a', 3);
    }
  }
  painter.fillPath(
    'M-8-88H60V-80H54V-66H74Q74-82 85-82T96-66H128L122-100H150L144-66Q166-66 166-44V-26L188-4H150V-14H0V-80H-8Z',
    TRAIN_COLOR,
  );
  [24, 64, 104].forEach(x => painter.fillCircle([x, -18, 18], TRAIN_COLOR));
  painter.fillCircle([140, -9, 9], TRAIN_COLOR);
  painter.fillRect([14, -70, 24, 22], '#ffb45e', 3);
  painter.drawLayer({blur: 5, blend: 'screen'}, () =>
    painter.fillPath(
      'M166-52L420-100V4Z',
      painter.createGradientX(166, 400, ['#ffe0a0c0', '#ffe0a000']),
    ),
  );
  drawGlow(painter, [168, -52, 40], '#fff0c8');
  painter.drawLayer({blur: 4}, () => {
    for (const ratio of createRange(110)) {
      const y = painter.randomNear(-104 - ratio ** 0.45 * 90, ratio * 44);
      const radius = (7 + ratio * 36) * painter.random(0.6, 1.1);
      const color = mixColors(
        ['#8f9cc8', '#dce4fa'],
        painter.random(),
        0.5 * (1 - ratio) ** 2,
      );
      painter.fillCircle([136 - ratio ** 1.3 * 560, y, radius], color);
    }
  });
}

export function drawNightTrain(painter: Painter): void {
  drawSky(painter, 740, ['#0a1030', '#1c2e60', '#4f6c9f']);
  drawStars(painter, 420, 560);
  drawMoon(painter, [560, 390, 74], '#e8ecfa');
  drawMountain(painter, {
    peak: [170, 440],
    baseY: 900,
    colors: ['#2b3e70', '#566ea4'],
    hazeColor: '#4c6698',
  });
  drawMountain(painter, {
    peak: [800, 520],
    baseY: 900,
    colors: ['#4f689e', '#2f4476'],
    hazeColor: '#4c6698',
  });
  drawRidge(painter, {
    y: 850,
    amplitude: 50,
    pineHeight: 50,
    colors: ['#2a3f6c', '#3d5684'],
  });
  drawViaduct(painter);
  painter.drawGroup({origin: [560, 657], scale: 1.08}, () =>
    drawTrain(painter),
  );
  drawMist(painter, {top: 800, bottom: 1060, color: '#7f98c890'});
  drawRidge(painter, {
    y: 1030,
    amplitude: 50,
    pineHeight: 150,
    colors: ['#0b1430', '#070c1e'],
  });
}
