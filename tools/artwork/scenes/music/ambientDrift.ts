import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {drawCloudBank, drawSky, drawStars, drawSun} from '../../painters/sky';

function createEnvelopeOutline(widthRatio: number): string {
  const [half, neck] = [130 * widthRatio, 26 * widthRatio];
  return `M0-140C${half * 0.6}-140 ${half}-84 ${half}-20C${half} 56 ${half * 0.45} 104 ${neck} 156H0Z`;
}

function drawBalloon(painter: Painter, colors: string[]): void {
  painter.strokePath('M-24 156L-15 192M24 156L15 192', '#2c2444', 2);
  painter.fillRect([-18, 190, 36, 26], '#3c2840', 5);
  painter.drawLayer({}, () => {
    for (const side of [-1, 1]) {
      [1, 0.88, 0.6, 0.22].forEach((ratio, index) =>
        painter.drawGroup({origin: [-side * 0.4, 0], scale: [side, 1]}, () =>
          painter.fillPath(createEnvelopeOutline(ratio), colors[index % 2]),
        ),
      );
    }
    painter.drawGroup({blend: 'source-atop'}, () =>
      painter.fillCircle(
        [0, 0, 200],
        painter.createRadialGradient(
          [60, 10, 230],
          ['#241c5000', '#241c5030', '#241c50d0'],
        ),
      ),
    );
  });
  drawGlow(painter, [0, 150, 100], '#ffb860d0');
}

export function drawAmbientDrift(painter: Painter): void {
  drawSky(painter, 740, ['#182450', '#3c5490', '#9088b8', '#f0bcb0']);
  drawStars(painter, 160, 400);
  drawSun(painter, [720, 700, 36], '#ffc0a0');
  drawCloudBank(painter, {
    y: 720,
    billowSize: 42,
    colors: ['#ffdcc4', '#d0a4b8', '#a08cb8'],
  });
  drawCloudBank(painter, {
    y: 790,
    billowSize: 75,
    colors: ['#f8ccc0', '#a88cb8', '#6c68a4'],
  });
  drawCloudBank(painter, {
    y: 910,
    billowSize: 115,
    colors: ['#c8a4c0', '#6c64a0', '#3c4078'],
  });
  drawCloudBank(painter, {
    y: 1090,
    billowSize: 170,
    colors: ['#6c649c', '#30366a', '#161c40'],
  });
  for (const [x, y, scale, color] of [
    [160, 600, 0.26, '#8c80b8'],
    [680, 500, 0.42, '#4c9ca8'],
    [390, 470, 1.12, '#e07068'],
  ] as const) {
    painter.drawGroup({origin: [x, y], scale}, () =>
      drawBalloon(painter, [color, '#f8dcc0']),
    );
  }
}
