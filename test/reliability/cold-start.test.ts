import { build } from 'esbuild';

/** Lists the modules that importing entryPath evaluates, which excludes dynamic imports. */
async function listEagerModules(entryPath) {
  const { metafile } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    format: 'esm',
  });
  const modulePaths = new Set([entryPath]);
  for (const modulePath of modulePaths) {
    const imports = metafile.inputs[modulePath]?.imports ?? [];
    imports
      .filter(({ kind }) => kind === 'import-statement')
      .forEach(({ path }) => modulePaths.add(path));
  }
  return [...modulePaths];
}

test.each([
  ['document library', /^(@cantoo|@libpdf|@e965|@xmldom|papaparse|htmlparser2|yaml)/],
  ['unused language', /^src\/i18n\/locales\/(?!en\/)/],
  ['screen', /^(src\/(screens|components)\/|react$|react-native)/],
])('starting the runtime evaluates no %s', async (_name, pattern) => {
  const modulePaths = await listEagerModules('src/runtime/create-runtime.ts');
  expect(modulePaths.filter((modulePath) => pattern.test(modulePath))).toEqual([]);
});
