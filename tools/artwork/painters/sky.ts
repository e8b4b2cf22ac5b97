import {applyAlpha, createColorRamp, mixColors} from '../canvas/color';
import {clamp, createRange, smoothstep} from '../canvas/math';
import type {Circle, Point} from '../canvas/math';
import {FRAME, WIDTH} from '../canvas/Painter';
import type {Painter} from '../canvas/Painter';
import {drawGlow} from './light';

/** Spreads `colors` from the top to `bottom`; the last continues below it. */
export function drawSky(
  painter: Painter,
  bottom: number,
  colors: string[],
): void {
  // Averaging neighboring samples removes the Mach band at each color stop.
  const ramp = createColorRamp(colors);
  const offsets = createRange(8, -0.3, 0.3).map(value => value / colors.length);
  painter.shadePixels(
    FRAME,
    (_x, y) => {
      const samples = offsets.map(offset => ramp(y / bottom + offset));
      const averageChannel = (channel: number) =>
        samples.reduce((sum, color) => sum + color[channel], 0) / 8;
      return [averageChannel(0), averageChannel(1), averageChannel(2), 1];
    },
    6,
  );
}

export function drawStars(painter: Painter, count: number, bottom: number) {
  const {random} = painter;
  for (let index = 0; index < count; index++) {
    const [x, y] = [random(0, WIDTH), random(0, bottom)];
    const radius = 0.7 + random() ** 9 * 1.7;
    const alpha = smoothstep(bottom, bottom * 0.3, y) * random(0.2, 0.9);
    const color = mixColors(['#c4d6ff', '#ffffff', '#ffe6c8'], random(), alpha);
    painter.fillCircle([x, y, radius], color);
    if (radius > 1.9) {
      drawGlow(painter, [x, y, 16], applyAlpha(color, alpha * 0.5));
    }
  }
}

export function drawSun(painter: Painter, disc: Circle, glowColor: string) {
  const [x, y, radius] = disc;
  drawGlow(painter, [x, y, 760, 480], applyAlpha(glowColor, 0.5));
  drawGlow(painter, [x, y, radius * 3], applyAlpha(glowColor, 0.6));
  const colors = ['#fff4dc', mixColors(['#fff4dc', glowColor], 0.35)];
  painter.fillCircle(
    disc,
    painter.createGradientY(y - radius, y + radius, colors),
  );
}

export function drawMoon(painter: Painter, disc: Circle, color: string) {
  const [centerX, centerY, radius] = disc;
  const ramp = createColorRamp([color, '#56608f']);
  drawGlow(painter, [centerX, centerY, radius + 520], applyAlpha(color, 0.3));
  drawGlow(painter, [centerX, centerY, radius * 2.1], applyAlpha(color, 0.6));
  painter.shadePixels(
    [centerX - radius, centerY - radius, radius * 2, radius * 2],
    (x, y) => {
      const [u, v] = [(x - centerX) / radius, (y - centerY) / radius];
      const maria = smoothstep(-0.1, 0.6, painter.noise(u * 1.4, v * 1.4, 5));
      const texture = painter.noise(u * 7, v * 7, 3) * 0.03;
      return ramp(
        0.04 + maria * 0.17 + texture + clamp(v - u) * 0.1,
        radius * (1 - Math.hypot(u, v)),
      );
    },
  );
}

export function drawCrescent(painter: Painter, [x, y, radius]: Circle): void {
  drawGlow(painter, [x, y, radius * 7], '#dfe4ff48');
  painter.drawGroup({origin: [x, y], scale: radius, rotation: 0.5}, () =>
    painter.fillPath('M0-1A1 1 0 0 1 0 1A.55 1 0 0 0 0-1', '#f6efdc'),
  );
}

interface MistOptions {
  top: number;
  bottom: number;
  color: string;
  /** Width of a wisp divided by its height. */
  aspectRatio?: number;
}

/** Wisps of cloud or fog that fade out toward `top` and `bottom`. */
export function drawMist(painter: Painter, options: MistOptions): void {
  const {top, bottom, color, aspectRatio = 5} = options;
  const ramp = createColorRamp([color]);
  const offset = painter.random(0, 100);
  painter.shadePixels(
    [0, top, WIDTH, bottom - top],
    (x, y) => {
      const envelope = Math.sin((Math.PI * (y - top)) / (bottom - top)) ** 2;
      const warp = painter.noise(x / 300 + offset, y / 200) * 0.25;
      const v = (y * aspectRatio) / 560 + warp;
      const density = painter.noise(x / 560 + offset, v, 5);
      return ramp(0, smoothstep(-0.35, 0.8, density) * envelope);
    },
    2,
  );
}

interface CloudBankOptions {
  /** The billowing edge. */
  y: number;
  /** From lit to shadowed. */
  colors: string[];
  billowSize: number;
  /** The cloud hangs from the top of the frame down to `y`. */
  isOverhead?: boolean;
}

export function drawCloudBank(painter: Painter, options: CloudBankOptions) {
  const {y: edgeY, colors, billowSize, isOverhead} = options;
  const ramp = createColorRamp(colors);
  const offset = painter.random(0, 100);
  const direction = isOverhead ? -1 : 1;
  const edgeWidth = isOverhead ? 0.42 : 0.08;
  const getDensity = (u: number, v: number) => {
    let density = v * 0.9 + painter.noise(u * 0.3 + offset, v * 0.3) * 0.7;
    for (const scale of [0.5, 1.1, 2.4, 5.3, 11]) {
      const billow = painter.noise(u * scale + offset, v * scale * 1.4);
      density += (Math.hypot(billow, 0.07) * 0.5) / scale;
    }
    return density - 0.5;
  };
  const top = isOverhead ? 0 : edgeY - billowSize * 2;
  const height = isOverhead ? edgeY + billowSize * 2 : billowSize * 9;
  painter.shadePixels(
    [0, top, WIDTH, height],
    (x, y) => {
      const [u, v] = [x / billowSize, (direction * (y - edgeY)) / billowSize];
      const density = getDensity(u, v);
      const occlusion = getDensity(u + 0.08, v - 0.14) - density + 0.15;
      const depth = 1 - Math.exp(-Math.max(0, density) * 0.9);
      return ramp(
        depth + occlusion * 1.3 * (1 - depth),
        smoothstep(-edgeWidth / 2, edgeWidth, density) * smoothstep(7, 4, v),
      );
    },
    1.5,
  );
}

export function drawBirds(painter: Painter, [x, y]: Point, color: string) {
  for (const ratio of createRange(6)) {
    const origin: Point = [
      painter.randomNear(x + ratio * 190, 30),
      painter.randomNear(y - ratio * 60, 55),
    ];
    const tipY = painter.random(-9, 1);
    const wings = `M-14 ${tipY}Q-5-8 0 0Q5-8 14 ${tipY}Q5-4 0 4Q-5-4-14 ${tipY}`;
    const rotation = painter.random(-0.35, 0.2);
    painter.drawGroup({origin, rotation, scale: 1.2 - ratio * 0.6}, () =>
      painter.fillPath(wings, color),
    );
  }
}
