import path from 'node:path';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import * as tsx from 'tsx/cjs/api';
import { defineConfig } from 'vite';
import type * as PrintPluginModule from './server/printPlugin.ts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

// Vite expects a config to import only native ES modules, and the printer in dev/node is not one.
const { createPrintPlugin }: typeof PrintPluginModule = tsx.require(
  './server/printPlugin.ts',
  import.meta.url,
);

const PREVIEW_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const PROJECT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

// The UI libraries publish their browser code in .web.* files. The project has none.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  plugins: [
    { ...createWorkletsPlugin(), enforce: 'pre' },
    react(),
    createPrintPlugin(),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^src\//, replacement: `${PROJECT_DIRECTORY}/src/` },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { host: '127.0.0.1' },
  // The browser tests use a build, which loads faster than hundreds of separate modules.
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(fileName =>
        path.join(PREVIEW_DIRECTORY, fileName),
      ),
      moduleTypes: MODULE_TYPES,
    },
  },
}));
