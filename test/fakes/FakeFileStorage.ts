import type {FileStorage} from '../../src/services/fileStorage/FileStorage';

export class FakeFileStorage implements FileStorage {
  /** Contents by `localPath`. */
  readonly files = new Map<string, Uint8Array>();
  freeSpaceBytes = 1_000_000_000;

  getFileUri(localPath: string) {
    return `file:///files/${localPath}`;
  }

  async getFreeSpaceBytes() {
    return this.freeSpaceBytes;
  }

  async listFiles() {
    return [...this.files].map(([localPath, content]) => ({
      localPath,
      sizeBytes: content.length,
    }));
  }

  async writeFile(localPath: string, parts: Iterable<Uint8Array>) {
    const content = Buffer.concat([...parts]);
    if (content.length > this.freeSpaceBytes) {
      throw new Error(`ENOSPC: no space left for "${localPath}"`);
    }
    this.files.set(localPath, content);
  }

  async deleteFile(localPath: string) {
    this.files.delete(localPath);
  }
}
