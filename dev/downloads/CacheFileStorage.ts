import type {FileStorage} from '../../src/services/fileStorage/FileStorage';
import {diskSetting} from './downloadSettings';

const FREE_SPACE_BYTES = 8_000_000_000;

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export class CacheFileStorage implements FileStorage {
  private readonly cache: Promise<Cache>;

  constructor(private readonly directoryName: string) {
    this.cache = caches.open(directoryName);
  }

  getFileUri(localPath: string) {
    return `${location.origin}/${this.directoryName}/${localPath}`;
  }

  async getFreeSpaceBytes() {
    return diskSetting.getValue() === 'full' ? 0 : FREE_SPACE_BYTES;
  }

  async listFiles() {
    const responses = await (await this.cache).matchAll();
    return responses.map(({headers}) => ({
      localPath: String(headers.get('Local-Path')),
      sizeBytes: Number(headers.get('Content-Length')),
    }));
  }

  async readFile(localPath: string): Promise<ArrayBuffer> {
    const response = await (await this.cache).match(this.getFileUri(localPath));
    if (!response) {
      throw new Error(`ENOENT: "${localPath}" does not exist`);
    }
    return response.arrayBuffer();
  }

  async writeFile(localPath: string, parts: Iterable<Uint8Array>) {
    if (diskSetting.getValue() !== 'available') {
      throw new Error(`ENOSPC: no space left for "${localPath}"`);
    }
    const content = new Blob(Array.from(parts, part => new Uint8Array(part)));
    const response = new Response(content, {
      headers: {'Local-Path': localPath, 'Content-Length': `${content.size}`},
    });
    await (await this.cache).put(this.getFileUri(localPath), response);
  }

  async deleteFile(localPath: string) {
    await (await this.cache).delete(this.getFileUri(localPath));
  }
}
