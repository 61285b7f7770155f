import { getField, type Value, type ValueObject } from '../../macro/values/value';

/** Where an expression looks its names up. */
export interface Scope {
  findValue(name: string): Value | undefined;
}

/** A compiled template or parameter. */
export type Resolver<Result = Value> = (scope: Scope) => Result;

export const EMPTY_SCOPE: Scope = { findValue: () => undefined };

/** Returns a scope in which the fields of values hide the names of scope. */
export function extendScope(scope: Scope, values: ValueObject): Scope {
  return {
    findValue(name) {
      const value = getField(values, name);
      return value === undefined ? scope.findValue(name) : value;
    },
  };
}
