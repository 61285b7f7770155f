import { SourceMap, type SourceMapPayload } from 'node:module';
import { parseSync, traverse } from '@babel/core';

/** What Hermes, React Native and src/native/polyfills.ts define. */
const AVAILABLE_GLOBALS = new Set(
  `AbortController AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Blob Boolean
  DataView Date Error EvalError File FileReader FinalizationRegistry Float32Array Float64Array
  FormData Function Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextDecoder
  TextEncoder TypeError URIError URL URLSearchParams Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet XMLHttpRequest __DEV__ __d __r arguments atob btoa
  cancelAnimationFrame clearImmediate clearInterval clearTimeout console crypto decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape global globalThis isFinite isNaN
  nativePerformanceNow navigator parseFloat parseInt performance process queueMicrotask
  requestAnimationFrame self setImmediate setInterval setTimeout structuredClone undefined unescape
  window`.split(/\s+/),
);

/** Uses that a feature test guards, or that lie in a function that the app does not call. */
const REVIEWED_GLOBALS: Record<string, string> = {
  '@cantoo/fontkit': 'Buffer',
  '@cfworker/json-schema': 'location',
  '@e965/xlsx':
    'Buffer Deno IE_SaveFile chrome decrypt_agile decrypt_std76 document encrypt_agile getComputedStyle saveAs',
  '@exodus/bytes': 'SharedArrayBuffer TransformStream',
  '@xmldom/xmldom': 'java',
  'base-64': 'define',
  buffer: 'SharedArrayBuffer',
  croner: 'Deno',
  'crypto-js': 'define',
  diff: 'MessageChannel',
  entities: 'Buffer',
  'es-toolkit': 'SharedArrayBuffer',
  'fast-xml-parser': 'Buffer',
  fflate: 'Worker postMessage',
  otpauth: '__GLOBALTHIS__',
  papaparse: 'FileReaderSync define',
  prismjs: 'Element Prism Worker WorkerGlobalScope document',
  pvtsutils: 'Buffer',
  tslib: 'AsyncIterator Iterator SuppressedError',
  'whatwg-fetch': 'define',
  'whatwg-url-minimum': 'Iterator',
};

/** These packages are written for Hermes. */
const NATIVE_PACKAGE_PATTERN =
  /react-native|^(@react-navigation|@shopify)\/|^(metro|react$|scheduler)/;

function getPackageName(sourcePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? sourcePath;
}

interface GlobalRead {
  name: string;
  /** Counted from 0. */
  lineIndex: number;
  column: number;
}

function listGlobalReads(code: string): GlobalRead[] {
  const reads: GlobalRead[] = [];
  traverse(parseSync(code, { configFile: false, sourceType: 'script' })!, {
    Identifier(path) {
      const { name, loc } = path.node;
      if (
        path.isReferenced() &&
        !path.parentPath.isUnaryExpression({ operator: 'typeof' }) &&
        !path.scope.hasBinding(name, true)
      ) {
        reads.push({ name, lineIndex: loc!.start.line - 1, column: loc!.start.column });
      }
    },
  });
  return reads;
}

function isReviewed(name: string, owner: string): boolean {
  return NATIVE_PACKAGE_PATTERN.test(owner) || !!REVIEWED_GLOBALS[owner]?.split(' ').includes(name);
}

/** Lists each global that the phone lacks with the package or file that reads it: `Buffer in yaml`. */
export function listUnreviewedGlobals(bundle: string, payload: SourceMapPayload): string[] {
  const sourceMap = new SourceMap(payload);
  const uses = new Set<string>();
  let firstLineIndex = 0;
  // One module at a time, because the syntax tree of the whole bundle takes gigabytes.
  for (const code of bundle.split(/^(?=__d\()/m)) {
    const missingReads = listGlobalReads(code).filter(({ name }) => !AVAILABLE_GLOBALS.has(name));
    for (const { name, lineIndex, column } of missingReads) {
      const entry = sourceMap.findEntry(firstLineIndex + lineIndex, column);
      const owner = getPackageName('originalSource' in entry ? entry.originalSource : '');
      if (!isReviewed(name, owner)) {
        uses.add(`${name} in ${owner}`);
      }
    }
    firstLineIndex += code.split('\n').length - 1;
  }
  return [...uses];
}
