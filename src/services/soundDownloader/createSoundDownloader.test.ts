import axios, {CanceledError, type AxiosAdapter} from 'axios';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  getSoundHost,
  type ServerMode,
} from '../../../dev/soundServer/serverModes';
import {
  HOSTED_SOUNDS_DIRECTORY,
  startSoundServer,
  type SoundServer,
} from '../../../test/support/startSoundServer';
import {getSound} from '../../domain/library/catalog';
import {createSoundDownloader} from './createSoundDownloader';
import type {SoundFile} from './SoundDownloader';

const OCEAN_WAVES = getSound('ocean-waves');

let server: SoundServer;

beforeEach(async () => {
  server = await startSoundServer();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

function startDownload(mode: ServerMode, file: SoundFile = OCEAN_WAVES) {
  const controller = new AbortController();
  const progressValues: number[] = [];
  let resolveProgress = () => {};
  const result = createSoundDownloader(
    getSoundHost(server.origin, mode),
  ).downloadFile(file, {
    signal: controller.signal,
    onProgress(progress) {
      progressValues.push(progress);
      resolveProgress();
    },
  });
  const waitForProgress = () =>
    new Promise<void>(resolve => {
      resolveProgress = resolve;
    });
  return {result, controller, progressValues, waitForProgress};
}

const respondAt6000BytesPerSec: AxiosAdapter = async config => {
  const data = new ArrayBuffer(1_200_000);
  for (let loaded = 6000; loaded <= data.byteLength; loaded += 6000) {
    await new Promise(resolve => setTimeout(resolve, 1000));
    config.onDownloadProgress?.({loaded, bytes: 6000, lengthComputable: false});
  }
  return {data, config, status: 200, statusText: 'OK', headers: {}};
};

test('resolves with the bytes of the hosted file', async () => {
  const content = await startDownload('normal').result;

  const hostedFile = readFileSync(
    join(HOSTED_SOUNDS_DIRECTORY, OCEAN_WAVES.fileName),
  );
  expect(hostedFile.equals(content)).toBe(true);
});

test('reports rising progress up to 1 from a slow server', async () => {
  const {result, progressValues} = startDownload('slow');
  await result;

  expect(progressValues[0]).toBeLessThan(1);
  expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
  expect(progressValues.at(-1)).toBe(1);
});

test('rejects on status 500', async () => {
  await expect(startDownload('error').result).rejects.toThrow(
    'status code 500',
  );
});

test('rejects when the host does not have the file', async () => {
  const {result} = startDownload('normal', {
    fileName: 'gone.mp3',
    sizeBytes: 1,
  });

  await expect(result).rejects.toThrow('status code 404');
});

test('rejects when the connection is reset mid-stream', async () => {
  const {result, progressValues} = startDownload('reset');

  await expect(result).rejects.not.toBeInstanceOf(CanceledError);
  expect(Math.max(...progressValues)).toBeLessThanOrEqual(0.5);
});

test('rejects the page of a captive portal that has status 200', async () => {
  await expect(startDownload('wrongBody').result).rejects.toThrow(
    `expected ${OCEAN_WAVES.sizeBytes}`,
  );
});

test('aborts a body that grows past sizeBytes without waiting for its end', async () => {
  const {result, progressValues} = startDownload('oversized');

  await expect(result).rejects.toBeInstanceOf(CanceledError);
  expect(Math.max(...progressValues)).toBeLessThanOrEqual(1);
});

test('aborts after 30 s without a byte', async () => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const {result, waitForProgress} = startDownload('stall');
  await waitForProgress();

  // The first 1000 ms deliver the progress event that axios has throttled.
  jest.advanceTimersByTime(1000 + 30_000);

  await expect(result).rejects.toBeInstanceOf(CanceledError);
});

test('1,200,000 bytes at 6,000 bytes/s are at 50 % after 100 s and complete after 200 s', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(axios.defaults, 'adapter', respondAt6000BytesPerSec);
  const file = {fileName: 'large.mp3', sizeBytes: 1_200_000};
  const {result, progressValues} = startDownload('normal', file);

  await jest.advanceTimersByTimeAsync(100_000);
  expect(progressValues.at(-1)).toBe(0.5);

  await jest.advanceTimersByTimeAsync(100_000);
  expect(await result).toHaveLength(1_200_000);
});

test('closes the connection when the signal aborts', async () => {
  const {result, controller, waitForProgress} = startDownload('stall');
  await waitForProgress();
  const connectionsClosed = server.requests.map(
    ({socket}) => new Promise(resolve => socket.on('close', resolve)),
  );

  controller.abort();

  await expect(result).rejects.toBeInstanceOf(CanceledError);
  expect(await Promise.all(connectionsClosed)).toHaveLength(1);
});

test('makes no request with a signal that has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = createSoundDownloader(
    getSoundHost(server.origin, 'normal'),
  ).downloadFile(OCEAN_WAVES, {signal: controller.signal, onProgress() {}});

  await expect(result).rejects.toBeInstanceOf(CanceledError);
  expect(server.requests).toHaveLength(0);
});

test('sends one GET whose URL names only the file', async () => {
  await startDownload('normal').result;

  expect(server.requests.map(({method, url}) => [method, url])).toEqual([
    ['GET', `/sounds/normal/${OCEAN_WAVES.fileName}`],
  ]);
});

test('disables cookies and sets no header other than Accept', async () => {
  const onRequest = jest.fn(config => config);
  const interceptorId = axios.interceptors.request.use(config =>
    onRequest({...config, sentHeaders: config.headers.toJSON()}),
  );

  await startDownload('normal').result;
  axios.interceptors.request.eject(interceptorId);

  const [{withCredentials, sentHeaders}] = onRequest.mock.lastCall ?? [];
  expect(withCredentials).toBe(false);
  expect(sentHeaders).toEqual({Accept: 'audio/mpeg'});
});
