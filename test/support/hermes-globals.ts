// A Jest setup file: action tests run without the globals that Hermes lacks, and with the app's
// polyfills. WebAssembly and crypto stay, because the stand-ins need them.
// The TextDecoder polyfill overwrites Node's own, which its Node build reads while it loads.
import path from 'node:path';

const MISSING_MEMBERS: [owner: object, names: string[]][] = [
  [globalThis, ['structuredClone', 'Iterator', 'FinalizationRegistry']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames']],
];

/** These tests load the builds of libraries that Metro bundles, and no stand-in that needs a socket. */
const DATA_TEST_DIRECTORIES = ['files-docs', 'variables'];

const { testPath = '' } = expect.getState();
if (testPath.includes(path.join('src', 'actions', path.sep))) {
  if (DATA_TEST_DIRECTORIES.includes(path.basename(path.dirname(testPath)))) {
    MISSING_MEMBERS.push([globalThis, ['Buffer', 'ReadableStream']]);
  }
  for (const [owner, names] of MISSING_MEMBERS) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
  jest.requireActual('../../src/native/language-polyfills');
}
