import type {Painter} from '../../canvas/Painter';
import {createRoundRect} from '../../canvas/paths';
import {drawGlow} from '../../painters/light';
import {
  drawCloudBank,
  drawCrescent,
  drawSky,
  drawStars,
} from '../../painters/sky';

function drawViewFromAirplane(painter: Painter): void {
  drawSky(painter, 640, ['#0c1438', '#16245a', '#4a5498', '#f0a890']);
  drawStars(painter, 320, 520);
  drawCrescent(painter, [380, 420, 20]);
  drawGlow(painter, [340, 630, 320, 130], '#ffc890b0');
  drawCloudBank(painter, {
    y: 630,
    billowSize: 28,
    colors: ['#ffd0b0', '#b088ac', '#7468a4'],
  });
  drawCloudBank(painter, {
    y: 690,
    billowSize: 48,
    colors: ['#f0b8b0', '#8470a8', '#4c4c88'],
  });
  drawCloudBank(painter, {
    y: 780,
    billowSize: 70,
    colors: ['#c89cb4', '#585490', '#30366c'],
  });
  painter.fillPath(
    'M680 680L410 612L384 556L372 554L388 624L680 800Z',
    painter.createGradient(
      [520, 630],
      [490, 720],
      ['#aab0d4', '#4a5484', '#232c54'],
    ),
  );
  painter.strokePath('M680 680L410 612L384 556', '#ffd8c0', 2.5);
  painter.strokePath(
    'M440 642L680 762M520 682L534 668M600 722L618 700',
    '#1c244870',
    2,
  );
  drawGlow(painter, [378, 555, 40], '#ff5a4a');
  painter.fillCircle([378, 555, 3.5], '#ffd8d0');
}

export function drawAirplaneCabin(painter: Painter): void {
  const createFrame = (margin: number) =>
    createRoundRect(
      [240 - margin, 280 - margin, 420 + margin * 2, 560 + margin * 2],
      170 + margin,
    );
  drawSky(painter, 1400, ['#10142a', '#262c4c', '#1d223e', '#0c1020']);
  drawGlow(painter, [450, 620, 600], '#8f88c858');
  painter.strokePath(
    'M96 0V1400M804 0V1400M0 150Q450 120 900 150',
    '#080a1860',
    3,
  );
  painter.fillPath(
    createFrame(66),
    painter.createGradientY(230, 890, ['#191d38', '#57547e']),
  );
  painter.strokePath(createFrame(66), '#a8a4d430', 3);
  painter.fillPath(
    createFrame(20),
    painter.createGradientY(280, 840, ['#33375c', '#b898ac']),
  );
  painter.drawGroup({clip: createFrame(0)}, () => {
    drawViewFromAirplane(painter);
    painter.fillRect(
      [235, 270, 430, 92],
      painter.createGradientY(290, 362, ['#262a4a', '#484a74']),
    );
    painter.fillRect([410, 344, 80, 8], '#8886b0', 4);
  });
  painter.strokePath(createFrame(0), '#12152c', 6);
}
