import { isScalar, LineCounter, parseAllDocuments, stringify, visit, type Document } from 'yaml';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';
import { removeCodeFence } from './code-fence';
import { isIdentifierText } from './number-text';

/** The library's bound on alias expansion, weighted by the aliases that an anchor itself holds. */
const MAX_ALIAS_COUNT = 10_000;

function convertDocument(document: Document.Parsed, lineCounter: LineCounter): Value {
  const createSyntaxError = (offset: number, detail: string): UserError =>
    new UserError('dataError.yamlSyntax', { lineNumber: lineCounter.linePos(offset).line, detail });

  const [error] = document.errors;
  if (error) {
    throw createSyntaxError(error.pos[0], error.message);
  }
  visit(document, {
    // The library's own check for repeated keys takes quadratic time.
    Map(_key, map) {
      const names = new Set<string | undefined>();
      for (const key of map.items.map((pair) => pair.key).filter(isScalar)) {
        if (names.has(key.source) && key.source !== '<<') {
          throw new UserError('dataError.yamlDuplicateKey', {
            name: key.source ?? '',
            lineNumber: lineCounter.linePos(key.range?.[0] ?? 0).line,
          });
        }
        names.add(key.source);
      }
    },
    Scalar(_key, scalar) {
      const { value, source = '' } = scalar;
      if (typeof value === 'number' && (!Number.isFinite(value) || isIdentifierText(source))) {
        scalar.value = source;
      }
    },
  });
  try {
    return document.toJS({ maxAliasCount: MAX_ALIAS_COUNT }) as Value;
  } catch (aliasError) {
    throw new UserError('dataError.yamlAlias', { detail: (aliasError as Error).message });
  }
}

/** Several documents give a list. Leading zeros, long ids and dates stay text. */
export function parseYaml(source: string): Value {
  const lineCounter = new LineCounter();
  const values = parseAllDocuments(
    removeCodeFence(source)
      .replace(/^\uFEFF/, '')
      .replace(/\r\n?/g, '\n'),
    {
      schema: 'core',
      merge: true,
      resolveKnownTags: false,
      uniqueKeys: false,
      prettyErrors: false,
      logLevel: 'error',
      lineCounter,
    },
  )
    .map((document) => convertDocument(document, lineCounter))
    .filter((value) => value !== null);
  return values.length > 1 ? values : (values[0] ?? null);
}

/** Quotes text such as `no` and `07:30`, which YAML 1.1 readers take for other types. */
export function formatYaml(value: Value, indentSize: number): string {
  return stringify(value, {
    indent: indentSize,
    lineWidth: 0,
    aliasDuplicateObjects: false,
    compat: 'yaml-1.1',
  });
}
