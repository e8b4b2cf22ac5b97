import type {Rect} from '../../canvas/math';
import {FRAME} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {createRoundRect} from '../../canvas/paths';
import {drawSkyline} from '../../painters/city';
import {drawBooks, drawStringLights} from '../../painters/interior';
import {drawGlow} from '../../painters/light';
import {drawPottedPlant} from '../../painters/plants';
import {drawMist, drawSky, drawStars, drawSun} from '../../painters/sky';

const CAT =
  'M-62 0C-88-40-70-98-38-128C-32-136-34-142-38-150C-48-164-46-182-40-192L-42-228L-14-206Q2-210 16-206L44-226L41-190C48-178 48-162 38-148C34-140 36-132 42-122C68-90 82-36 60 0Z';

function drawCityAtSunset(painter: Painter): void {
  drawSky(painter, 760, ['#1c1a45', '#4c3478', '#c8688c', '#ffb888']);
  drawStars(painter, 120, 420);
  drawSun(painter, [470, 590, 92], '#ff9878');
  drawMist(painter, {
    top: 320,
    bottom: 580,
    color: '#ffb3a080',
    aspectRatio: 10,
  });
  drawSkyline(painter, {
    baseY: 760,
    maxHeight: 220,
    buildingWidth: 44,
    windowAlpha: 0.3,
    colors: ['#a05888', '#d8808c'],
  });
  drawSkyline(painter, {
    baseY: 830,
    maxHeight: 210,
    buildingWidth: 62,
    windowAlpha: 0.9,
    colors: ['#583470', '#7c4478'],
  });
}

export function drawLoFiEvening(painter: Painter): void {
  const opening: Rect = [110, 230, 680, 580];
  const frameColor = '#171028';
  painter.fillRect(
    FRAME,
    painter.createGradientY(0, 1300, ['#17122e', '#281a3e', '#0f0c20']),
  );
  drawGlow(painter, [450, 640, 760], '#c8588c60');
  painter.drawGroup({clip: createRoundRect(opening, 8)}, () =>
    drawCityAtSunset(painter),
  );
  painter.strokePath(createRoundRect(opening, 8), frameColor, 22);
  painter.strokePath('M280 230V810M620 230V810M110 400H790', frameColor, 10);
  painter.fillRect(
    [70, 806, 760, 32],
    painter.createGradientY(806, 830, ['#a85c7c', frameColor]),
    6,
  );
  painter.drawGroup({origin: [430, 812]}, () => {
    painter.strokePath(CAT, '#ffb8a0', 4);
    painter.fillPath(CAT, frameColor);
    painter.strokePath(
      'M40-10C110-6 110 50 84 80S80 130 106 126',
      frameColor,
      19,
    );
  });
  drawPottedPlant(painter, [700, 810], [frameColor, '#3a2850']);
  drawBooks(painter, [215, 810], ['#3c2c58', '#6a3858']);
  drawStringLights(painter, [60, 220, 450, 380, 840, 220], 9);
}
