import { parseJson } from '../formats/json';
import { UserError } from '../i18n/user-error';
import type { Value, ValueObject } from '../macro/values/value';
import { removeOptionalNulls, simplifySchema } from './portable-schema';

const DEFAULT_INSTRUCTIONS = 'You are a step in a phone automation. Reply with the result only.';

export type JsonSchema = ValueObject;

export interface AiImage {
  mimeType: 'image/jpeg';
  base64: string;
}

export interface CompletionOptions {
  /** The system message. Untrusted text belongs in the prompt, never here. */
  instructions?: string;
  images?: AiImage[];
  signal?: AbortSignal;
}

export interface AiClient {
  /** Resolves to text, or with a schema to parsed JSON that validates against it. */
  complete<Result = string>(
    prompt: string,
    schema?: JsonSchema,
    options?: CompletionOptions,
  ): Promise<Result>;
}

export interface CompletionRequest {
  instructions: string;
  prompt: string;
  /** The result of simplifySchema. */
  schema?: JsonSchema;
  images: AiImage[];
}

export interface Completion {
  text: string;
  stopReason: 'complete' | 'truncated' | 'refused' | 'inputTooLong' | 'malformed';
}

export type GenerateText = (
  request: CompletionRequest,
  signal?: AbortSignal,
) => Promise<Completion>;

/** The model answered, but not in the requested form. */
export class InvalidOutputError extends UserError {}

export function describeSchema(schema: JsonSchema): string {
  return `Reply with JSON only, matching this JSON Schema: ${JSON.stringify(schema)}`;
}

export async function validateOutput(value: Value, schema: JsonSchema): Promise<void> {
  const { listSchemaViolations } = await import('../formats/json-schema');
  const violations = listSchemaViolations(value, schema);
  if (violations.length > 0) {
    throw new InvalidOutputError('ai.error.schemaMismatch', {
      detail: violations.slice(0, 3).join(' '),
    });
  }
}

function parseOutput(text: string): Value {
  try {
    return parseJson(text);
  } catch {
    throw new InvalidOutputError('ai.error.malformed');
  }
}

/** Adds what every provider shares: stop reasons, JSON parsing and validation. */
export function createAiClient(generateText: GenerateText): AiClient {
  return {
    async complete<Result>(prompt: string, schema?: JsonSchema, options: CompletionOptions = {}) {
      const { instructions = DEFAULT_INSTRUCTIONS, images = [], signal } = options;
      const simpleSchema = schema && simplifySchema(schema);
      const { text, stopReason } = await generateText(
        {
          // Constrained decoding does not show the schema to a local model, and omits its bounds.
          instructions: schema ? `${instructions}\n${describeSchema(schema)}` : instructions,
          prompt,
          schema: simpleSchema,
          images,
        },
        signal,
      );
      if (stopReason !== 'complete') {
        throw new UserError(`ai.error.${stopReason}`);
      }
      if (text.trim() === '') {
        throw new InvalidOutputError('ai.error.malformed');
      }
      if (!schema) {
        return text.trim() as Result;
      }
      const parsed = parseOutput(text);
      const value = simpleSchema ? removeOptionalNulls(parsed, simpleSchema) : parsed;
      await validateOutput(value, schema);
      return value as Result;
    },
  };
}
