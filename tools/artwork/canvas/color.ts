import {clamp, lerp} from './math';

/** Red, green and blue in [0, 255]; alpha in [0, 1]. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** Maps a ratio in [0, 1] to a color. `alpha` scales the color's own alpha. */
export type ColorRamp = (ratio: number, alpha?: number) => Rgba;

export const TRANSPARENT: Rgba = [0, 0, 0, 0];

export function parseColor(color: string): Rgba {
  if (!/^#([0-9a-f]{2}){3,4}$/i.test(color)) {
    throw new Error(`color must be #rrggbb or #rrggbbaa, received "${color}"`);
  }
  const [red, green, blue, alpha = 255] = Buffer.from(color.slice(1), 'hex');
  return [red, green, blue, alpha / 255];
}

function formatColor([red, green, blue, alpha]: Rgba): string {
  const bytes = [red, green, blue, clamp(alpha) * 255].map(Math.round);
  return `#${Buffer.from(bytes).toString('hex')}`;
}

export function applyAlpha(color: string, alpha: number): string {
  const [red, green, blue] = parseColor(color);
  return formatColor([red, green, blue, alpha]);
}

export function mixRgba(start: Rgba, end: Rgba, ratio: number): Rgba {
  return [
    lerp(start[0], end[0], ratio),
    lerp(start[1], end[1], ratio),
    lerp(start[2], end[2], ratio),
    lerp(start[3], end[3], ratio),
  ];
}

export function createColorRamp(colors: string[]): ColorRamp {
  const stops = colors.map(parseColor);
  const lastIndex = stops.length - 1;
  return (ratio, alpha = 1) => {
    const position = clamp(ratio) * lastIndex;
    const index = Math.floor(position);
    const nextStop = stops[Math.min(index + 1, lastIndex)];
    const color = mixRgba(stops[index], nextStop, position - index);
    color[3] *= clamp(alpha);
    return color;
  };
}

/** Returns the color at `ratio` along evenly spaced `colors`. */
export function mixColors(colors: string[], ratio: number, alpha = 1): string {
  return formatColor(createColorRamp(colors)(ratio, alpha));
}
