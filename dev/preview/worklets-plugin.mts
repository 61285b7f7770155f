import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

function compileWorklets(code: string, filename: string): string {
  return require('@babel/core').transformSync(code, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  }).code;
}

/**
 * Runs the worklets Babel plugin, from which Reanimated learns what an animation depends on.
 * Babel is the slowest step of a build, so it sees only the app's files that can hold a worklet,
 * and its output is cached.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  const { version } = require('react-native-worklets/package.json');
  return {
    name: 'tapwren:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /'worklet'|from 'react-native-(reanimated|worklets|gesture-handler)'/,
      },
      handler(code, id) {
        const hash = createHash('sha256').update([version, id, code].join()).digest('hex');
        const cachePath = join(cacheDirectory, hash);
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${process.pid}`;
          mkdirSync(cacheDirectory, { recursive: true });
          writeFileSync(temporaryPath, compileWorklets(code, id));
          renameSync(temporaryPath, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
