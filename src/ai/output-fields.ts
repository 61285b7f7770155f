import { createTable } from '../macro/values/table';
import type { Value, ValueObject } from '../macro/values/value';
import { UserError } from '../i18n/user-error';
import type { JsonSchema } from './ai-client';
import { defineObjectSchema } from './portable-schema';

const FIELD_TRAITS = {
  text: { schema: { type: 'string' }, mock: 'Sample' },
  number: { schema: { type: 'number' }, mock: 42.5 },
  integer: { schema: { type: 'integer' }, mock: 42 },
  bool: { schema: { type: 'boolean' }, mock: true },
  date: { schema: { type: 'string', format: 'date' }, mock: '2027-01-11' },
  choice: { schema: { type: 'string' }, mock: 'Sample' },
  list: { schema: { type: 'array', items: { type: 'string' } }, mock: ['Sample'] },
} satisfies Record<string, { schema: JsonSchema; mock: Value }>;

export type FieldType = keyof typeof FIELD_TRAITS;
export const FIELD_TYPES = Object.keys(FIELD_TRAITS) as FieldType[];

/** One row of the schema builder. */
export interface OutputField {
  name: string;
  type: FieldType;
  description?: string;
  /** The values of a choice. */
  options?: string[];
  isRequired: boolean;
}

export function assertUniqueNames(names: string[]): void {
  const name = names.find((candidate, index) => names.indexOf(candidate) !== index);
  if (name !== undefined) {
    throw new UserError('ai.error.duplicateName', { name });
  }
}

export function buildFieldSchemas(fields: OutputField[]): Record<string, JsonSchema> {
  assertUniqueNames(fields.map(({ name }) => name));
  return Object.fromEntries(
    fields.map(({ name, type, description, options = [] }) => [
      name,
      {
        ...FIELD_TRAITS[type].schema,
        ...(type === 'choice' && { enum: options }),
        ...(description && { description }),
      },
    ]),
  );
}

/**
 * No field is required here: constrained decoding would make the model invent a value that the
 * text lacks. completeRecord enforces the required ones afterwards.
 */
export function buildRecordSchema(fields: OutputField[]): JsonSchema {
  return defineObjectSchema(buildFieldSchemas(fields), []);
}

/** Returns exactly the declared fields, with null for a missing optional one. */
export function completeRecord(record: ValueObject, fields: OutputField[]): ValueObject {
  return Object.fromEntries(
    fields.map(({ name, isRequired }) => {
      const value = Object.hasOwn(record, name) && record[name] !== '' ? record[name]! : null;
      if (value === null && isRequired) {
        throw new UserError('ai.error.missingField', { name });
      }
      return [name, value];
    }),
  );
}

export function completeRecords(records: ValueObject[], fields: OutputField[]): Value {
  return createTable(
    fields.map(({ name }) => name),
    records.map((record) => completeRecord(record, fields)),
  );
}

/** storedRows come from a form, so they may be incomplete. */
export function createMockRecord(storedRows: ValueObject[]): ValueObject {
  return Object.fromEntries(
    storedRows.flatMap(({ name, type }) => {
      const fieldType = FIELD_TYPES.find((candidate) => candidate === type) ?? 'text';
      return typeof name === 'string' && name !== '' ? [[name, FIELD_TRAITS[fieldType].mock]] : [];
    }),
  );
}
