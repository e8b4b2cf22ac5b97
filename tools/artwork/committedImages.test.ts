import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import {HEIGHT, WIDTH} from './canvas/Painter';
import {formatImageIndex} from './imageIndex';
import {IMAGE_DIRECTORY, PROJECT_ROOT} from './outputFiles';
import {SCENES} from './sceneCatalog';

const MAX_TOTAL_BYTES = 4_300_000;
const MIN_TEXT_CONTRAST = 4.5;

const imageDirectory = join(PROJECT_ROOT, IMAGE_DIRECTORY);
const ids = Object.keys(SCENES);

function linearizeChannel(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The WCAG contrast of white on the brightest 30 px cell above `bottom`. */
async function getWhiteTextContrast(id: string, bottom: number) {
  const image = await loadImage(join(imageDirectory, 'scenes', `${id}.webp`));
  const [columnCount, rowCount] = [WIDTH / 30, Math.ceil(bottom / 30)];
  const context = createCanvas(columnCount, rowCount).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, WIDTH, bottom, 0, 0, columnCount, rowCount);
  const {data} = context.getImageData(0, 0, columnCount, rowCount);
  let maxLuminance = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = Array.from(
      data.subarray(offset, offset + 3),
      linearizeChannel,
    );
    maxLuminance = Math.max(
      maxLuminance,
      0.2126 * red + 0.7152 * green + 0.0722 * blue,
    );
  }
  return 1.05 / (maxLuminance + 0.05);
}

for (const kind of ['scenes', 'tiles']) {
  test(`${kind}/ contains exactly one image for each scene id`, () => {
    assert.deepEqual(
      readdirSync(join(imageDirectory, kind)).sort(),
      ids.map(id => `${id}.webp`).sort(),
    );
  });
}

test('index.ts matches the scene catalog', () => {
  const source = readFileSync(join(imageDirectory, 'index.ts'), 'utf8');
  assert.equal(source, formatImageIndex(ids));
});

test('the images stay within the size budget', () => {
  const totalBytes = ids
    .flatMap(id => [`scenes/${id}.webp`, `tiles/${id}.webp`])
    .reduce((sum, path) => sum + statSync(join(imageDirectory, path)).size, 0);
  assert.ok(totalBytes <= MAX_TOTAL_BYTES, `totalBytes is ${totalBytes}`);
});

test('white text is legible on the top 38 % of morning-bells', async () => {
  const contrast = await getWhiteTextContrast('morning-bells', HEIGHT * 0.38);
  assert.ok(contrast >= MIN_TEXT_CONTRAST, `contrast is ${contrast}`);
});

test('the white status bar is legible on every scene', async () => {
  for (const id of ids) {
    const contrast = await getWhiteTextContrast(id, HEIGHT * 0.06);
    assert.ok(
      contrast >= MIN_TEXT_CONTRAST,
      `contrast of ${id} is ${contrast}`,
    );
  }
});
