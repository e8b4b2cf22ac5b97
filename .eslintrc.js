const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-audio-api',
  'react-native-fs',
  'react-native-linear-gradient',
  'react-native-localize',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/tools/**'],
  message: 'The phone app must not import preview, test or tool code.',
};
const DEVICE_CODE = {
  group: [...DEVICE_LIBRARIES, '**/native/Native*'],
  allowTypeImports: true,
  message: 'Only index.js imports device libraries. Take one as a parameter.',
};
const SERVICE_CODE = {
  group: ['**/services/**'],
  allowTypeImports: true,
  message: 'Views dispatch events. Only listeners call services.',
};
const FRAMEWORK_CODE = {
  group: ['react', 'react-*', '@react*/*', '@reduxjs/*', '**/redux/**'],
  message: 'domain/ contains only types, limits and pure rules.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

const VIEW_FILES = ['src/{components,hooks,navigation,screen}/**'];
const SOURCE_PATTERNS = [DEVELOPMENT_CODE, DEVICE_CODE];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', 'build/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(['App.tsx', 'src/**'], SOURCE_PATTERNS),
    restrictImports(VIEW_FILES, [...SOURCE_PATTERNS, SERVICE_CODE]),
    restrictImports(
      ['src/domain/**'],
      [...SOURCE_PATTERNS, SERVICE_CODE, FRAMEWORK_CODE],
    ),
    {
      files: VIEW_FILES,
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name="fontSize"][value.type="Literal"]',
            message: 'Font sizes belong in src/theme/typography.ts.',
          },
        ],
      },
    },
    {files: ['tools/**'], rules: {'no-bitwise': 'off'}},
  ],
};
