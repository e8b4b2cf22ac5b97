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
export function exceedsCharacterCount(text: string, maxCount: number): boolean {
  return (
    text.length > maxCount * MAX_CODE_UNITS_PER_CHARACTER ||
    countGraphemes(text) > maxCount
  );
}
