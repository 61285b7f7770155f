import { convertToText } from '../../macro/values/conversion';
import { getField, isValueObject, type Value } from '../../macro/values/value';
import { renderText, type TemplateScope } from '../requests/template';

export interface PathSegment {
  key: string;
  /** The key was quoted or came from a value, so `*` and `=` have no meaning in it. */
  isLiteral: boolean;
}

/** `url ?? uri` names two paths, of which the first with a value counts. */
export function listAlternativePaths(path: string): string[] {
  return path.split(' ?? ');
}

export function parsePath(path: string, scope?: TemplateScope): PathSegment[] {
  return [...path.matchAll(/\["([^"]*)"\]|(?:\{[^{}]*\}|[^.[\]])+/g)].map(([source, quotedKey]) => {
    const key = quotedKey ?? source;
    return {
      key: scope ? (renderText(key, scope) ?? '') : key,
      isLiteral: quotedKey !== undefined || /^\{[^=]*$/.test(source),
    };
  });
}

function readSegment(value: Value, { key, isLiteral }: PathSegment): Value | undefined {
  if (typeof value !== 'object' || value === null) {
    // An XML element without attributes is its own text.
    return key === '$text' ? value : undefined;
  }
  if (!isLiteral && key === '$first') {
    return Object.values(value)[0];
  }
  if (!isLiteral && key.includes('=')) {
    const [fieldName = '', expected = ''] = key.split('=');
    return [value]
      .flat()
      .find(
        (item) =>
          isValueObject(item) &&
          convertToText(getField(item, fieldName) ?? '').toLowerCase() === expected.toLowerCase(),
      );
  }
  if (Array.isArray(value)) {
    return /^-?\d+$/.test(key) ? value.at(Number(key)) : undefined;
  }
  return getField(value, key);
}

function readSegments(value: Value | undefined, segments: PathSegment[]): Value | undefined {
  const [segment, ...remaining] = segments;
  if (value === undefined || !segment) {
    return value;
  }
  if (segment.key === '*' && !segment.isLiteral) {
    return (typeof value === 'object' && value !== null ? Object.values(value) : [])
      .map((item) => readSegments(item, remaining))
      .filter((item) => item !== undefined);
  }
  return readSegments(readSegment(value, segment), remaining);
}

/** Returns undefined when value has nothing at path. docs/connectors.md has the syntax. */
export function readPath(value: Value, path: string, scope?: TemplateScope): Value | undefined {
  return listAlternativePaths(path)
    .map((alternative) => readSegments(value, parsePath(alternative, scope)))
    .find((result) => result !== undefined);
}

/** Lists each value that a `*` in path selects, or else the one value at path. */
export function readPathMatches(value: Value, path: string): Value[] {
  const result = readPath(value, path);
  if (result === undefined) {
    return [];
  }
  return path.split('.').includes('*') && Array.isArray(result) ? result : [result];
}
