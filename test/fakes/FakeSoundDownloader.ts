import type {
  DownloadOptions,
  SoundDownloader,
  SoundFile,
} from '../../src/services/soundDownloader/SoundDownloader';

export interface FakeRequest {
  fileName: string;
  signal: AbortSignal;
  reportProgress(progress: number): void;
  complete(): void;
  fail(): void;
}

export class FakeSoundDownloader implements SoundDownloader {
  readonly requests: FakeRequest[] = [];
  /** If false, the test settles each request through `getLastRequest`. */
  completesImmediately = true;

  downloadFile(
    {fileName, sizeBytes}: SoundFile,
    {signal, onProgress}: DownloadOptions,
  ) {
    return new Promise<Uint8Array>((resolve, reject) => {
      const request: FakeRequest = {
        fileName,
        signal,
        reportProgress: onProgress,
        complete: () => resolve(new Uint8Array(sizeBytes)),
        fail: () => reject(new Error(`The request for "${fileName}" failed`)),
      };
      this.requests.push(request);
      signal.addEventListener('abort', request.fail);
      if (signal.aborted) {
        request.fail();
      } else if (this.completesImmediately) {
        request.complete();
      }
    });
  }

  getLastRequest(): FakeRequest {
    const request = this.requests.at(-1);
    if (!request) {
      throw new Error('No download has been requested');
    }
    return request;
  }
}
