export type Value = string | number | boolean | null | Value[] | ValueObject;
export interface ValueObject {
  [key: string]: Value;
}

export const VALUE_TYPES = ['text', 'number', 'bool', 'list', 'table', 'json'] as const;
export type ValueType = (typeof VALUE_TYPES)[number];

export const VARIABLE_NAME_PATTERN = /^[A-Za-z_]\w{0,39}$/;
/** Names that the engine provides. A macro reads them and cannot assign them. */
export const RESERVED_NAMES = [
  'loop',
  'trigger',
  'error',
  'secret',
  'switch',
  'true',
  'false',
  'null',
  'this',
];

export function isValueObject(value: unknown): value is ValueObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads an own field, so that a user's key such as `constructor` never reaches the prototype. */
export function getField(object: ValueObject, key: string): Value | undefined {
  return Object.hasOwn(object, key) ? object[key] : undefined;
}

/** Writes an own field, also for the key `__proto__`. */
export function setField(object: ValueObject, key: string, value: Value): void {
  if (key === '__proto__') {
    Object.defineProperty(object, key, {
      value,
      enumerable: true,
      writable: true,
      configurable: true,
    });
  } else {
    object[key] = value;
  }
}
