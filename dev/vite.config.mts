import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {createSoundServerPlugin} from './soundServer/createSoundServerPlugin.ts';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// Selects each library's own web build. The project has no such files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_SOURCE = /['"]worklet['"]|useAnimated(Style|Props)\(/;

/** Does for the preview what babel.config.js does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!/\.(tsx?|js)$/.test(id) || !WORKLET_SOURCE.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [
    createWorkletsPlugin(),
    createSoundServerPlugin(resolvePath('../hosted-sounds')),
  ],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: '127.0.0.1', port: 5173},
}));
