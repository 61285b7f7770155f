import { LIMITS } from '../../macro/limits';
import { convertToText } from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import { createValueTooLargeError } from '../../macro/values/value-copy';
import { compileExpression, type CompiledExpression } from './expression';
import type { Resolver } from './scope';

export type TemplateSegment =
  { type: 'literal'; text: string } | { type: 'expression'; source: string };

/** A resolved segment. Encoders escape the values and leave the user's literal text alone. */
export type ResolvedSegment = { type: 'literal'; text: string } | { type: 'value'; value: Value };

// Braces occur in an expression only inside quotes, so `{{"{{"}}` writes two literal braces.
const EXPRESSION_PATTERN = /\{\{((?:"[^"\n]*"|'[^'\n]*'|[^{}"'])*)\}\}/g;

export function parseTemplate(template: string): TemplateSegment[] {
  return template.split(EXPRESSION_PATTERN).flatMap((text, index): TemplateSegment[] => {
    if (index % 2 === 1) {
      return [{ type: 'expression', source: text.trim() }];
    }
    return text === '' ? [] : [{ type: 'literal', text }];
  });
}

/** Lists the source of each expression in the strings of a stored value, at any depth. */
export function listExpressionSources(stored: Value): string[] {
  if (typeof stored === 'string') {
    return parseTemplate(stored).flatMap((segment) =>
      segment.type === 'expression' ? [segment.source] : [],
    );
  }
  return typeof stored === 'object' && stored !== null
    ? Object.values(stored).flatMap(listExpressionSources)
    : [];
}

export function hasTemplate(stored: Value): boolean {
  if (typeof stored === 'string') {
    return stored.search(EXPRESSION_PATTERN) >= 0;
  }
  return typeof stored === 'object' && stored !== null && Object.values(stored).some(hasTemplate);
}

export function compileExpressions(stored: Value): CompiledExpression[] {
  return listExpressionSources(stored).map(compileExpression);
}

/** Compiles a template whose values the caller encodes for a URL, a path, JSON, SQL or a shell. */
export function compileSegments(template: string): Resolver<ResolvedSegment[]> {
  const resolvers = parseTemplate(template).map((segment): Resolver<ResolvedSegment> => {
    if (segment.type === 'literal') {
      return () => segment;
    }
    const { resolve } = compileExpression(segment.source);
    return (scope) => ({ type: 'value', value: resolve(scope) });
  });
  return (scope) => resolvers.map((resolve) => resolve(scope));
}

/** A template that is exactly one expression keeps the type of its value; any other gives text. */
export function compileTemplate(template: string): Resolver {
  if (!hasTemplate(template)) {
    return () => template;
  }
  const resolvers = parseTemplate(template).map((segment): Resolver =>
    segment.type === 'literal' ? () => segment.text : compileExpression(segment.source).resolve,
  );
  if (resolvers.length === 1) {
    return resolvers[0]!;
  }
  return (scope) => {
    let text = '';
    for (const resolve of resolvers) {
      text += convertToText(resolve(scope));
      if (text.length > LIMITS.valueBytes) {
        throw createValueTooLargeError();
      }
    }
    return text;
  };
}

/** Compiles each string in a stored value as a template. Substituted text is never parsed again. */
export function compileStoredValue(stored: Value): Resolver {
  if (typeof stored === 'string') {
    return compileTemplate(stored);
  }
  if (Array.isArray(stored)) {
    const items = stored.map(compileStoredValue);
    return (scope) => items.map((resolve) => resolve(scope));
  }
  if (isValueObject(stored)) {
    const fields = Object.entries(stored).map(
      ([key, field]) => [key, compileStoredValue(field)] as const,
    );
    return (scope) => Object.fromEntries(fields.map(([key, resolve]) => [key, resolve(scope)]));
  }
  return () => stored;
}
