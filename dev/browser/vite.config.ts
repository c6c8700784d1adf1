import { defineConfig } from 'vite';
import { createNetworkPlugin } from './network-plugin';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// Libraries ship their browser code as `.web.*` files. The app has none.
const RESOLVED_EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

export default defineConfig(({ command }) => ({
  root: __dirname,
  cacheDir: '../../node_modules/.vite',
  plugins: [createNetworkPlugin()],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: RESOLVED_EXTENSIONS,
    // The default includes `jsnext:main`, which loads a second copy of moment without its locales.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: RESOLVED_EXTENSIONS } },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  server: { host: '127.0.0.1', strictPort: true },
  build: { minify: false, reportCompressedSize: false },
}));
