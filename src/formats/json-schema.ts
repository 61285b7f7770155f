import { Validator, type Schema } from '@cfworker/json-schema';
import { compilePattern } from '../engine/expressions/pattern';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';

/** Bounds a schema whose references multiply the work. */
const MAX_EVALUATION_COUNT = 2_000_000;

/** Returns one line for each violation, such as `#/age: …`. Patterns run on the linear-time engine. */
export function listSchemaViolations(value: Value, schema: Value): string[] {
  try {
    const { errors } = new Validator(schema as Schema, {
      shortCircuit: false,
      maxErrors: 100,
      maxEvaluations: MAX_EVALUATION_COUNT,
      regExp: (pattern) => compilePattern(pattern),
    }).validate(value);
    // A failed child also reports each of its parents, which adds nothing.
    return errors
      .filter(
        ({ keywordLocation }) =>
          !errors.some((other) => other.keywordLocation.startsWith(`${keywordLocation}/`)),
      )
      .map(({ instanceLocation, error }) => `${instanceLocation}: ${error}`);
  } catch (error) {
    throw new UserError('dataError.jsonSchema', { detail: (error as Error).message });
  }
}
