export const colors = {
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.72)',
  textOnPrimary: '#10283A',
  accent: '#8FE3DC',
  destructive: '#FFB0A6',

  background: '#151D38',
  scrim: '#0A1424',
  sheetMask: 'rgba(4, 9, 18, 0.64)',
  primary: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.08)',
  control: 'rgba(255, 255, 255, 0.1)',
  controlOnArtwork: 'rgba(10, 20, 36, 0.62)',
  badge: 'rgba(10, 20, 36, 0.78)',
  accentSurface: 'rgba(143, 227, 220, 0.16)',
  destructiveSurface: 'rgba(110, 36, 46, 0.5)',
  raisedSurface: '#1C3550',
  switchOn: '#3FBDB4',
  track: 'rgba(255, 255, 255, 0.24)',
  divider: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.45)',
};

export type ColorRole = keyof typeof colors;

/** Runs from top to bottom. */
export interface GradientStops {
  colors: string[];
  locations: number[];
}

/** Each stop is a location and the scrim's opacity there. */
export function createScrim(
  stops: [location: number, opacity: number][],
): GradientStops {
  return {
    colors: stops.map(([, opacity]) => `rgba(10, 20, 36, ${opacity})`),
    locations: stops.map(([location]) => location),
  };
}

export const gradients = {
  screen: {colors: ['#151D38', '#0F2A42', '#08394A'], locations: [0, 0.55, 1]},
  sheet: {colors: ['#1D2848', '#113D56', '#0A4D5E'], locations: [0, 0.6, 1]},
  mixerScrim: {
    colors: [
      'rgba(10, 20, 36, 0.6)',
      'rgba(10, 20, 36, 0.4)',
      'rgba(19, 33, 59, 0.82)',
      '#13213B',
    ],
    locations: [0.15, 0.45, 0.78, 1],
  },
  mixerBackground: {
    colors: ['#13213B', '#13213B', '#0F2A42', '#08394A'],
    locations: [0, 0.45, 0.7, 1],
  },
  statusBarScrim: createScrim([
    [0, 0.45],
    [1, 0],
  ]),
  playerScrim: createScrim([
    [0, 0],
    [0.1, 0.22],
    [0.26, 0.74],
    [0.55, 0.9],
    [1, 1],
  ]),
  tileScrim: createScrim([
    [0, 0],
    [0.45, 0.66],
    [1, 0.9],
  ]),
} satisfies Record<string, GradientStops>;
