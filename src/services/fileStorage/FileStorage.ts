export interface StoredFile {
  localPath: string;
  sizeBytes: number;
}

/** The files of one directory. Each `localPath` is a file name in it. */
export interface FileStorage {
  getFileUri(localPath: string): string;
  getFreeSpaceBytes(): Promise<number>;
  /** Includes what a killed `writeFile` left, under a name that starts with its `localPath`. */
  listFiles(): Promise<StoredFile[]>;
  /**
   * Replaces any existing file with the concatenation of `parts`, which may be
   * generated lazily. If it rejects, no partial file remains.
   */
  writeFile(localPath: string, parts: Iterable<Uint8Array>): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(localPath: string): Promise<void>;
}
