import {createRange} from '../../canvas/math';
import type {Painter} from '../../canvas/Painter';
import {drawStringLights} from '../../painters/interior';
import {drawGlow} from '../../painters/light';
import {drawGrass} from '../../painters/plants';
import {drawSky, drawStars, drawSun} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawFoliage, drawTrunks} from '../../painters/trees';

/** The origin is the center of the sound hole. */
function drawGuitar(painter: Painter): void {
  const body =
    'M0-92C60-96 98-76 98-24C98 14 76 30 78 58C80 88 128 108 128 172C128 240 66 258 0 258S-128 240-128 172C-128 108-80 88-78 58C-76 30-98 14-98-24C-98-76-60-96 0-92Z';
  painter.drawGroup({origin: [-14, 5]}, () =>
    painter.fillPath(body, '#2a140e'),
  );
  painter.fillPath(
    body,
    painter.createRadialGradient(
      [16, 110, 230],
      ['#eab064', '#cc8038', '#6a3018'],
    ),
  );
  painter.strokePath(body, '#f2d4a0b0', 3);
  painter.strokeCircle([0, 10, 47], '#5a2c16', 6);
  painter.fillCircle([0, 10, 38], '#1a0c0a');
  painter.fillPath('M-15-330H15L19-24H-19Z', '#2a1612');
  for (let fret = 0; fret < 17; fret++) {
    painter.fillRect([-16, 150 - 480 * 2 ** (-fret / 12), 32, 1.6], '#c8a878');
  }
  painter.fillPath(
    'M-15-330L-24-346V-416Q0-432 24-416V-346L15-330Z',
    '#6a381e',
  );
  for (const y of [-402, -380, -358]) {
    painter.fillRect([-38, y - 5, 14, 10], '#e8d0a8', 4);
    painter.fillRect([24, y - 5, 14, 10], '#e8d0a8', 4);
  }
  painter.fillRect([-52, 140, 104, 22], '#2a1612', 5);
  for (const offset of createRange(6, -1, 1)) {
    painter.strokePath(
      `M${offset * 18} 150L${offset * 11}-330V${-400 + Math.abs(offset) * 42}`,
      '#fff0d0a0',
      1.1,
    );
  }
}

export function drawQuietGuitar(painter: Painter): void {
  drawSky(painter, 780, ['#111c38', '#24445c', '#6c7474', '#d8935c']);
  drawStars(painter, 150, 420);
  drawSun(painter, [720, 720, 34], '#ff9c54');
  drawRidge(painter, {y: 735, amplitude: 40, colors: ['#5c5660', '#8c6a5c']});
  drawRidge(painter, {
    y: 800,
    amplitude: 24,
    pineHeight: 44,
    colors: ['#2a3440', '#3a3c40'],
  });
  const bark = painter.createGradientX(200, 400, [
    '#0c101a',
    '#171620',
    '#3a2820',
  ]);
  drawTrunks(painter, {positions: [290], width: 130, baseY: 920, paint: bark});
  for (const x of createRange(9, -20, 760)) {
    const y = 210 - Math.abs(x - 250) * 0.26 + painter.random(-30, 30);
    drawFoliage(painter, [x, y - 150, 150, 110], {
      leafSize: 13,
      colors: ['#0a121c'],
    });
    drawFoliage(painter, [x, y, 110, 70], {
      leafSize: 12,
      colors: ['#0a121c', '#111c22', '#38381f'],
    });
  }
  const getGroundY = drawRidge(painter, {
    y: 868,
    amplitude: 12,
    colors: ['#171c20', '#090e16'],
  });
  drawStringLights(painter, [320, 290, 620, 460, 930, 280], 7);
  drawStringLights(painter, [-30, 330, 120, 410, 270, 300], 3);
  drawGlow(painter, [480, 720, 340], '#ffa85650');
  painter.drawGroup({origin: [455, 645], rotation: -0.24, scale: 0.92}, () =>
    drawGuitar(painter),
  );
  drawGrass(painter, {
    getGroundY: x => getGroundY(x) + 26,
    height: 60,
    count: 700,
    seedRatio: 0.04,
    colors: ['#0e141a', '#24261e'],
  });
}
