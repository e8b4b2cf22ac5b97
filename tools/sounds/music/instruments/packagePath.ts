import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const PACKAGES_DIRECTORY = fileURLToPath(
  new URL('../../../node_modules', import.meta.url),
);

/** The path of an audio file that an instrument package publishes. */
export function getPackagePath(packageName: string, fileName: string): string {
  return join(PACKAGES_DIRECTORY, packageName, fileName);
}
