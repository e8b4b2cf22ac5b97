import {formatDraftTitle, getArtworkSoundId, getMixNameError} from './mix';

const BROWN_NOISE = {soundId: 'brown-noise', volume: 90};
const CAFE = {soundId: 'cafe', volume: 40};
const RAIN = {soundId: 'rain', volume: 60};

test('a name of 40 family emoji has 40 characters', () => {
  expect(getMixNameError('👨‍👩‍👧‍👦'.repeat(40))).toBeNull();
});

test('one character with a million combining marks is too long', () => {
  expect(getMixNameError(`e${'\u0301'.repeat(1_000_000)}`)).toMatch(
    /40 characters/,
  );
});

test('a mix has the scene of its loudest layer that is not a noise', () => {
  expect(getArtworkSoundId([BROWN_NOISE, CAFE, RAIN])).toBe('rain');
});

test('a mix of noises has the scene of its loudest noise', () => {
  expect(
    getArtworkSoundId([{soundId: 'pink-noise', volume: 10}, BROWN_NOISE]),
  ).toBe('brown-noise');
});

test.each([
  [[RAIN], 'Rain'],
  [[RAIN, CAFE], 'Rain + Café'],
  [[RAIN, CAFE, BROWN_NOISE], 'Rain + 2 more'],
])('a draft is titled after its layers', (layers, expectedTitle) => {
  expect(formatDraftTitle(layers)).toBe(expectedTitle);
});
