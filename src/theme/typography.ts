import type {TextStyle} from 'react-native';

// The file name on Android and the PostScript name on iOS.
const fonts = {
  light: 'Figtree-Light',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {fontFamily, fontSize, lineHeight};
}

function createTimeStyle(fontSize: number): TextStyle {
  return {
    ...createTextStyle(fonts.light, fontSize, Math.round(fontSize * 1.2)),
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  display: createTextStyle(fonts.semiBold, 36, 44),
  title: createTextStyle(fonts.semiBold, 30, 38),
  heading: createTextStyle(fonts.semiBold, 22, 28),
  section: createTextStyle(fonts.semiBold, 19, 25),
  button: createTextStyle(fonts.semiBold, 17, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 16, 21),
  body: createTextStyle(fonts.medium, 16, 21),
  paragraph: createTextStyle(fonts.regular, 16, 22),
  label: createTextStyle(fonts.medium, 15, 20),
  caption: createTextStyle(fonts.regular, 14, 19),
  tab: createTextStyle(fonts.medium, 12, 16),
  timeSmall: createTimeStyle(48),
  timeMedium: createTimeStyle(72),
  timeLarge: createTimeStyle(104),
};

export type TextVariant = keyof typeof typography;

/** Text that is already large, or shares a fixed row, grows less with the system font size. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.6,
  tab: 1.4,
  timeSmall: 1.2,
  timeMedium: 1,
  timeLarge: 1,
};

export const DEFAULT_MAX_FONT_SCALE = 2;

const LONG_TITLE_LENGTH = 22;

/** Sets a long title smaller, so that it wraps instead of being cut. */
export function fitTitleVariant(
  title: string,
  variant: TextVariant,
): TextVariant {
  return title.length > LONG_TITLE_LENGTH ? 'heading' : variant;
}
