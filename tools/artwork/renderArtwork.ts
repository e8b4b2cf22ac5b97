// Usage: npm --prefix tools run artwork [-- SCENE_ID...]
import {renderIconFiles} from './icons/iconFiles';
import {formatImageIndex} from './imageIndex';
import {IMAGE_DIRECTORY, writeOutputFile} from './outputFiles';
import {renderScene} from './renderScene';
import {SCENES} from './sceneCatalog';

const SCENE_QUALITY = 93;
const TILE_QUALITY = 88;

const allIds = Object.keys(SCENES);
const requestedIds = process.argv.slice(2);
const unknownIds = requestedIds.filter(id => !allIds.includes(id));
if (unknownIds.length > 0) {
  console.error(`Unknown scene id: ${unknownIds.join(', ')}`);
  console.error(`Expected one of: ${allIds.join(', ')}`);
  process.exit(1);
}

for (const id of requestedIds.length > 0 ? requestedIds : allIds) {
  const {scene, tile} = renderScene(id, SCENES[id]);
  writeOutputFile({
    path: `${IMAGE_DIRECTORY}/scenes/${id}.webp`,
    content: await scene.encode('webp', SCENE_QUALITY),
  });
  writeOutputFile({
    path: `${IMAGE_DIRECTORY}/tiles/${id}.webp`,
    content: await tile.encode('webp', TILE_QUALITY),
  });
  console.log(`Rendered ${id}`);
}

writeOutputFile({
  path: `${IMAGE_DIRECTORY}/index.ts`,
  content: formatImageIndex(allIds),
});

if (requestedIds.length === 0) {
  renderIconFiles().forEach(writeOutputFile);
}
