import {createColorRamp} from '../../canvas/color';
import {clamp, getFalloff, smoothstep} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGlow} from '../../painters/light';
import {drawSky, drawStars} from '../../painters/sky';

const PLANET_RADIUS = 170;

function drawPlanetRings(painter: Painter): void {
  const ramp = createColorRamp(['#8c6c98', '#f0d0b0']);
  painter.shadePixels([-390, -100, 780, 200], (x, y) => {
    const radius = Math.hypot(x, y / 0.24);
    const band = painter.noise(radius / 22, 3, 3);
    const coverage =
      smoothstep(222, 232, radius) *
      smoothstep(376, 368, radius) *
      (1 - getFalloff(radius - 318, 7));
    // The far half passes behind the planet and through its shadow.
    const visibility = y < 0 ? clamp(Math.hypot(x, y) - PLANET_RADIUS) : 1;
    const shadow = getFalloff(x - 170, 80) * smoothstep(0, -40, y) * 0.85;
    return ramp(
      0.55 + band * 0.5 - x / 900,
      coverage * visibility * (1 - shadow) * (0.7 + band * 0.3),
    );
  });
}

function drawPlanet(painter: Painter): void {
  const ramp = createColorRamp([
    '#0c0c28',
    '#3c2c60',
    '#a8647c',
    '#e8a888',
    '#fae0bc',
  ]);
  const size = PLANET_RADIUS * 2;
  painter.shadePixels([-PLANET_RADIUS, -PLANET_RADIUS, size, size], (x, y) => {
    const [u, v] = [x / PLANET_RADIUS, y / PLANET_RADIUS];
    const w = Math.sqrt(Math.max(0, 1 - u * u - v * v));
    const bands = painter.noise(u * 0.5, (v - w * 0.22) * 6, 4);
    const light = clamp(-u * 0.66 - v * 0.42 + w * 0.55);
    return ramp(
      light * (0.9 + bands * 0.22),
      PLANET_RADIUS * (1 - Math.hypot(u, v)),
    );
  });
}

export function drawDeepSpace(painter: Painter): void {
  const {noise} = painter;
  drawSky(painter, 1400, ['#06081c', '#100f32', '#060818']);
  const nebulae = [
    {colors: ['#30208000', '#5c34a080', '#d868a8c0'], offset: 0},
    {colors: ['#10407000', '#1c64a060', '#58c8d0a0'], offset: 170},
  ];
  for (const {colors, offset} of nebulae) {
    const ramp = createColorRamp(colors);
    painter.drawGroup({blend: 'screen'}, () =>
      painter.shadePixels(
        [0, 0, WIDTH, 1600],
        (x, y) => {
          const warp = noise(x / 330 + offset, y / 330, 3);
          const density =
            0.55 + noise(x / 260 + warp + offset, y / 260 - warp, 6) * 0.5;
          return ramp(
            density * getFalloff(y - 100 - offset - x * 0.75 + warp * 110, 250),
          );
        },
        2,
      ),
    );
  }
  drawStars(painter, 1300, 1700);
  painter.drawGroup({origin: [450, 560], rotation: -0.36}, () => {
    drawGlow(painter, [-40, -30, 330], '#e8a0a050');
    drawPlanet(painter);
    drawPlanetRings(painter);
  });
  painter.fillCircle(
    [190, 350, 24],
    painter.createRadialGradient(
      [178, 338, 42],
      ['#d8e4f8', '#5c68a0', '#141638'],
    ),
  );
}
