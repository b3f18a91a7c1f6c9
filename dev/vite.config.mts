import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { createDrivePlugin } from './server/drivePlugin';
import { createPdfPlugin } from './server/pdfPlugin';

// UI libraries such as navigation ship their own .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
/** In the order of loading. Each chunk holds what its module needs and no earlier chunk has. */
const CHUNK_MODULE_NAMES = ['renderApp', 'lists', 'records', 'tools'];

/** One `require('react-native')` in a library would make start-up evaluate every component. */
const narrowRequiresPlugin: Plugin = {
  name: 'narrow-requires',
  apply: 'build',
  transform: {
    filter: { code: /require\(['"]react-native['"]\)/ },
    async handler(code) {
      const result = await transformAsync(code, {
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-web'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  plugins: [
    react(),
    narrowRequiresPlugin,
    createPdfPlugin(),
    createDrivePlugin(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  server: { host: '127.0.0.1', strictPort: true },
  optimizeDeps: {
    // With a valid cache Vite skips its scan, finds a new import late and reloads the page.
    force: true,
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // A chunk imports only the bundler's runtime and the chunks before it.
    modulePreload: {
      polyfill: false,
      resolveDependencies: (_fileName, paths) =>
        paths.filter(path => path.includes('runtime')),
    },
    rolldownOptions: {
      moduleTypes,
      output: {
        codeSplitting: {
          groups: [
            { name: 'index', tags: ['$initial'] },
            ...CHUNK_MODULE_NAMES.map(name => ({
              name,
              test: new RegExp(`(dev|screenGroups)[\\\\/]${name}\\.tsx?$`),
            })),
          ],
        },
      },
    },
  },
  worker: { format: 'es' },
}));
