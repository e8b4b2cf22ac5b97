import {createHash} from 'node:crypto';
import {existsSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import type {Category, Credit, Recipe} from '../recipe';
import {
  BUNDLED_DIRECTORY,
  HOSTED_DIRECTORY,
  writeJson,
  writeOutputFile,
} from './files';
import {LOOP_PADDING_SEC} from './mp3';

interface CatalogEntry {
  id: string;
  title: string;
  category: Category;
  bundled: boolean;
  fileName: string;
  sizeBytes: number;
  durationSec: number;
  loopStartSec: number;
}

const HASH_LENGTH = 10;

function createEntry(recipe: Recipe, mp3: Buffer): CatalogEntry {
  const {id, title, category, bundled = false, durationSec} = recipe;
  const hash = createHash('sha256')
    .update(mp3)
    .digest('hex')
    .slice(0, HASH_LENGTH);
  return {
    id,
    title,
    category,
    bundled,
    fileName: bundled ? `${id}.mp3` : `${id}.${hash}.mp3`,
    sizeBytes: mp3.length,
    durationSec,
    loopStartSec: LOOP_PADDING_SEC,
  };
}

function listCredits(recipes: Recipe[]): (Credit & {soundIds: string[]})[] {
  const creditsByWork = new Map(
    recipes
      .flatMap(recipe => recipe.credits)
      .map(credit => [credit.work, credit]),
  );
  return [...creditsByWork.values()].map(credit => ({
    ...credit,
    soundIds: recipes
      .filter(recipe => recipe.credits.some(({work}) => work === credit.work))
      .map(recipe => recipe.id),
  }));
}

/**
 * Replaces one sound's file and catalog entry under `rootDirectory`, and
 * rewrites the credits. The catalog follows the order of `allRecipes`.
 */
export function saveSound(
  rootDirectory: string,
  allRecipes: Recipe[],
  recipe: Recipe,
  mp3: Buffer,
): void {
  const catalogPath = join(rootDirectory, BUNDLED_DIRECTORY, 'catalog.json');
  const getFilePath = ({bundled, fileName}: CatalogEntry) =>
    join(
      rootDirectory,
      bundled ? BUNDLED_DIRECTORY : HOSTED_DIRECTORY,
      fileName,
    );
  const savedEntries: CatalogEntry[] = existsSync(catalogPath)
    ? JSON.parse(readFileSync(catalogPath, 'utf8'))
    : [];
  const entriesById = new Map(savedEntries.map(entry => [entry.id, entry]));

  const previousEntry = entriesById.get(recipe.id);
  if (previousEntry) {
    rmSync(getFilePath(previousEntry), {force: true});
  }
  const newEntry = createEntry(recipe, mp3);
  writeOutputFile(getFilePath(newEntry), mp3);
  entriesById.set(recipe.id, newEntry);

  const savedRecipes = allRecipes.filter(({id}) => entriesById.has(id));
  writeJson(
    catalogPath,
    savedRecipes.map(({id}) => entriesById.get(id)),
  );
  writeJson(
    join(rootDirectory, BUNDLED_DIRECTORY, 'credits.json'),
    listCredits(savedRecipes),
  );
}
