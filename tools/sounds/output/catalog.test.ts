import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';
import {createStereo} from '../dsp/buffer';
import {CC0, type Recipe} from '../recipe';
import {saveSound} from './catalog';
import {BUNDLED_DIRECTORY, HOSTED_DIRECTORY} from './files';

const CREDIT = {work: 'River', author: 'Author', ...CC0};
const RECIPES = ['first', 'second'].map((id): Recipe => ({
  id,
  title: id,
  category: 'nature',
  durationSec: 1,
  credits: [CREDIT],
  render: () => createStereo(0),
}));
let rootDirectory: string;

function saveRecipe(index: number, content: string): void {
  saveSound(rootDirectory, RECIPES, RECIPES[index], Buffer.from(content));
}

function readJson(fileName: string): Record<string, unknown>[] {
  return JSON.parse(
    readFileSync(join(rootDirectory, BUNDLED_DIRECTORY, fileName), 'utf8'),
  );
}

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'catalog-'));
  saveRecipe(1, 'second');
  saveRecipe(0, 'first');
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test('the catalog follows the order of the recipes', () => {
  assert.deepEqual(
    readJson('catalog.json').map(entry => entry.id),
    ['first', 'second'],
  );
});

test('a new rendering replaces the previous file', () => {
  saveRecipe(0, 'changed');
  assert.deepEqual(
    readdirSync(join(rootDirectory, HOSTED_DIRECTORY)).sort(),
    readJson('catalog.json').map(entry => entry.fileName),
  );
});

test('a shared source is credited once, with every sound that uses it', () => {
  assert.deepEqual(readJson('credits.json'), [
    {...CREDIT, soundIds: ['first', 'second']},
  ]);
});
