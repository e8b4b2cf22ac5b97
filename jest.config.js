// These packages ship ES modules or uncompiled React Native syntax.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'react-native',
  'lucide-react-native',
  'immer',
  '@notifee',
  'mpg123-decoder',
  '@wasm-audio-decoders',
  'simple-yenc',
  '@eshaz',
  'plist',
  'react-redux',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: './test/support/setTimeZone.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(tools|test/e2e)/'],
  modulePathIgnorePatterns: ['<rootDir>/tools/'],
  testTimeout: 60_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
