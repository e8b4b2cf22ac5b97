import {
  listProjectFiles,
  readProjectFile,
} from '../native/support/projectFiles';

function listFilesMatching(filePaths: string[], pattern: RegExp): string[] {
  return filePaths.filter(filePath => pattern.test(readProjectFile(filePath)));
}

const APP_FILES = [
  'index.js',
  'App.tsx',
  ...listProjectFiles('src', /(?<!\.test)\.tsx?$/),
];

test('only the sound downloader uses a JavaScript network API', () => {
  const networkApi =
    /\b(axios|fetch|XMLHttpRequest|WebSocket|EventSource|uploadFiles|prefetch)\b|(RNFS|fileSystem)\.downloadFile/;

  expect(listFilesMatching(APP_FILES, networkApi)).toEqual([
    'src/services/soundDownloader/createSoundDownloader.ts',
  ]);
});

// An image or audio library would fetch a remote URL by itself.
test('only the credits, which open in the browser, contain a remote URL', () => {
  expect(listFilesMatching(APP_FILES, /['"`]https?:\/\//)).toEqual([
    'src/domain/settings/credits.ts',
  ]);
});

test('no native source uses a network API', () => {
  const nativeFiles = [
    ...listProjectFiles('ios', /\.(swift|mm?)$/),
    ...listProjectFiles('android', /\.(kt|java)$/),
  ];
  const networkApi =
    /URLSession|NWConnection|WKWebView|CloudKit|java\.net\.|okhttp|DownloadManager|WebView/;

  expect(nativeFiles).not.toEqual([]);
  expect(listFilesMatching(nativeFiles, networkApi)).toEqual([]);
});

test('NetInfo is used only through the monitor that turns off its request', () => {
  expect(listFilesMatching(APP_FILES, /import (?!type).*\/netinfo'/)).toEqual([
    'index.js',
  ]);
  expect(readProjectFile('index.js').match(/\S*\bNetInfo\b/g)).toEqual([
    'NetInfo',
    'createNetworkMonitor(NetInfo',
  ]);
});
