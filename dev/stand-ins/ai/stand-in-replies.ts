import { isValueObject, type Value, type ValueObject } from '../../../src/macro/values/value';
import { STAND_IN_DRAFT, STAND_IN_PLAN } from './stand-in-draft';

const DEFAULT_TEXT = 'An answer from the stand-in. No AI model ran.';

/** What a stand-in model answers. json is sent as its text. */
export interface ModelReply {
  text?: string;
  json?: Value;
  stopReason?: 'truncated' | 'refused';
  /** The request is never answered. */
  hangs?: boolean;
  /** Replaces the whole HTTP response. */
  response?: { status: number; headers?: Record<string, string>; body?: Value };
}

function createSampleValue(schema: ValueObject): Value {
  const { type, properties, items, enum: options, anyOf } = schema;
  if (Array.isArray(anyOf)) {
    return createSampleValue(anyOf[0] as ValueObject);
  }
  if (Array.isArray(options)) {
    return options.includes('finish') ? 'finish' : options[0]!;
  }
  if (isValueObject(properties)) {
    return Object.fromEntries(
      Object.entries(properties).map(([name, property]) => [
        name,
        createSampleValue(property as ValueObject),
      ]),
    );
  }
  if (isValueObject(items)) {
    return [createSampleValue(items)];
  }
  return type === 'string' ? 'stand-in' : type === 'boolean' || 1;
}

/** Without a queued reply: fixed text, the Assistant's fixed macro, or a sample of the schema. */
export function getReplyText({ text, json }: ModelReply, schema: ValueObject | undefined): string {
  if (text !== undefined || json !== undefined) {
    return text ?? JSON.stringify(json);
  }
  if (!schema) {
    return DEFAULT_TEXT;
  }
  const properties = schema.properties as ValueObject;
  if ('plan' in properties) {
    return JSON.stringify(STAND_IN_PLAN);
  }
  return JSON.stringify('triggers' in properties ? STAND_IN_DRAFT : createSampleValue(schema));
}
