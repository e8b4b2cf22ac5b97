import type {Sound} from '../../domain/library/catalog';

export type SoundFile = Pick<Sound, 'fileName' | 'sizeBytes'>;

export interface DownloadOptions {
  signal: AbortSignal;
  /** From 0 to 1. Never called after the download has settled. */
  onProgress(progress: number): void;
}

export interface SoundDownloader {
  /** Resolves with exactly `file.sizeBytes` bytes, or rejects. */
  downloadFile(file: SoundFile, options: DownloadOptions): Promise<Uint8Array>;
}
