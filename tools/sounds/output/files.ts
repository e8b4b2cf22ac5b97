import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

export const BUNDLED_DIRECTORY = 'src/assets/sounds';
export const HOSTED_DIRECTORY = 'hosted-sounds';

export function writeOutputFile(
  filePath: string,
  content: Buffer | string,
): void {
  mkdirSync(dirname(filePath), {recursive: true});
  writeFileSync(filePath, content);
}

export function writeJson(filePath: string, value: unknown): void {
  writeOutputFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
