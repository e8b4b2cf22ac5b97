import {mixColors} from '../../canvas/color';
import {createRange} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {HEIGHT, WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createArch} from '../../canvas/paths';
import {drawGlow, drawLightRays, drawParticles} from '../../painters/light';
import {drawSprig} from '../../painters/plants';
import {drawSky} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawCypress} from '../../painters/trees';

/** One bay of the arcade. The origin is the vanishing point. */
function drawBay(painter: Painter, nearness: number): void {
  const stone = ['#f0c88c', '#d09c68', '#96686a', '#4c3c58', '#1c1c38'];
  const opening = createArch([-100, -210, 200, 310]);
  painter.drawLayer({}, () => {
    const wall = [
      mixColors(stone, nearness - 0.1),
      mixColors(stone, nearness + 0.26),
    ];
    painter.fillRect(
      [-900, -1400, 1800, 1500],
      painter.createRadialGradient([0, 0, 260], wall),
    );
    painter.strokePath(createArch([-119, -229, 238, 329]), '#10102426', 1.4);
    for (const rotation of createRange(12, -Math.PI / 2, Math.PI / 2)) {
      painter.drawGroup({origin: [0, -110], rotation}, () =>
        painter.strokePath('M0-100V-119', '#10102430', 1),
      );
    }
    painter.drawGroup({clip: 'M-200-300H200V100H-200Z'}, () =>
      painter.strokePath(opening, mixColors(stone, nearness - 0.16), 11),
    );
    painter.drawGroup({blend: 'destination-out'}, () =>
      painter.fillPath(createArch([-100, -210, 200, 320]), '#000000'),
    );
  });
  for (const left of [-124, 96]) {
    painter.fillRect(
      [left, -112, 28, 7],
      mixColors(stone, nearness - 0.08),
      1.5,
    );
    painter.fillRect(
      [left, 88, 28, 12],
      mixColors(stone, nearness + 0.05),
      1.5,
    );
  }
}

/** A receding arcade: one figure, repeated, like the prelude's arpeggio. */
export function drawPreludeInC(painter: Painter): void {
  const origin: Point = [450, 670];
  drawSky(painter, 720, ['#6c88b0', '#9cacc0', '#ffe2b0']);
  drawRidge(painter, {y: 690, amplitude: 40, colors: ['#a88880', '#d8a880']});
  drawCypress(painter, [476, 728], 110, ['#8c7868']);
  painter.fillRect(
    [0, 725, WIDTH, HEIGHT],
    painter.createGradientY(725, 1250, [
      '#e0b078',
      '#54405a',
      '#1d1c36',
      '#101226',
    ]),
  );
  for (const offset of createRange(13, -2400, 2400)) {
    painter.strokePath(
      `M${450 + offset * 0.095} 725L${450 + offset} 1250`,
      '#10102430',
      2,
    );
  }
  painter.fillPath(
    'M392 725H508L900 1150H0Z',
    painter.createGradientY(725, 1150, ['#ffdca090', '#ffb87020', '#ffb87000']),
  );
  createRange(6).forEach((nearness, index) =>
    painter.drawGroup({origin, scale: 0.58 * 1.36 ** index}, () =>
      drawBay(painter, nearness * 0.85),
    ),
  );
  for (const x of [20, 75, 130, 190, 720, 780, 835, 885]) {
    const length = Math.abs(x - 450) * painter.random(1, 1.5);
    const stem = [x, -20, x - 24, length / 2, x + 8, length];
    drawSprig(painter, {
      stem,
      leafLength: 42,
      leafCount: 20,
      colors: ['#12162a', '#2c3840', '#6c6c4c'],
    });
  }
  drawGlow(painter, [450, 660, 340], '#ffc88060');
  drawLightRays(painter, {
    source: [450, 630],
    angles: [0.6, 2.5],
    length: 480,
    color: '#ffd8a030',
  });
  drawParticles(painter, {
    area: [240, 360, 420, 480],
    count: 34,
    radius: 2.2,
    colors: ['#ffe6b8'],
  });
}
