import {transformSync} from '@babel/core';
import {execFileSync} from 'node:child_process';

function compileWithSoundHost(envName: string, soundHost: string) {
  jest.replaceProperty(process, 'env', {...process.env, SOUND_HOST: soundHost});
  return transformSync('use(process.env.SOUND_HOST);', {
    filename: 'index.js',
    envName,
  })?.code;
}

function getMetroCacheVersion(soundHost: string) {
  return execFileSync(
    process.execPath,
    ['--print', 'require("./metro.config").cacheVersion'],
    {env: {...process.env, SOUND_HOST: soundHost}, encoding: 'utf8'},
  );
}

afterEach(() => jest.restoreAllMocks());

test('a release build contains the HTTPS host', () => {
  expect(compileWithSoundHost('production', 'https://a.invalid/v1')).toBe(
    'use("https://a.invalid/v1");',
  );
});

test.each(['', 'http://a.invalid', 'a.invalid', 'https://'])(
  'a release build with the host "%s" fails and names the setting',
  soundHost => {
    expect(() => compileWithSoundHost('production', soundHost)).toThrow(
      'needs an https:// URL in the environment variable SOUND_HOST',
    );
  },
);

test('a debug build defaults to the development sound server', () => {
  expect(compileWithSoundHost('development', '')).toBe(
    'use("http://localhost:5173/sounds/normal");',
  );
});

test('a debug build accepts an HTTP host', () => {
  expect(compileWithSoundHost('development', 'http://a.invalid')).toBe(
    'use("http://a.invalid");',
  );
});

test('a changed host is not served from the cache of Babel', () => {
  compileWithSoundHost('production', 'https://a.invalid');

  expect(compileWithSoundHost('production', 'https://b.invalid')).toBe(
    'use("https://b.invalid");',
  );
});

test('a changed host is not served from the cache of Metro', () => {
  expect(getMetroCacheVersion('https://a.invalid')).not.toBe(
    getMetroCacheVersion('https://b.invalid'),
  );
});
