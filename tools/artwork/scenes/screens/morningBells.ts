import {createRange} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {
  drawBirds,
  drawMist,
  drawSky,
  drawStars,
  drawSun,
} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';

function drawChapel(painter: Painter, origin: Point, color: string): void {
  painter.drawGroup({origin}, () => {
    painter.fillPath(
      'M-16 70V-70H-20L0-118L20-70H16V-32H58L74-12H70V70ZM-8-44H8V-58A8 8 0 0 0-8-58Z',
      color,
    );
    painter.fillPath('M-5-49Q-3-51-3-56A3 3 0 0 1 3-56Q3-51 5-49Z', color);
    [28, 48].forEach(x => painter.fillRect([x, -10, 6, 12], '#ffd9a0', 3));
  });
}

/** The top 38 % stays dark enough for the ringing screen's white text. */
export function drawMorningBells(painter: Painter): void {
  drawSky(painter, 1180, [
    '#161f48',
    '#2c3268',
    '#4c447e',
    '#7c5486',
    '#d08488',
    '#fcc490',
  ]);
  drawStars(painter, 110, 520);
  drawSun(painter, [450, 1130, 72], '#ffc088');
  drawMist(painter, {
    top: 820,
    bottom: 1100,
    color: '#ffc0a880',
    aspectRatio: 11,
  });
  drawBirds(painter, [170, 1060], '#6c4470');
  const crests = ['#cc8890', '#94628a', '#584474', '#282a50'];
  const valleys = ['#f0b098', '#cc8890', '#80587f', '#12172f'];
  createRange(4).forEach((depth, index) => {
    const y = 1165 + index * 72 + depth ** 2 * 40;
    if (index === 2) {
      drawChapel(painter, [690, y - 34], crests[index]);
    }
    drawRidge(painter, {
      y,
      amplitude: 46,
      depth: 150,
      pineHeight: index === 3 ? 54 : 0,
      colors: [crests[index], valleys[index]],
    });
  });
}
