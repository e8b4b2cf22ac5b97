import {createHash} from 'node:crypto';
import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import catalog from '../../src/assets/sounds/catalog.json';
import credits from '../../src/assets/sounds/credits.json';
import tones from '../../src/assets/sounds/tones.json';
import {
  ANDROID_ALARM_PATH,
  BUNDLED_DIRECTORY,
  HOSTED_DIRECTORY,
  IOS_ALARM_PATH,
  readSoundFile,
} from './soundFiles';

const bundledSounds = catalog.filter(sound => sound.bundled);
const hostedSounds = catalog.filter(sound => !sound.bundled);
const listFileNames = (sounds: {fileName: string}[]) =>
  sounds.map(sound => sound.fileName).sort();

test('the catalog has 40 different sounds', () => {
  expect(new Set(catalog.map(sound => sound.id)).size).toBe(40);
});

test('four noises and Rain are bundled', () => {
  expect(bundledSounds.map(sound => sound.id)).toEqual([
    'white-noise',
    'pink-noise',
    'brown-noise',
    'green-noise',
    'rain',
  ]);
});

test.each(catalog)('$id has the size that the catalog states', sound => {
  expect(readSoundFile(sound).length).toBe(sound.sizeBytes);
});

test('no download exceeds 3 MB', () => {
  expect(hostedSounds.filter(sound => sound.sizeBytes > 3_000_000)).toEqual([]);
});

test.each(hostedSounds)('$id has its content hash in its file name', sound => {
  const hash = createHash('sha256').update(readSoundFile(sound)).digest('hex');
  expect(sound.fileName).toBe(`${sound.id}.${hash.slice(0, 10)}.mp3`);
});

test('hosted-sounds/ holds only the hosted sounds', () => {
  expect(readdirSync(HOSTED_DIRECTORY).sort()).toEqual(
    listFileNames(hostedSounds),
  );
});

test('the app bundles only the bundled sounds and the tones', () => {
  const fileNames = readdirSync(BUNDLED_DIRECTORY).filter(name =>
    name.endsWith('.mp3'),
  );
  expect(fileNames.sort()).toEqual(
    listFileNames([...bundledSounds, tones.alarm, tones.chime]),
  );
});

test.each([
  ['Android', ANDROID_ALARM_PATH],
  ['iOS', IOS_ALARM_PATH],
])('the sounds of the %s app total less than 5 MB', (_, alarmPath) => {
  const filePaths = readdirSync(BUNDLED_DIRECTORY).map(name =>
    join(BUNDLED_DIRECTORY, name),
  );
  const totalBytes = [...filePaths, alarmPath].reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  expect(totalBytes).toBeLessThan(5_000_000);
});

test.each(credits)(
  'the credit for $work names an author and a licence',
  credit => {
    expect(credit).toMatchObject({
      author: expect.stringMatching(/\S/),
      licence: expect.stringMatching(/\S/),
      licenceUrl: expect.stringMatching(/^https:\/\//),
    });
  },
);

test('credits refer only to sounds in the catalog', () => {
  expect(catalog.map(sound => sound.id)).toEqual(
    expect.arrayContaining(credits.flatMap(credit => credit.soundIds)),
  );
});
