import { mapValues } from 'es-toolkit';
import { getField, isValueObject, type Value, type ValueObject } from '../macro/values/value';

const SCALAR_TYPES: Value[] = ['string', 'number', 'integer', 'boolean'];
/** Each of these widens or redirects a schema, so dropping it could exclude a valid answer. */
const UNSUPPORTED_KEYWORDS = [
  '$ref',
  'anyOf',
  'oneOf',
  'allOf',
  'prefixItems',
  'patternProperties',
];

export function defineObjectSchema(
  properties: Record<string, ValueObject>,
  required = Object.keys(properties),
): ValueObject {
  return { type: 'object', properties, required };
}

function getProperties(schema: ValueObject): Record<string, ValueObject> {
  return (schema.properties ?? {}) as Record<string, ValueObject>;
}

function isRequired({ required }: ValueObject, name: string): boolean {
  return Array.isArray(required) && required.includes(name);
}

function isPortable(schema: Value | undefined): boolean {
  if (!isValueObject(schema) || UNSUPPORTED_KEYWORDS.some((keyword) => keyword in schema)) {
    return false;
  }
  if (schema.type === 'object') {
    const properties = Object.values(getProperties(schema));
    return properties.length > 0 && !schema.additionalProperties && properties.every(isPortable);
  }
  return schema.type === 'array'
    ? isPortable(schema.items)
    : SCALAR_TYPES.includes(schema.type ?? null);
}

function removeConstraints(schema: ValueObject): ValueObject {
  const { type = null, items, enum: options } = schema;
  const properties = getProperties(schema);
  return {
    type,
    ...(options !== undefined && { enum: options }),
    ...(type === 'array' && { items: removeConstraints(items as ValueObject) }),
    ...(type === 'object' && {
      properties: mapValues(properties, removeConstraints),
      required: Object.keys(properties).filter((name) => isRequired(schema, name)),
      additionalProperties: false,
    }),
  };
}

/**
 * Reduces schema to the subset that every provider can enforce while decoding. Returns undefined
 * when there is no such form. The answer is validated against the original either way.
 */
export function simplifySchema(schema: ValueObject): ValueObject | undefined {
  return schema.type === 'object' && isPortable(schema) ? removeConstraints(schema) : undefined;
}

/** OpenAI's strict mode has no optional properties, so those of simpleSchema become nullable. */
export function requireAllProperties(simpleSchema: ValueObject): ValueObject {
  if (simpleSchema.type === 'array') {
    return { ...simpleSchema, items: requireAllProperties(simpleSchema.items as ValueObject) };
  }
  if (simpleSchema.type !== 'object') {
    return simpleSchema;
  }
  const properties = mapValues(getProperties(simpleSchema), (property, name): ValueObject => {
    const strictProperty = requireAllProperties(property);
    return isRequired(simpleSchema, name)
      ? strictProperty
      : { anyOf: [strictProperty, { type: 'null' }] };
  });
  return { ...simpleSchema, properties, required: Object.keys(properties) };
}

/** Reverses requireAllProperties on an answer. */
export function removeOptionalNulls(value: Value, simpleSchema: Value | undefined): Value {
  if (!isValueObject(simpleSchema)) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((item) => removeOptionalNulls(item, simpleSchema.items));
  }
  if (!isValueObject(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name, field]) => field !== null || isRequired(simpleSchema, name))
      .map(([name, field]) => [
        name,
        removeOptionalNulls(field, getField(getProperties(simpleSchema), name)),
      ]),
  );
}
