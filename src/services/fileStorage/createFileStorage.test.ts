import {FakeFileSystem} from '../../../test/fakes/FakeFileSystem';
import {createFileStorage} from './createFileStorage';

const CONTENT = Uint8Array.from({length: 200_001}, (_, index) => index % 251);

function createStorage() {
  const fileSystem = new FakeFileSystem();
  return {fileSystem, storage: createFileStorage(fileSystem, '/app/sounds')};
}

afterEach(() => jest.useRealTimers());

test('writes the exact bytes under the given name', async () => {
  const {fileSystem, storage} = createStorage();

  await storage.writeFile('a.mp3', [CONTENT]);

  expect([...fileSystem.files.keys()]).toEqual(['/app/sounds/a.mp3']);
  expect(fileSystem.files.get('/app/sounds/a.mp3')?.equals(CONTENT)).toBe(true);
});

test('encodes at most 64 KiB of base64 at a time', async () => {
  const {fileSystem, storage} = createStorage();
  const appendFile = jest.spyOn(fileSystem, 'appendFile');

  await storage.writeFile('a.mp3', [CONTENT]);

  const chunkLengths = appendFile.mock.calls.map(([, chunk]) => chunk.length);
  expect(Math.max(...chunkLengths)).toBeLessThanOrEqual(64 * 1024);
});

test('requests a part only after writing the previous one', async () => {
  const {fileSystem, storage} = createStorage();
  function* generateParts() {
    yield Uint8Array.of(7, 7);
    yield Uint8Array.of(fileSystem.files.get('/app/sounds/a.wav.part')!.length);
  }

  await storage.writeFile('a.wav', generateParts());

  expect(fileSystem.files.get('/app/sounds/a.wav')).toEqual(Buffer.of(7, 7, 2));
});

test('writes while JavaScript timers are stopped', async () => {
  jest.useFakeTimers();
  const {storage} = createStorage();

  await storage.writeFile('a.mp3', [CONTENT]);

  expect(await storage.listFiles()).toEqual([
    {localPath: 'a.mp3', sizeBytes: CONTENT.length},
  ]);
});

test.each(['a.mp3', 'a.mp3.part'])('replaces an existing %s', async name => {
  const {fileSystem, storage} = createStorage();
  fileSystem.files.set(`/app/sounds/${name}`, Buffer.from('earlier'));

  await storage.writeFile('a.mp3', [Uint8Array.of(1, 2)]);

  expect([...fileSystem.files]).toEqual([
    ['/app/sounds/a.mp3', Buffer.of(1, 2)],
  ]);
});

test('leaves no partial file when the disk fills up', async () => {
  const {fileSystem, storage} = createStorage();
  fileSystem.capacityBytes = CONTENT.length - 1;

  await expect(storage.writeFile('a.mp3', [CONTENT])).rejects.toThrow('ENOSPC');

  expect(fileSystem.files.size).toBe(0);
});

test('keeps the existing file when its replacement does not fit', async () => {
  const {fileSystem, storage} = createStorage();
  await storage.writeFile('a.mp3', [Uint8Array.of(1, 2)]);
  fileSystem.capacityBytes = 100;

  await expect(storage.writeFile('a.mp3', [CONTENT])).rejects.toThrow('ENOSPC');

  expect(await storage.listFiles()).toEqual([
    {localPath: 'a.mp3', sizeBytes: 2},
  ]);
});

test('excludes its directory from iCloud backups', async () => {
  const {fileSystem, storage} = createStorage();

  await storage.writeFile('a.mp3', [CONTENT]);

  expect(fileSystem.directories.get('/app/sounds')).toEqual({
    isExcludedFromBackup: true,
  });
});

test('lists no files on first launch', async () => {
  expect(await createStorage().storage.listFiles()).toEqual([]);
});

test('deleting a missing file resolves', async () => {
  await expect(
    createStorage().storage.deleteFile('a.mp3'),
  ).resolves.toBeUndefined();
});

test('reports the free space of the disk', async () => {
  const {fileSystem, storage} = createStorage();
  fileSystem.capacityBytes = 10;
  await storage.writeFile('a.mp3', [Uint8Array.of(1, 2)]);

  expect(await storage.getFreeSpaceBytes()).toBe(8);
});

test('resolves a relative path to a file URI', () => {
  expect(createStorage().storage.getFileUri('a.mp3')).toBe(
    'file:///app/sounds/a.mp3',
  );
});
