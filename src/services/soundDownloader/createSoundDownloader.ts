import axios from 'axios';
import {SECOND_MS} from '../../domain/time/units';
import type {
  DownloadOptions,
  SoundDownloader,
  SoundFile,
} from './SoundDownloader';

// The `timeout` option of axios limits the whole request on Android, which
// would fail a slow download.
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** `soundHost` is the URL of the directory that holds the hosted sounds. */
export function createSoundDownloader(soundHost: string): SoundDownloader {
  async function downloadFile(
    {fileName, sizeBytes}: SoundFile,
    {signal, onProgress}: DownloadOptions,
  ) {
    const request = new AbortController();
    const abortRequest = () => request.abort();
    let stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);

    function handleProgress(loadedBytes: number) {
      if (loadedBytes > sizeBytes) {
        abortRequest();
      }
      // axios throttles progress events, so one can arrive after the request has ended.
      if (!request.signal.aborted) {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(loadedBytes / sizeBytes);
      }
    }

    signal.addEventListener('abort', abortRequest);
    if (signal.aborted) {
      abortRequest();
    }
    try {
      const {data} = await axios.get<ArrayBuffer>(fileName, {
        baseURL: soundHost,
        headers: {Accept: 'audio/mpeg'},
        responseType: 'arraybuffer',
        // React Native sends and stores cookies by default.
        withCredentials: false,
        validateStatus: status => status === 200,
        signal: request.signal,
        onDownloadProgress: ({loaded}) => handleProgress(loaded),
      });
      if (data.byteLength !== sizeBytes) {
        throw new Error(
          `"${fileName}" has ${data.byteLength} bytes, expected ${sizeBytes}`,
        );
      }
      onProgress(1);
      return new Uint8Array(data);
    } finally {
      clearTimeout(stallTimeout);
      abortRequest();
    }
  }

  return {downloadFile};
}
