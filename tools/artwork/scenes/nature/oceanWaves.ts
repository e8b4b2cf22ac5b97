import {
  createColorRamp,
  mixColors,
  mixRgba,
  parseColor,
} from '../../canvas/color';
import {clamp, getFalloff, smoothstep} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {
  drawBirds,
  drawMist,
  drawSky,
  drawStars,
  drawSun,
} from '../../painters/sky';
import {drawWater} from '../../painters/water';

/** A breaking wave: a dark face under a foaming crest at `baseY`. */
function drawBreaker(painter: Painter, baseY: number, height: number): void {
  const {noise} = painter;
  const face = createColorRamp([
    '#4fa0ac',
    '#1b5478',
    '#10305af0',
    '#10284c00',
  ]);
  const foam = parseColor(
    mixColors(['#f6dcd4', '#7f92c0'], (baseY - 700) / 420),
  );
  painter.shadePixels([0, baseY - height * 2, WIDTH, height * 5], (x, y) => {
    const swell = noise(x / (height * 6), baseY, 2);
    const crestY = baseY + swell * height * 0.8 + (x - 450) * 0.045;
    const depth = (y - crestY) / height;
    const churn = noise((x / height) * 3.5, (y / height) * 5, 4);
    const breaking = smoothstep(0.45, -0.45, swell);
    const lip = smoothstep(
      0.16,
      -0.12,
      depth + churn * 0.34 * breaking - breaking * 0.42,
    );
    const veins = noise((x / height + depth * 1.4) * 1.2, depth * 3 + baseY, 3);
    const lace = getFalloff(veins, 0.1) * smoothstep(1.9, 0.2, depth) * 0.3;
    const color = mixRgba(
      face(depth / 2),
      foam,
      clamp(lip * (0.85 + churn * 0.25) + lace),
    );
    color[3] *= smoothstep(-0.05, 0.03, depth + churn * 0.16 * breaking);
    return color;
  });
}

export function drawOceanWaves(painter: Painter): void {
  drawSky(painter, 640, ['#131c42', '#2c3f7c', '#7a6aa0', '#eba088']);
  drawStars(painter, 170, 400);
  drawSun(painter, [560, 575, 58], '#ffb88a');
  drawMist(painter, {
    top: 300,
    bottom: 570,
    color: '#453c78e0',
    aspectRatio: 11,
  });
  drawMist(painter, {
    top: 380,
    bottom: 600,
    color: '#ffbfa070',
    aspectRatio: 14,
  });
  drawWater(painter, {
    horizon: 630,
    roughness: 2,
    colors: ['#24487a', '#0f2a4e', '#081528'],
  });
  drawGlow(painter, [560, 670, 150, 170], '#ffb98a70');
  drawBreaker(painter, 712, 24);
  drawBreaker(painter, 795, 56);
  drawBreaker(painter, 960, 90);
  drawBirds(painter, [170, 470], '#262650');
}
