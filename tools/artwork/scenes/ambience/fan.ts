import {createRange, FULL_TURN, offsetPoint} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawBooks, drawTable} from '../../painters/interior';
import {drawGlow, drawShadow} from '../../painters/light';
import {drawPottedPlant} from '../../painters/plants';
import {drawSky} from '../../painters/sky';

function drawFanHead(painter: Painter): void {
  const radius = 205;
  const drawBlades = (lag: number) => {
    for (const rotation of createRange(4, lag, lag + FULL_TURN * 0.75)) {
      painter.drawGroup({rotation}, () =>
        painter.fillPath(
          'M-10-24C-70-70-88-160-20-182C60-200 118-140 84-98C62-70 30-50 16-20Z',
          painter.createGradient(
            [-70, -60],
            [90, -170],
            ['#1d5468', '#4fa4ac', '#b4e6e0'],
          ),
        ),
      );
    }
  };
  painter.fillCircle([0, 0, radius], '#08162870');
  painter.drawLayer({blur: 12, alpha: 0.4}, () => drawBlades(0.1));
  drawBlades(0.4);
  const wire = painter.createGradient(
    [radius, -radius],
    [-radius, radius],
    ['#eef8ff', '#9ab8cc', '#3a5470'],
  );
  painter.drawLayer({alpha: 0.55}, () => {
    for (const angle of createRange(37, 0, FULL_TURN)) {
      const bend = offsetPoint([0, 0], angle, 140);
      const tip = offsetPoint([0, 0], angle + 0.22, radius);
      painter.strokePath(`M0 0Q${bend} ${tip}`, wire, 2);
    }
    painter.strokeCircle([0, 0, 128], wire, 3);
  });
  painter.strokeCircle([0, 0, radius], wire, 10);
  painter.fillCircle([0, 0, 40], wire);
  painter.fillCircle(
    [0, 0, 29],
    painter.createRadialGradient([10, -10, 44], ['#5fb0b8', '#173e56']),
  );
}

export function drawFan(painter: Painter): void {
  drawSky(painter, 900, ['#0d172e', '#1b3352', '#20405c']);
  drawGlow(painter, [720, 380, 620], '#7fb4e060');
  painter.drawLayer({blur: 5, blend: 'screen'}, () => {
    const light = painter.createGradientX(120, WIDTH, [
      '#9cc8f000',
      '#9cc8f058',
    ]);
    for (const y of createRange(9, 130, 570)) {
      painter.fillPath(`M860 ${y}v30L120 ${y + 250}v-30Z`, light);
    }
  });
  drawTable(painter, 815, ['#2a425c', '#132238', '#0a1222']);
  drawShadow(painter, [410, 858, 260, 40]);
  const enamel = painter.createGradientX(330, 570, [
    '#12304a',
    '#2c6c80',
    '#8fd0d0',
    '#2c6c80',
  ]);
  painter.fillRect(
    [428, 560, 44, 260],
    painter.createGradientX(428, 472, ['#12304a', '#3f8894', '#8fd0d0']),
  );
  painter.fillPath(
    'M330 848C336 806 410 812 426 770H474C490 812 564 806 570 848Q450 876 330 848',
    enamel,
  );
  [420, 450, 480].forEach(x =>
    painter.fillCircle([x, 838, 7], x === 450 ? '#ffd596' : '#12304a'),
  );
  painter.drawGroup({origin: [450, 510]}, () => drawFanHead(painter));
  const ribbon = painter.createGradientX(640, 850, ['#f6c0a8', '#f6c0a820']);
  painter.strokePath(
    'M652 480C710 440 750 510 850 450M654 530C720 510 740 580 830 545',
    ribbon,
    6,
  );
  drawShadow(painter, [100, 845, 80, 12]);
  drawPottedPlant(painter, [110, 845], ['#0a1c2c', '#2a6068']);
  drawBooks(painter, [770, 850], ['#4c8090', '#8a6c80']);
}
