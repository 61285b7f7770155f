/**
 * Builds the release bundle, compiles it with hermesc and fails if it holds development code
 * or reads a global that the phone lacks.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';
import { listUnreviewedGlobals } from './bundle-globals';

const OUTPUT_DIRECTORY = '.cache/bundle';
const bundlePath = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const bytecodePath = `${bundlePath}.hbc`;
const sourceMapPath = `${bundlePath}.map`;
const hermescDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
execFileSync(
  'npx',
  [
    'react-native',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ],
  { stdio: 'inherit' },
);

const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMapPayload;
const { sources } = sourceMap;
const forbiddenPaths = sources
  .map((source) => path.relative('.', source))
  .filter((source) =>
    /^(dev|test)\/|^src\/.*\.test\.|^node_modules\/react-native-web\//.test(source),
  );
if (forbiddenPaths.length > 0) {
  throw new Error(`The release bundle holds development code: ${forbiddenPaths.join(', ')}`);
}

const unreviewedGlobals = listUnreviewedGlobals(readFileSync(bundlePath, 'utf8'), sourceMap);
if (unreviewedGlobals.length > 0) {
  throw new Error(
    `Hermes lacks these globals. Add a polyfill, or list a guarded use in bundle-globals.ts: ${unreviewedGlobals.join(', ')}`,
  );
}

execFileSync(
  `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`,
  ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  { stdio: 'inherit' },
);
console.log(
  `${sources.length} modules, ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`,
);
