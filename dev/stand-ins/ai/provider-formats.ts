import type { CloudProviderId } from '../../../src/platform/ai';
import type { ModelReply } from './stand-in-replies';

interface ProviderFormat {
  /** The path of the response schema in a request body. */
  schemaPath: string;
  models: object;
  badKey: NonNullable<ModelReply['response']>;
  formatCompletion(text: string, stopReason: ModelReply['stopReason']): object;
}

/** Response bodies, after the types of each provider's SDK. */
export const PROVIDER_FORMATS: Record<CloudProviderId, ProviderFormat> = {
  openai: {
    schemaPath: 'text.format.schema',
    models: {
      data: [
        { id: 'gpt-stand-in-large', created: 2 },
        { id: 'text-embedding-stand-in', created: 4 },
        { id: 'gpt-stand-in', created: 3 },
      ],
    },
    badKey: { status: 401, body: { error: { code: 'invalid_api_key', message: 'Incorrect key' } } },
    formatCompletion: (text, stopReason) => ({
      status: stopReason === 'truncated' ? 'incomplete' : 'completed',
      incomplete_details: stopReason === 'truncated' ? { reason: 'max_output_tokens' } : null,
      output: [
        { type: 'reasoning', summary: [] },
        {
          type: 'message',
          content: [
            stopReason === 'refused'
              ? { type: 'refusal', refusal: text }
              : { type: 'output_text', text },
          ],
        },
      ],
    }),
  },
  anthropic: {
    schemaPath: 'output_config.format.schema',
    models: {
      has_more: false,
      data: [
        { id: 'claude-stand-in', display_name: 'Claude stand-in', lifecycle: 'active' },
        { id: 'claude-stand-in-large', display_name: 'Claude stand-in large', lifecycle: 'active' },
        { id: 'claude-stand-in-old', display_name: 'Claude stand-in old', lifecycle: 'retired' },
      ],
    },
    badKey: { status: 401, body: { error: { type: 'authentication_error', message: 'Invalid' } } },
    formatCompletion: (text, stopReason) => ({
      stop_reason: { truncated: 'max_tokens', refused: 'refusal', none: 'end_turn' }[
        stopReason ?? 'none'
      ],
      content: [
        { type: 'thinking', thinking: 'Not part of the answer.' },
        { type: 'text', text },
      ],
    }),
  },
  gemini: {
    schemaPath: 'generationConfig.responseJsonSchema',
    models: {
      models: [
        { name: 'models/gemini-stand-in', supportedGenerationMethods: ['generateContent'] },
        { name: 'models/gemini-large-stand-in', supportedGenerationMethods: ['generateContent'] },
        { name: 'models/embedding-stand-in', supportedGenerationMethods: ['embedContent'] },
      ],
    },
    badKey: {
      status: 400,
      body: { error: { code: 400, message: 'Invalid', details: [{ reason: 'API_KEY_INVALID' }] } },
    },
    formatCompletion: (text, stopReason) => ({
      candidates: [
        {
          finishReason: { truncated: 'MAX_TOKENS', refused: 'SAFETY', none: 'STOP' }[
            stopReason ?? 'none'
          ],
          content: { parts: [{ text: 'Not part of the answer.', thought: true }, { text }] },
        },
      ],
    }),
  },
};
