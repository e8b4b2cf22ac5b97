import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');
export const IMAGE_DIRECTORY = 'src/assets/images';

export interface OutputFile {
  /** Relative to the project root. */
  path: string;
  content: Buffer | string;
}

export function writeOutputFile({path, content}: OutputFile): void {
  const absolutePath = join(PROJECT_ROOT, path);
  mkdirSync(dirname(absolutePath), {recursive: true});
  writeFileSync(absolutePath, content);
}
