import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {renderRecipe} from './master';
import {saveSound} from './output/catalog';
import {writeOutputFile} from './output/files';
import {encodeLoop} from './output/mp3';
import {saveTones} from './output/tones';
import {RECIPES} from './recipes';

const USAGE =
  'Usage: npm --prefix tools run sounds -- RECORDINGS_DIRECTORY [ID...] [--preview OUTPUT_DIRECTORY]';
/** Selects the alarm tone and the chime, which are not in the catalog. */
const TONES_ID = 'tones';
const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** npm runs scripts in tools/, but relative arguments start at the caller. */
function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

const {
  values: {preview},
  positionals: [recordingsArgument, ...ids],
} = parseArgs({allowPositionals: true, options: {preview: {type: 'string'}}});
const knownIds = [...RECIPES.map(recipe => recipe.id), TONES_ID];
const selectedIds = ids.length > 0 ? ids : knownIds;
const unknownIds = ids.filter(id => !knownIds.includes(id));
if (!recordingsArgument || unknownIds.length > 0) {
  console.error(
    recordingsArgument ? `Unknown ID: ${unknownIds.join(', ')}` : USAGE,
  );
  process.exit(2);
}

for (const recipe of RECIPES.filter(({id}) => selectedIds.includes(id))) {
  const loop = await renderRecipe(recipe, resolveArgument(recordingsArgument));
  const mp3 = await encodeLoop(loop, recipe.bitrateKbps);
  if (preview) {
    writeOutputFile(join(resolveArgument(preview), `${recipe.id}.mp3`), mp3);
  } else {
    saveSound(ROOT_DIRECTORY, RECIPES, recipe, mp3);
  }
  console.log(`${recipe.id}: ${recipe.durationSec} s, ${mp3.length} bytes`);
}
if (selectedIds.includes(TONES_ID)) {
  await saveTones(preview ? resolveArgument(preview) : ROOT_DIRECTORY);
}
