import {normalizeUserText, parseWholeNumber} from './userText';

test.each([
  ['  Study  ', 'Study'],
  ['Two\r\nlines', 'Two lines'],
  ['\u200b \u00a0', ''],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('normalizeUserText(%j) is %j', (text, expectedText) => {
  expect(normalizeUserText(text)).toBe(expectedText);
});

test.each(['45', ' 045 ', '٤٥', '۴۵', '४५', '４５'])(
  'parseWholeNumber(%j) is 45',
  text => {
    expect(parseWholeNumber(text)).toBe(45);
  },
);

test.each(['', '-5', '1e2', '4,5', '0x10', '9'.repeat(100)])(
  'parseWholeNumber(%j) is NaN',
  text => {
    expect(parseWholeNumber(text)).toBeNaN();
  },
);
