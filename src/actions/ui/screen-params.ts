import { z } from 'zod/mini';
import type { ScreenPoint, ScreenRegion } from '../../automation/geometry';
import {
  createTextSelector,
  getSelectorLabel,
  selectorSchema,
  type ElementAttributes,
  type Selector,
} from '../../automation/selector';
import { compilePattern, escapePattern } from '../../engine/expressions/pattern';
import type { Resolver } from '../../engine/expressions/scope';
import {
  compileSegments,
  compileStoredValue,
  hasTemplate,
} from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import type { SentencePart } from '../../macro/sentence';
import { convertToNumber, convertToText, createValueError } from '../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../macro/values/value';
import { defineParam, describeTemplate, type KindOptions } from '../params';

const coordinateSpaceSchema = z.object({
  unit: z.optional(z.enum(['pixels', 'percent'])),
  screenSize: z.optional(
    z.object({ width: z.number().check(z.positive()), height: z.number().check(z.positive()) }),
  ),
});

function parsePoint(value: Value): ScreenPoint {
  const space = coordinateSpaceSchema.safeParse(value);
  if (!isValueObject(value) || !space.success || value.x === undefined || value.y === undefined) {
    throw createValueError('screen.error.notPoint', value);
  }
  return { ...space.data, x: convertToNumber(value.x), y: convertToNumber(value.y) };
}

function parseRegion(value: Value): ScreenRegion {
  if (!isValueObject(value) || value.width === undefined || value.height === undefined) {
    throw createValueError('screen.error.notRegion', value);
  }
  const width = convertToNumber(value.width);
  const height = convertToNumber(value.height);
  if (width <= 0 || height <= 0) {
    throw createValueError('screen.error.notRegion', value);
  }
  return { ...parsePoint(value), width, height };
}

function formatPair(stored: ValueObject, names: string[], separator: string): string {
  const suffix = stored.unit === 'percent' ? '%' : '';
  return names.map((name) => convertToText(stored[name] ?? '') + suffix).join(separator);
}

/** Stored as a ScreenPoint whose x and y may be templates, or as a variable with x and y. */
export function definePointParam(options: KindOptions = {}): ParamDefinition<ScreenPoint> {
  return defineParam(
    'point',
    { labelKey: 'screen.param.point' as const, ...options },
    {
      parseValue: parsePoint,
      describeValue: (stored) =>
        describeTemplate(isValueObject(stored) ? formatPair(stored, ['x', 'y'], ', ') : stored),
    },
  );
}

/** Stored as a ScreenRegion whose numbers may be templates, or as a variable that holds one. */
export function defineRegionParam(options: KindOptions = {}): ParamDefinition<ScreenRegion> {
  return defineParam(
    'region',
    { labelKey: 'screen.param.region' as const, ...options },
    {
      parseValue: parseRegion,
      describeValue: (stored) =>
        describeTemplate(
          isValueObject(stored)
            ? `${formatPair(stored, ['width', 'height'], ' × ')} (${formatPair(stored, ['x', 'y'], ', ')})`
            : stored,
        ),
    },
  );
}

/** Substitutes the templates of source. In a regular expression a variable matches literally. */
export function compileSearchText(source: string, isRegex: boolean): Resolver<string> {
  if (isRegex && !hasTemplate(source)) {
    compilePattern(source);
  }
  const resolveSegments = compileSegments(source);
  return (scope) => {
    const searchText = resolveSegments(scope)
      .map((segment) => {
        if (segment.type === 'literal') {
          return segment.text;
        }
        const text = convertToText(segment.value);
        return isRegex ? escapePattern(text) : text;
      })
      .join('');
    // Empty text would match every element.
    if (searchText.trim() === '') {
      throw new UserError('screen.error.emptySearchText');
    }
    return searchText;
  };
}

function compileAttributes<Attributes extends ElementAttributes>(
  attributes: Attributes,
): Resolver<Attributes> {
  const resolvers = (['text', 'description', 'resourceId', 'className'] as const).flatMap(
    (name) => {
      const source = attributes[name];
      const isRegex =
        attributes.matchMode === 'regex' && (name === 'text' || name === 'description');
      return source ? [{ name, resolve: compileSearchText(source, isRegex) }] : [];
    },
  );
  return (scope) => ({
    ...attributes,
    ...Object.fromEntries(resolvers.map(({ name, resolve }) => [name, resolve(scope)])),
  });
}

/** Accepts a Selector, the criteria of a single alternative, or the element's text. */
export function parseSelector(value: Value): Selector {
  if (!isValueObject(value)) {
    const text = convertToText(value);
    if (text.trim() === '') {
      throw new UserError('screen.error.emptySearchText');
    }
    return createTextSelector(text);
  }
  const { data } = selectorSchema.safeParse(
    'alternatives' in value ? value : { alternatives: [value] },
  );
  const isUsable = data?.alternatives.every((criteria) =>
    Object.entries(criteria).some(([name, field]) => name !== 'matchMode' && field !== ''),
  );
  if (!data || data.alternatives.length === 0 || !isUsable) {
    throw new UserError('screen.error.notSelector');
  }
  return data;
}

function compileSelector(stored: Value): Resolver<Selector> {
  if (!isValueObject(stored)) {
    const resolveValue = compileStoredValue(stored);
    return (scope) => parseSelector(resolveValue(scope));
  }
  const selector = parseSelector(stored);
  const alternatives = selector.alternatives.map((criteria) => {
    const resolveCriteria = compileAttributes(criteria);
    const { anchor } = criteria;
    const resolveAnchor = compileAttributes(anchor?.criteria ?? {});
    return ((scope) => ({
      ...resolveCriteria(scope),
      anchor: anchor && { ...anchor, criteria: resolveAnchor(scope) },
    })) satisfies typeof resolveCriteria;
  });
  return (scope) => ({ ...selector, alternatives: alternatives.map((resolve) => resolve(scope)) });
}

function describeSelector(stored: Value): SentencePart[] {
  const { data } = selectorSchema.safeParse(
    isValueObject(stored) && !('alternatives' in stored) ? { alternatives: [stored] } : stored,
  );
  const label = data ? getSelectorLabel(data) : convertToText(stored);
  return describeTemplate(hasTemplate(label) ? label : translate('param.quoted', { text: label }));
}

/** Stored in a form that parseSelector accepts. Its texts may hold templates. */
export function defineElementParam(options: KindOptions = {}): ParamDefinition<Selector> {
  return defineParam(
    'element',
    { labelKey: 'screen.param.element' as const, ...options },
    { compileValue: compileSelector, describeValue: describeSelector },
  );
}

/**
 * Stored as `{ packageName, label }` by the control; a package name, a label or a template is
 * accepted as text. Resolves to the package name or that text, for findApp.
 */
export function defineAppParam(options: KindOptions = {}): ParamDefinition<string> {
  return defineParam(
    'app',
    { labelKey: 'screen.param.app' as const, ...options },
    {
      parseValue: (value) =>
        convertToText(isValueObject(value) ? (value.packageName ?? '') : value).trim(),
      describeValue: (stored) =>
        describeTemplate(isValueObject(stored) ? stored.label || stored.packageName || '' : stored),
    },
  );
}
