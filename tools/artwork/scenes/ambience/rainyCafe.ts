import {applyAlpha} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Rect} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createRoundRect} from '../../canvas/paths';
import {drawSkyline} from '../../painters/city';
import {drawPendantLamp} from '../../painters/interior';
import {drawGlow, drawShadow} from '../../painters/light';
import {drawSky} from '../../painters/sky';
import {drawRain, drawWater} from '../../painters/water';

function drawCafeWindow(painter: Painter, pane: Rect): void {
  const [left, top, width, height] = pane;
  const centerX = left + width / 2;
  painter.drawGroup({clip: createRoundRect(pane, 4)}, () => {
    painter.fillRect(
      pane,
      painter.createGradientY(top, top + height, [
        '#f9c677',
        '#e08e42',
        '#9a4e2a',
      ]),
    );
    drawPendantLamp(painter, [centerX, top + 76], 0.24);
    painter.drawGroup({origin: [centerX, top + height]}, () => {
      painter.strokePath(
        'M-36-52H36M0-52V0M-78-78L-72-30H-46V0M-72-30V0M78-78L72-30H46V0M72-30V0',
        '#4a2418',
        5,
      );
      painter.fillRect([-16, -68, 13, 13], '#4a2418', 3);
    });
  });
  painter.strokePath(createRoundRect(pane, 4), '#0d1a24', 7);
}

function drawAwning(painter: Painter): void {
  createRange(14, -6.5, 6.5).forEach((position, index) => {
    const [topX, bottomX] = [450 + position * 46, 450 + position * 52];
    const colors = index % 2 ? ['#5c5a68', '#dcc0a0'] : ['#3c1c2c', '#b8443c'];
    painter.fillPath(
      `M${topX - 23} 450h46L${bottomX + 26} 530v12a26 20 0 0 1-52 0v-12Z`,
      painter.createGradientY(450, 550, colors),
    );
  });
  painter.strokePath('M86 530H814', '#1a101830', 3);
}

function drawPedestrian(painter: Painter): void {
  const color = '#0a101c';
  painter.fillPath(
    'M-4-126C-20-124-18-104-15-90L-27-50Q0-42 24-51L11-92C16-108 14-124 4-126Z',
    '#7a2830',
  );
  painter.strokePath('M-8-46L-13-24L-24-4L-17-1M7-46L14-24L17-2H25', color, 7);
  painter.strokePath('M2-116L10-98L20-108', '#5a1c26', 8);
  painter.fillCircle([1, -137, 11], color);
  painter.fillCircle([-11, -137, 6], color);
  painter.drawGroup({origin: [10, -154], rotation: -0.2}, () => {
    painter.strokePath('M0-52V56', color, 3);
    painter.fillPath(
      'M-68 0C-58-58 58-58 68 0Q51-10 34 0Q17-10 0 0Q-17-10-34 0Q-51-10-68 0',
      painter.createGradientY(-46, 0, ['#2f6a84', '#12283c']),
    );
  });
}

function drawCobblestones(painter: Painter): void {
  for (let y = 786, height = 9; y < 1500; y += height, height *= 1.11) {
    const width = height * 3.6;
    for (let x = -painter.random(0, width); x < WIDTH; x += width) {
      const stone = createRoundRect([x, y, width, height], height * 0.4);
      painter.fillPath(stone, applyAlpha('#101c2c', painter.random(0.1, 0.55)));
      painter.strokePath(stone, '#0a121e70', height * 0.13);
    }
  }
}

export function drawRainyCafe(painter: Painter): void {
  drawSky(painter, 700, ['#0b1428', '#1a3048', '#2f5068']);
  drawSkyline(painter, {
    baseY: 760,
    maxHeight: 640,
    buildingWidth: 90,
    windowAlpha: 0.35,
    colors: ['#15263e', '#20394e'],
  });
  painter.fillRect(
    [115, 215, 670, 600],
    painter.createGradientY(215, 800, ['#142438', '#17303c']),
  );
  painter.fillPath('M100 222L150 140H750L800 222Z', '#0c1628');
  for (const x of [190, 650]) {
    painter.fillRect([x, 280, 62, 104], x < 400 ? '#b8804a' : '#24405a', 3);
    painter.strokePath(`M${x + 31} 280v104m-31-66h62m-72 68h82`, '#0c1628', 5);
  }
  drawGlow(painter, [450, 350, 200], '#ff9a6070');
  painter.strokeCircle([450, 345, 66], '#ffcf9a', 4);
  painter.strokePath(
    'M418 340h54c0 44-54 44-54 0m54 6c22-2 18 22-6 20M416 384h60M436 328q-7-9 0-16t0-12M454 328q-7-9 0-16t0-12',
    '#ffe8c4',
    4.5,
  );
  drawCafeWindow(painter, [145, 540, 220, 205]);
  drawCafeWindow(painter, [535, 540, 220, 205]);
  painter.fillRect([395, 540, 110, 245], '#0d1a24');
  painter.fillRect(
    [409, 560, 82, 150],
    painter.createGradientY(560, 710, ['#ffd892', '#d98640']),
    4,
  );
  drawAwning(painter);
  drawGlow(painter, [450, 670, 520, 260], '#ff9a4058');
  drawWater(painter, {
    horizon: 785,
    roughness: 0.2,
    colors: ['#16283a', '#0c1828', '#080f1c'],
  });
  drawCobblestones(painter);
  drawShadow(painter, [640, 846, 70, 16]);
  painter.drawGroup({origin: [640, 842], scale: 1.12}, () =>
    drawPedestrian(painter),
  );
  drawRain(painter, {count: 650, slant: -0.1, length: 85});
}
