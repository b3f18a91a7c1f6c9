import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createDrivePlugin } from './server/drivePlugin';
import { createPdfPlugin } from './server/pdfPlugin';

// UI libraries such as navigation ship their own .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  plugins: [react(), createPdfPlugin(), createDrivePlugin()],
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
    rolldownOptions: { moduleTypes },
  },
  worker: { format: 'es' },
}));
