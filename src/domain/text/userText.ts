import {countGraphemes} from 'unicode-segmenter/grapheme';

// Above the longest emoji sequence. Bounds the cost of checking pasted text.
const MAX_CODE_UNITS_PER_CHARACTER = 32;
const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

/** Trims `text` and replaces each line break with a space. */
export function normalizeUserText(text: string): string {
  return INVISIBLE_TEXT.test(text)
    ? ''
    : text.replace(/[\r\n\t]+/g, ' ').trim();
}

/** Counts user-visible characters, so an emoji sequence is one. */
export function getLengthError(text: string, maxCount: number): string | null {
  const isTooLong =
    text.length > maxCount * MAX_CODE_UNITS_PER_CHARACTER ||
    countGraphemes(text) > maxCount;
  return isTooLong ? `Use ${maxCount} characters or fewer.` : null;
}

// The digit zero on keypads for Latin, Arabic, Persian, Devanagari, Bengali, Thai, Burmese and CJK text.
const ZERO_CODE_POINTS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10,
];
const MAX_DIGIT_COUNT = 9;

/** NaN unless `text` consists of digits. */
export function parseWholeNumber(text: string): number {
  const digits = text.trim();
  if (digits === '' || digits.length > MAX_DIGIT_COUNT) {
    return NaN;
  }
  return [...digits].reduce((value, digit) => {
    const offsets = ZERO_CODE_POINTS.map(zero => digit.charCodeAt(0) - zero);
    return (
      value * 10 + (offsets.find(offset => offset >= 0 && offset <= 9) ?? NaN)
    );
  }, 0);
}
