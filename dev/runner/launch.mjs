// Bundles main.ts and runs it. Transpiling the app file by file takes seconds on a cold cache.
import { readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';

const bundlePath = path.join(import.meta.dirname, `../../.cache/runner/${process.pid}.cjs`);

/** Stand-ins locate their assets relative to their own source file. */
const sourceDirectoryPlugin = {
  name: 'source-directory',
  setup({ onLoad }) {
    onLoad({ filter: /[\\/]dev[\\/].*\.ts$/ }, (file) => ({
      loader: 'ts',
      contents: `const __dirname = ${JSON.stringify(path.dirname(file.path))};${readFileSync(file.path, 'utf8')}`,
    }));
  },
};

await build({
  entryPoints: [path.join(import.meta.dirname, 'main.ts')],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  packages: 'external',
  plugins: [sourceDirectoryPlugin],
});
process.on('exit', () => rmSync(bundlePath, { force: true }));
createRequire(import.meta.url)(bundlePath);
