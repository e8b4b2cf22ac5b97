import {fromByteArray} from 'base64-js';
import type * as ReactNativeFs from 'react-native-fs';
import type {FileStorage} from './FileStorage';

export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'appendFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'readDir'
  | 'unlink'
  | 'writeFile'
>;

// Base64 encoding blocks the JavaScript thread. Awaiting each chunk's native
// write yields it without a timer, which Android would stop in the background.
const CHUNK_SIZE_BYTES = 48 * 1024;

/** `directoryPath` is created on first use and excluded from iCloud backups. */
export function createFileStorage(
  fileSystem: FileSystem,
  directoryPath: string,
): FileStorage {
  const getAbsolutePath = (localPath: string) =>
    `${directoryPath}/${localPath}`;

  function createDirectory() {
    return fileSystem.mkdir(directoryPath, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }

  async function deleteFile(localPath: string) {
    if (await fileSystem.exists(getAbsolutePath(localPath))) {
      await fileSystem.unlink(getAbsolutePath(localPath));
    }
  }

  async function appendInChunks(absolutePath: string, part: Uint8Array) {
    for (let offset = 0; offset < part.length; offset += CHUNK_SIZE_BYTES) {
      const chunk = part.subarray(offset, offset + CHUNK_SIZE_BYTES);
      await fileSystem.appendFile(absolutePath, fromByteArray(chunk), 'base64');
    }
  }

  async function writeFile(localPath: string, parts: Iterable<Uint8Array>) {
    const partialPath = `${localPath}.part`;
    await createDirectory();
    try {
      await fileSystem.writeFile(getAbsolutePath(partialPath), '', 'base64');
      for (const part of parts) {
        await appendInChunks(getAbsolutePath(partialPath), part);
      }
      // On iOS, moveFile rejects if the destination exists.
      await deleteFile(localPath);
      await fileSystem.moveFile(
        getAbsolutePath(partialPath),
        getAbsolutePath(localPath),
      );
    } catch (error) {
      await deleteFile(partialPath);
      throw error;
    }
  }

  async function listFiles() {
    await createDirectory();
    const entries = await fileSystem.readDir(directoryPath);
    return entries.map(({name, size}) => ({localPath: name, sizeBytes: size}));
  }

  return {
    getFileUri: localPath => `file://${getAbsolutePath(localPath)}`,
    getFreeSpaceBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
    listFiles,
    writeFile,
    deleteFile,
  };
}
