import type {Painter} from '../../canvas/Painter';
import {drawMist, drawMoon, drawSky, drawStars} from '../../painters/sky';
import {drawRidge} from '../../painters/terrain';
import {drawWater} from '../../painters/water';

/** The origin is on the floor under the middle of the case. */
function drawGrandPiano(painter: Painter): void {
  const color = '#0a0c24';
  painter.fillPath(
    'M-120-176H176Q204-176 204-158V-124H-172V-146H-138Q-124-150-120-176',
    color,
  );
  painter.fillPath(
    'M-96-178L96-338C150-380 190-330 168-296C150-266 110-262 84-236C60-212 50-190 20-178Z',
    color,
  );
  painter.strokePath('M150-176L128-270M-104-176L-88-216', color, 5);
  for (const x of [-132, 20, 170]) {
    painter.fillPath(
      `M${x - 15}-126h30l-5 22l-5 94l3 10h-16l3-10l-5-94Z`,
      color,
    );
  }
  painter.strokePath('M-84-124V-18h-22', color, 7);
  painter.fillRect([-171, -151, 38, 5], '#dcdcf6');
  painter.fillRect([-290, -84, 88, 18], color, 6);
  painter.strokePath('M-280-70V-3M-212-70V-3', color, 8);
  painter.strokePath('M-118-176H176', '#8f94d8', 1.5);
}

export function drawNightPiano(painter: Painter): void {
  drawSky(painter, 800, ['#0b0e28', '#20245a', '#4e509a']);
  drawStars(painter, 460, 700);
  drawMoon(painter, [470, 510, 225], '#b4b6e4');
  drawMist(painter, {
    top: 560,
    bottom: 800,
    color: '#4a4c94e0',
    aspectRatio: 9,
  });
  drawRidge(painter, {y: 785, amplitude: 26, colors: ['#2e3070', '#3c3f80']});
  painter.drawGroup({origin: [470, 812], scale: 1.05}, () =>
    drawGrandPiano(painter),
  );
  drawWater(painter, {
    horizon: 810,
    roughness: 0.45,
    colors: ['#2a2c6a', '#14173e', '#0a0c22'],
  });
}
