import { convertToText } from '../../macro/values/conversion';
import { isValueObject, setField, type Value, type ValueObject } from '../../macro/values/value';
import { applyFilter, UploadFile, type TemplateValue } from './filters';

export interface TemplateScope {
  /** An empty optional value is undefined. */
  values: Record<string, TemplateValue | undefined>;
  timeZone: string;
}

type Encoder = (text: string, placeholder: { name: string; filters: string[] }) => string;

const PLACEHOLDER_PATTERN = /\{(\$?\w+(?:\|[^{}|]+)*)\}/;
const SINGLE_PLACEHOLDER_PATTERN = new RegExp(`^${PLACEHOLDER_PATTERN.source}$`);

export function extendScope(scope: TemplateScope, values: TemplateScope['values']): TemplateScope {
  return { ...scope, values: { ...scope.values, ...values } };
}

export function listPlaceholderNames(text: string): string[] {
  return text
    .split(PLACEHOLDER_PATTERN)
    .filter((_part, index) => index % 2 === 1)
    .map((source) => source.split('|')[0]!);
}

function resolvePlaceholder(source: string, scope: TemplateScope): TemplateValue | undefined {
  const [name = '', ...filters] = source.split('|');
  const value = scope.values[name] ?? undefined;
  return value === undefined
    ? undefined
    : filters.reduce<TemplateValue>(
        (input, filter) => applyFilter(input, filter, scope.timeZone),
        value,
      );
}

function convertFileToName(value: TemplateValue | undefined): Value | undefined {
  return value instanceof UploadFile ? value.details.fileName : value;
}

/** Returns undefined when a placeholder has no value. Values are substituted once. */
export function renderText(
  template: string,
  scope: TemplateScope,
  encode: Encoder = (text) => text,
): string | undefined {
  const parts = template.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) {
      return part;
    }
    const [name = '', ...filters] = part.split('|');
    const value = convertFileToName(resolvePlaceholder(part, scope));
    return value === undefined ? undefined : encode(convertToText(value), { name, filters });
  });
  return parts.includes(undefined) ? undefined : parts.join('');
}

/** Returns the file when template is exactly the placeholder of one. */
export function findFile(
  template: Value | undefined,
  scope: TemplateScope,
): UploadFile | undefined {
  const source = typeof template === 'string' && SINGLE_PLACEHOLDER_PATTERN.exec(template)?.[1];
  const value = source ? resolvePlaceholder(source, scope) : undefined;
  return value instanceof UploadFile ? value : undefined;
}

export function isEmpty(value: TemplateValue | undefined): boolean {
  return !value || (typeof value === 'object' && Object.keys(value).length === 0);
}

function isDynamic(template: Value): boolean {
  const source = JSON.stringify(template);
  return PLACEHOLDER_PATTERN.test(source) || /"\$(each|if)":/.test(source);
}

/** True when templates hold placeholders and none of those has a value. */
function isUnfilled(templates: Value[], scope: TemplateScope): boolean {
  const dynamicTemplates = templates.filter(isDynamic);
  return (
    dynamicTemplates.length > 0 &&
    dynamicTemplates.every((template) => renderValue(template, scope) === undefined)
  );
}

function renderEach(name: string, template: Value, scope: TemplateScope): Value | undefined {
  const source = scope.values[name];
  if (source === undefined) {
    return undefined;
  }
  const isRecord = isValueObject(source) && !(source instanceof UploadFile);
  const entries = Object.entries(isRecord || Array.isArray(source) ? source : [source]);
  return entries
    .map(([$key, $item]) => renderValue(template, extendScope(scope, { $key, $item })))
    .filter((item) => item !== undefined);
}

function formatAsciiJson(value: Value): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Renders each member and leaves out those without a value. */
export function renderObject(template: ValueObject, scope: TemplateScope): ValueObject {
  const object: ValueObject = {};
  for (const [keyTemplate, memberTemplate] of Object.entries(template)) {
    const key = renderText(keyTemplate, scope);
    const value = renderValue(memberTemplate, scope);
    if (key === '...') {
      Object.entries(isValueObject(value) ? value : {}).forEach((entry) =>
        setField(object, ...entry),
      );
    } else if (key !== undefined && value !== undefined) {
      setField(object, key, value);
    }
  }
  return object;
}

function renderDirectiveOrObject(template: ValueObject, scope: TemplateScope): Value | undefined {
  if (typeof template.$each === 'string') {
    return renderEach(template.$each, template.as ?? '{$item}', scope);
  }
  if (typeof template.$if === 'string') {
    const branch = isEmpty(scope.values[template.$if]) ? template.else : template.then;
    return branch === undefined ? undefined : renderValue(branch, scope);
  }
  if (template.$json !== undefined) {
    const value = renderValue(template.$json, scope);
    return value === undefined ? undefined : formatAsciiJson(value);
  }
  return isUnfilled(Object.values(template), scope) ? undefined : renderObject(template, scope);
}

/** Returns undefined for a template that is to be left out. */
export function renderValue(template: Value, scope: TemplateScope): Value | undefined {
  if (typeof template === 'string') {
    const source = SINGLE_PLACEHOLDER_PATTERN.exec(template)?.[1];
    return source
      ? convertFileToName(resolvePlaceholder(source, scope))
      : renderText(template, scope);
  }
  if (Array.isArray(template)) {
    return isUnfilled(template, scope)
      ? undefined
      : template.map((item) => renderValue(item, scope)).filter((item) => item !== undefined);
  }
  return isValueObject(template) ? renderDirectiveOrObject(template, scope) : template;
}
