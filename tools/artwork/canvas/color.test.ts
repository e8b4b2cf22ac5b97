import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyAlpha, mixColors, parseColor} from './color';

test('parseColor rejects a color that is not hexadecimal', () => {
  assert.throws(() => parseColor('teal'), /received "teal"/);
});

test('applyAlpha replaces the existing alpha', () => {
  assert.equal(applyAlpha('#10203040', 1), '#102030ff');
});

test('mixColors interpolates between neighboring stops', () => {
  assert.equal(mixColors(['#000000', '#200000', '#204000'], 0.75), '#202000ff');
});

test('mixColors clamps the ratio to the last stop', () => {
  assert.equal(mixColors(['#000000', '#204060'], 1.5), '#204060ff');
});
