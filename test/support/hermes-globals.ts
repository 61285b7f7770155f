// A Jest setup file: action tests run without the globals that Hermes lacks, and with the app's
// polyfills. WebAssembly, Buffer, ReadableStream and crypto stay, because the stand-ins need them.
// The TextDecoder polyfill overwrites Node's own, which its Node build reads while it loads.
import path from 'node:path';

const MISSING_MEMBERS: [owner: object, names: string[]][] = [
  [globalThis, ['structuredClone', 'Iterator', 'FinalizationRegistry']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames']],
];

if (expect.getState().testPath?.includes(path.join('src', 'actions', path.sep))) {
  for (const [owner, names] of MISSING_MEMBERS) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
  jest.requireActual('../../src/native/language-polyfills');
}
