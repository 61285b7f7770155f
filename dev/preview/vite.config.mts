import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { createHostBridgePlugin } from './bridge/host-bridge-plugin.mjs';
import { createWorkletsPlugin } from './worklets-plugin.mjs';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, '.cache');

/** Libraries keep their browser implementations in `.web` files. The app has none. */
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const JSX_OPTIONS = { runtime: 'automatic', importSource: 'nativewind' } as const;
const SERVER_OPTIONS = { host: '127.0.0.1', cors: false };

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  // React Native libraries ship JSX in .js files, and import names that only Android exports.
  const libraryOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;
  return {
    root: import.meta.dirname,
    cacheDir: join(CACHE_DIRECTORY, 'vite'),
    clearScreen: false,
    define,
    resolve: { extensions: EXTENSIONS, alias: { 'react-native': 'react-native-web' } },
    oxc: { jsx: JSX_OPTIONS },
    css: { postcss: { plugins: [tailwindcss(join(PROJECT_DIRECTORY, 'tailwind.config.js'))] } },
    plugins: [
      createWorkletsPlugin(join(CACHE_DIRECTORY, 'worklets')),
      createHostBridgePlugin(
        process.env.PREVIEW_FILES_DIRECTORY ?? join(CACHE_DIRECTORY, 'preview-files'),
      ),
      command === 'serve' && react({ jsxImportSource: JSX_OPTIONS.importSource }),
    ],
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define, jsx: JSX_OPTIONS },
      },
    },
    server: { ...SERVER_OPTIONS, fs: { allow: [PROJECT_DIRECTORY] } },
    preview: SERVER_OPTIONS,
    // Only tests use the build, so it skips every step that shrinks the output.
    build: {
      outDir: join(CACHE_DIRECTORY, 'preview-build'),
      emptyOutDir: true,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...libraryOptions,
        treeshake: false,
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
