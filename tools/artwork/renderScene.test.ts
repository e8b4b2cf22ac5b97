import assert from 'node:assert/strict';
import {test} from 'node:test';
import {renderScene} from './renderScene';
import {SCENES} from './sceneCatalog';

function renderTilePixels(seed: string): Buffer {
  return renderScene(seed, SCENES['white-noise']).tile.encodeSync('png');
}

test('the same seed renders the same pixels', () => {
  assert.ok(renderTilePixels('first').equals(renderTilePixels('first')));
});

test('a different seed renders different pixels', () => {
  assert.ok(!renderTilePixels('first').equals(renderTilePixels('second')));
});
