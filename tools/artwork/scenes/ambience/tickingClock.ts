import {createRange, FULL_TURN, offsetPoint} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawCandle} from '../../painters/fire';
import {drawBooks, drawTable} from '../../painters/interior';
import {drawGlow, drawParticles, drawShadow} from '../../painters/light';
import {drawSky} from '../../painters/sky';

function drawClockFace(painter: Painter): void {
  const ink = '#2a2226';
  painter.fillCircle(
    [0, 0, 164],
    painter.createRadialGradient(
      [-50, -50, 250],
      ['#eedfbc', '#d4bc92', '#8c7458'],
    ),
  );
  painter.strokeCircle([0, 0, 163], '#3a281870', 6);
  for (let minute = 0; minute < 60; minute++) {
    const isHour = minute % 5 === 0;
    const angle = (minute / 60) * FULL_TURN;
    const tick = [isHour ? 122 : 141, 149].map(distance =>
      offsetPoint([0, 0], angle, distance),
    );
    painter.strokePath(createPolyline(tick), ink, isHour ? 6 : 1.8);
  }
  for (const [rotation, length] of [
    [-0.98, 88],
    [0.9, 128],
  ]) {
    painter.drawGroup({rotation}, () =>
      painter.fillPath(`M-4 20L-8-24L0 ${-length}L8-24L4 20Z`, ink),
    );
  }
  painter.strokePath('M10-28L-46 126', '#b0402c', 2.6);
  painter.fillCircle([0, 0, 10], '#a8763a');
}

function drawClock(painter: Painter): void {
  const brass = painter.createGradient(
    [-170, -220],
    [170, 200],
    ['#f6dca0', '#c08c44', '#6a4220', '#a87438', '#3c2414'],
  );
  painter.strokePath('M-96 150L-134 222M96 150L134 222', brass, 17);
  painter.strokePath(
    'M-112-222C-90-316 90-316 112-222M0-180V-226M-14-228H14',
    brass,
    9,
  );
  for (const rotation of [-0.58, 0.58]) {
    painter.drawGroup({rotation}, () => {
      const bell = painter.createRadialGradient(
        [-26, -252, 110],
        ['#fae6b0', '#b8843e', '#54341a'],
      );
      painter.strokePath('M0-180V-278', '#a87438', 12);
      painter.fillPath('M-78-202C-76-290 76-290 78-202Q0-212-78-202', bell);
    });
  }
  painter.fillCircle([0, 0, 188], brass);
  drawClockFace(painter);
}

export function drawTickingClock(painter: Painter): void {
  drawSky(painter, 900, ['#0b1a20', '#163436', '#1b3a38']);
  for (const x of createRange(16, 0, WIDTH)) {
    painter.fillRect([x, 0, 22, 800], '#ffffff05');
  }
  drawGlow(painter, [200, 430, 680], '#ffc47868');
  drawTable(painter, 790, ['#59391f', '#261913', '#0e0d10']);
  painter.drawLayer({blur: 26}, () =>
    painter.fillCircle([540, 620, 190], '#040a0e70'),
  );
  drawShadow(painter, [500, 834, 320, 40]);
  painter.drawGroup({origin: [450, 605]}, () => drawClock(painter));
  drawBooks(painter, [800, 835], ['#2f4c50', '#74402c', '#6c6040']);
  drawCandle(painter, [130, 830], 130);
  drawParticles(painter, {
    area: [40, 280, 300, 420],
    count: 18,
    radius: 2,
    colors: ['#ffe0a8'],
  });
}
