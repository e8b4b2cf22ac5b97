// Compiles both release bundles to Hermes bytecode in build/bundles, and fails above the size limits.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {globSync} from 'tinyglobby';
import {formatFileSize} from '../src/domain/downloads/format';

const MAX_BYTECODE_BYTES = 5_000_000;
const MAX_ASSET_BYTES = 10_000_000;
const COMPILER_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Assets that the native build adds to Metro's. */
const NATIVE_ASSET_PATTERNS = {
  android: [
    'src/assets/fonts/*.ttf',
    'android/app/src/main/res/**/*.{png,webp,wav}',
  ],
  ios: ['src/assets/fonts/*.ttf', 'ios/WhiteNoiseFocus/**/*.{png,wav}'],
};

function checkSize(description: string, patterns: string[], maxBytes: number) {
  const sizeBytes = globSync(patterns).reduce(
    (total, path) => total + statSync(path).size,
    0,
  );
  console.log(
    `${description}: ${formatFileSize(sizeBytes)}, limit ${formatFileSize(maxBytes)}`,
  );
  if (sizeBytes > maxBytes) {
    process.exitCode = 1;
  }
}

for (const [platform, nativeAssetPatterns] of Object.entries(
  NATIVE_ASSET_PATTERNS,
)) {
  const directory = `build/bundles/${platform}`;
  rmSync(directory, {recursive: true, force: true});
  mkdirSync(directory, {recursive: true});

  // The options of React Native's own Gradle and Xcode release builds.
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${directory}/index.js`,
      `--assets-dest=${directory}/assets`,
    ],
    {stdio: 'inherit'},
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORY}/hermesc`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      `${directory}/index.hbc`,
      `${directory}/index.js`,
    ],
    {stdio: 'inherit'},
  );

  checkSize(
    `${platform} bytecode`,
    [`${directory}/index.hbc`],
    MAX_BYTECODE_BYTES,
  );
  checkSize(
    `${platform} assets`,
    [`${directory}/assets/**`, ...nativeAssetPatterns],
    MAX_ASSET_BYTES,
  );
}
