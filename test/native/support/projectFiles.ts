import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

// A native build creates these inside ios/ and android/.
const GENERATED_DIRECTORIES = ['Pods', 'build', '.cxx', '.gradle', '.kotlin'];

/** `filePath` is relative to the project root. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Lists recursively. All paths are relative to the project root. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {withFileTypes: true})
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      if (entry.isDirectory()) {
        return listProjectFiles(entryPath, pattern);
      }
      return pattern.test(entryPath) ? [entryPath] : [];
    });
}
