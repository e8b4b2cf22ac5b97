import {mixColors} from '../../canvas/color';
import {createRange, lerp} from '../../canvas/math';
import type {Point} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createPolyline} from '../../canvas/paths';
import {drawBokeh, drawGlow} from '../../painters/light';
import {drawLeaf, drawSprig} from '../../painters/plants';
import {drawSky} from '../../painters/sky';

type KeyboardPoint = [keyIndex: number, depth: number, height: number];

/** `depth` runs from 0 at the fallboard to 1 at the front of a white key. */
function projectKeyboard([keyIndex, depth, height]: KeyboardPoint): Point {
  const scale = 1 / (1 + keyIndex * 0.062 - depth * 0.2);
  return [
    1180 + (-1330 + depth * 560 + keyIndex * 6) * scale,
    300 + (470 + depth * 140 - height * 40) * scale,
  ];
}

function drawKeyboard(painter: Painter): void {
  const fillFace = (corners: KeyboardPoint[], color: string) =>
    painter.fillPath(createPolyline(corners.map(projectKeyboard)), color);
  const fillTop = (
    near: number,
    far: number,
    depth: number,
    height: number,
    color: string,
  ) =>
    fillFace(
      [
        [near, 0, height],
        [far, 0, height],
        [far, depth, height],
        [near, depth, height],
      ],
      color,
    );
  const fillFront = (
    near: number,
    far: number,
    depth: number,
    heights: Point,
    color: string,
  ) =>
    fillFace(
      [
        [near, depth, heights[0]],
        [far, depth, heights[0]],
        [far, depth, heights[1]],
        [near, depth, heights[1]],
      ],
      color,
    );

  fillTop(-6, 60, 1.1, -1.2, '#1a1224');
  fillFront(-6, 60, 1.1, [-1.2, -30], '#100c1c');
  fillFront(-6, 60, 0, [0, 5], '#1c1428');
  fillFront(-6, 60, 0, [4.9, 5], '#c898a0');
  fillFront(-6, 60, 0, [0, 0.3], '#8a2c40');
  for (let key = 59; key >= -6; key--) {
    const ivory = mixColors(
      ['#5c5078', '#c8b0bc', '#f6dcc8', '#e8b8a4', '#a87888'],
      (key + 6) / 30,
    );
    fillFront(
      key,
      key + 0.93,
      1,
      [0, -0.8],
      mixColors([ivory, '#2a1c38'], 0.55),
    );
    fillTop(key, key + 0.93, 1, 0, ivory);
  }
  for (let key = 59; key >= -6; key--) {
    if ([0, 3].includes((key + 7) % 7)) {
      continue;
    }
    const [near, far] = [key - 0.3, key + 0.24];
    fillTop(near - 0.22, far, 0.64, 0, '#2a1c3850');
    fillFace(
      [
        [near, 0, 0],
        [near, 0.62, 0],
        [near, 0.6, 0.55],
        [near, 0, 0.55],
      ],
      '#0e0a18',
    );
    fillFace(
      [
        [near, 0.62, 0],
        [far, 0.62, 0],
        [far, 0.6, 0.55],
        [near, 0.6, 0.55],
      ],
      '#241a30',
    );
    fillTop(near, far, 0.6, 0.55, mixColors(['#241c38', '#5a4058'], key / 24));
  }
}

export function drawSoftPiano(painter: Painter): void {
  const {random} = painter;
  drawSky(painter, 900, ['#1c1636', '#4e3660', '#2a1e3c', '#100c1c']);
  drawGlow(painter, [700, 380, 620], '#ffb49890');
  drawBokeh(painter, {
    area: [0, 180, WIDTH, 330],
    count: 30,
    radius: 46,
    colors: ['#ffc0a0', '#f0a0c0'],
  });
  drawKeyboard(painter);
  drawGlow(painter, [640, 500, 420, 260], '#ffb49858');
  const colors = ['#b8587c', '#f0a0b4', '#ffe0dc'];
  drawSprig(painter, {
    stem: [-30, 250, 200, 190, 380, 300],
    leafLength: 62,
    leafCount: 13,
    colors: ['#2a1830', ...colors],
  });
  for (const ratio of createRange(9)) {
    const origin: Point = [
      lerp(330, 620, ratio) + random(-110, 110),
      lerp(350, 760, ratio),
    ];
    drawLeaf(painter, {
      origin,
      angle: random(-1, 2),
      length: 24 + ratio * 20,
      colors,
    });
  }
}
