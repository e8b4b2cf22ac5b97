import {createColorRamp} from '../canvas/color';
import {createRange, getFalloff, smoothstep} from '../canvas/math';
import type {Point} from '../canvas/math';
import type {Painter} from '../canvas/Painter';
import {drawGlow, drawParticles} from './light';

const FLAME_RAMP = createColorRamp([
  '#c2300f00',
  '#e04a14d0',
  '#f9822a',
  '#ffae45',
  '#ffd27a',
  '#ffecb8',
]);

const LOGS: [x: number, y: number, rotation: number][] = [
  [-52, 8, -0.42],
  [56, 8, 0.4],
  [0, 36, 0.05],
];

function drawFlames(painter: Painter): void {
  const {noise} = painter;
  painter.shadePixels([-200, -380, 400, 410], (x, y) => {
    const rise = Math.max(0, -y / 300);
    const swayedX = x + noise(x / 90, y / 85, 2) * 46 * rise ** 0.7;
    const tongues = noise(swayedX / 27, y / 170, 2) * (0.14 + rise * 0.5);
    const heat = 1.08 - (swayedX / 108) ** 2 - rise * 1.08 + tongues;
    return FLAME_RAMP(heat, smoothstep(30, 5, y));
  });
}

function drawLog(painter: Painter): void {
  const bark = ['#b0501e', '#38170e', '#150a09', '#0e0708'];
  painter.fillRect(
    [-85, -17, 170, 34],
    painter.createGradientY(-19, 17, bark),
    12,
  );
  for (const y of createRange(7, -11, 9)) {
    const crack = `M${painter.random(-70, 35)} ${y}h${painter.random(10, 36)}`;
    painter.strokePath(crack, '#ff7a2b66', 1.4);
  }
}

/** A log fire about 300 × `scale` pixels tall, with its base at `origin`. */
export function drawFire(painter: Painter, origin: Point, scale: number): void {
  painter.drawGroup({origin, scale}, () => {
    drawGlow(painter, [0, -70, 340], '#ff6a20a0');
    drawFlames(painter);
    for (const [x, y, rotation] of LOGS) {
      painter.drawGroup({origin: [x, y], rotation}, () => drawLog(painter));
    }
    drawGlow(painter, [0, 10, 130, 50], '#ff7a2b90');
    const colors = ['#ff8a3c', '#ffd27a'];
    for (const width of [120, 240]) {
      drawParticles(painter, {
        area: [-width / 2, -180 - width * 1.2, width, 280],
        count: 18,
        radius: 2.6,
        colors,
      });
    }
  });
}

/** `origin` is the center of the candle's base. */
export function drawCandle(painter: Painter, origin: Point, height: number) {
  const [x, baseY] = origin;
  painter.drawGroup({origin: [x, baseY - height]}, () => {
    const wax = ['#f7cf94', '#b97c4e', '#6b4230'];
    painter.fillRect(
      [-17, 0, 34, height],
      painter.createGradientY(0, height, wax),
      4,
    );
    drawGlow(painter, [0, -18, 170], '#ffa04c88');
    painter.fillPath(
      'M0-3C-13-7-7-24 1-40C6-24 13-7 0-3',
      painter.createGradientY(-40, 0, ['#ffb24d', '#fff3d0']),
    );
  });
}

/** Steam or smoke that rises `height` pixels from `origin`. */
export function drawSteam(painter: Painter, origin: Point, height: number) {
  const ramp = createColorRamp(['#fff1e0']);
  painter.drawGroup({origin}, () => {
    for (const phase of [0, 2.2, 4]) {
      painter.shadePixels([-140, -height, 280, height], (x, y) => {
        const rise = -y / height;
        const swirl = painter.noise(x / 70 + phase, y / 70, 2) * 28 * rise;
        const centerX = Math.sin(rise * 7 + phase) * (10 + rise * 34) + swirl;
        const envelope = smoothstep(0, 0.15, rise) * smoothstep(1, 0.2, rise);
        return ramp(0, getFalloff(x - centerX, 4 + rise * 15) * envelope * 0.3);
      });
    }
  });
}
