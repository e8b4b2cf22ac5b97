import {applyAlpha, mixColors} from '../../canvas/color';
import {createRange, getFalloff} from '../../canvas/math';
import {WIDTH} from '../../canvas/Painter';
import type {Painter} from '../../canvas/Painter';
import {drawGlow, drawWithBloom} from '../../painters/light';
import {drawSky} from '../../painters/sky';

/** A low waveform of vertical lines, reflected like a range of hills. */
export function drawDeepBrown(painter: Painter): void {
  const axisY = 650;
  drawSky(painter, 1300, [
    '#120b0c',
    '#24120f',
    '#3a1a11',
    '#1e100d',
    '#100a0a',
  ]);
  drawGlow(painter, [450, axisY, 700, 480], '#d0582080');
  const envelopes = [
    {peakX: 330, height: 380, width: 190, color: '#b8502a'},
    {peakX: 640, height: 260, width: 170, color: '#dc7436'},
    {peakX: 200, height: 130, width: 210, color: '#f09c54'},
  ];
  drawWithBloom(painter, 20, () => {
    envelopes.forEach(({peakX, height, width, color}, index) => {
      for (const x of createRange(51, 0, WIDTH).map(left => left + index * 6)) {
        const amplitude = 14 + height * getFalloff(x - peakX, width);
        const [top, bottom] = [axisY - amplitude, axisY + amplitude];
        const colors = [1, 0.75, 0.5, 0.16, 0].map(alpha =>
          applyAlpha(color, alpha),
        );
        painter.strokePath(
          `M${x} ${top}V${bottom}`,
          painter.createGradientY(top, bottom, colors),
          3.4,
        );
        painter.fillCircle([x, top, 3], mixColors([color, '#ffe0b0'], 0.5));
      }
    });
  });
  drawGlow(painter, [450, axisY, 620, 26], '#ffb070a0');
}
