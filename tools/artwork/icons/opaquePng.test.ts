import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import {renderIcon} from './mark';
import {encodeOpaquePng} from './opaquePng';

const COLOR_TYPE_OFFSET = 25;
const icon = renderIcon(16, {hasBackground: true});

test('encodeOpaquePng declares the RGB color type', () => {
  assert.equal(encodeOpaquePng(icon)[COLOR_TYPE_OFFSET], 2);
});

test('encodeOpaquePng preserves every pixel', async () => {
  const decoded = createCanvas(16, 16);
  const image = await loadImage(encodeOpaquePng(icon));
  decoded.getContext('2d').drawImage(image, 0, 0);
  assert.deepEqual(decoded.data(), icon.data());
});
