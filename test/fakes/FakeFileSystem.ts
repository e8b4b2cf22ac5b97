import {basename, dirname} from 'node:path';
import type {ReadDirItem} from 'react-native-fs';
import type {FileSystem} from '../../src/services/fileStorage/createFileStorage';

/** react-native-fs in memory, with the rejections of its iOS implementation. */
export class FakeFileSystem implements FileSystem {
  /** Contents by absolute path. */
  readonly files = new Map<string, Buffer>();
  readonly directories = new Map<string, {isExcludedFromBackup: boolean}>();
  capacityBytes = 10_000_000;

  private getContent(path: string): Buffer {
    const content = this.files.get(path);
    if (!content) {
      throw new Error(`ENOENT: "${path}" does not exist`);
    }
    return content;
  }

  private assertDirectoryExists(path: string) {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: the directory "${path}" does not exist`);
    }
  }

  async mkdir(
    path: string,
    options?: {NSURLIsExcludedFromBackupKey?: boolean},
  ) {
    this.directories.set(path, {
      isExcludedFromBackup: options?.NSURLIsExcludedFromBackupKey ?? false,
    });
  }

  async exists(path: string) {
    return this.files.has(path);
  }

  async getFSInfo() {
    const usedBytes = Buffer.concat([...this.files.values()]).length;
    return {
      totalSpace: this.capacityBytes,
      freeSpace: this.capacityBytes - usedBytes,
    };
  }

  async readDir(path: string): Promise<ReadDirItem[]> {
    this.assertDirectoryExists(path);
    return [...this.files]
      .filter(([filePath]) => dirname(filePath) === path)
      .map(([filePath, content]) => ({
        name: basename(filePath),
        path: filePath,
        size: content.length,
        ctime: undefined,
        mtime: undefined,
        isFile: () => true,
        isDirectory: () => false,
      }));
  }

  async writeFile(path: string, contents: string, encoding: string) {
    this.assertDirectoryExists(dirname(path));
    this.files.set(path, Buffer.alloc(0));
    await this.appendFile(path, contents, encoding);
  }

  async appendFile(path: string, contents: string, encoding = 'utf8') {
    const chunk = Buffer.from(contents, encoding as BufferEncoding);
    if (chunk.length > (await this.getFSInfo()).freeSpace) {
      throw new Error(`ENOSPC: no space left for "${path}"`);
    }
    this.files.set(path, Buffer.concat([this.getContent(path), chunk]));
  }

  async moveFile(path: string, destinationPath: string) {
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: "${destinationPath}" already exists`);
    }
    this.files.set(destinationPath, this.getContent(path));
    this.files.delete(path);
  }

  async unlink(path: string) {
    this.getContent(path);
    this.files.delete(path);
  }
}
