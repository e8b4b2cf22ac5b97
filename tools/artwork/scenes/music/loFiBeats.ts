import {applyAlpha} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {createEllipse, createRoundRect} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {drawSprig} from '../../painters/plants';
import {drawSky} from '../../painters/sky';

function drawRecord(painter: Painter): void {
  const vinyl = '#0e0c1c';
  const sheen = [
    vinyl,
    '#b8588c',
    vinyl,
    vinyl,
    vinyl,
    vinyl,
    '#3c88a4',
    vinyl,
    vinyl,
    vinyl,
    vinyl,
  ];
  painter.fillCircle(
    [0, 0, 256],
    painter.createGradientX(-256, 256, ['#58a8c0', '#3a3458', '#e088a8']),
  );
  painter.fillCircle(
    [0, 0, 246],
    painter.createConicGradient([0, 0], -1.5, sheen),
  );
  createRange(30, 96, 238).forEach((radius, index) => {
    const isTrackGap = index % 7 === 3;
    const color = applyAlpha(
      '#080612',
      isTrackGap ? 0.8 : painter.random(0.2, 0.5),
    );
    painter.strokeCircle([0, 0, radius], color, isTrackGap ? 4 : 1.8);
  });
  painter.drawGroup({clip: createEllipse([0, 0, 84, 84])}, () => {
    painter.fillCircle(
      [0, 0, 84],
      painter.createGradientY(-84, 50, ['#ffcf8c', '#f0708c']),
    );
    createRange(5, 14, 74).forEach((y, index) =>
      painter.fillRect([-84, y, 168, 4 + index * 2], '#6a2c6c'),
    );
  });
  painter.fillCircle([0, 0, 7], '#e8e4f4');
}

function drawTonearm(painter: Painter): void {
  const arm = 'M312-250V20Q312 70 272 100L190 150';
  painter.drawLayer({blur: 6}, () =>
    painter.drawGroup({origin: [-10, 14]}, () =>
      painter.strokePath(arm, '#06040e90', 14),
    ),
  );
  painter.fillCircle([312, -180, 46], '#171228');
  painter.strokeCircle([312, -180, 46], '#b878a0', 2.5);
  painter.strokePath(arm, '#d8cce4', 10);
  painter.fillCircle([312, -180, 20], '#8c80a8');
  painter.fillRect(
    [292, -262, 40, 38],
    painter.createGradientX(292, 332, ['#4a4468', '#e8c8dc']),
    6,
  );
  painter.drawGroup({origin: [180, 156], rotation: -0.55}, () =>
    painter.fillRect([-36, -15, 66, 30], '#f4a888', 6),
  );
}

export function drawLoFiBeats(painter: Painter): void {
  drawSky(painter, 1400, ['#1a1438', '#34205a', '#1e163c', '#0e0c20']);
  drawGlow(painter, [860, 260, 680], '#ff6ca090');
  drawGlow(painter, [0, 820, 560], '#3cb4d870');
  painter.drawGroup({origin: [405, 575], rotation: -0.14, scale: 0.94}, () => {
    const plinth = createRoundRect([-300, -290, 700, 580], 40);
    painter.drawLayer({blur: 24}, () =>
      painter.fillRect([-310, -260, 710, 600], '#06040ec0', 40),
    );
    painter.fillPath(
      plinth,
      painter.createGradient(
        [400, -290],
        [-300, 290],
        ['#74406c', '#3a2854', '#24345a'],
      ),
    );
    painter.strokePath(
      plinth,
      painter.createGradientX(-300, 400, ['#68c0d880', '#ffa0c0a0']),
      3,
    );
    drawRecord(painter);
    drawTonearm(painter);
    for (const x of [280, 344]) {
      painter.fillCircle([x, 232, 21], '#171228');
      painter.strokePath(`M${x} 232l8-12`, '#e8c8dc', 3);
    }
    drawGlow(painter, [-250, 240, 50], '#7ff0e0');
    painter.fillCircle([-250, 240, 7], '#c8fff6');
  });
  const colors = ['#0c1428', '#1c4458', '#3c8490'];
  drawSprig(painter, {
    stem: [-40, 120, 100, 160, 130, 330],
    leafLength: 104,
    leafCount: 7,
    colors,
  });
}
