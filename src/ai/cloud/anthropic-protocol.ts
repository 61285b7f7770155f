import { z } from 'zod';
import type { Completion } from '../ai-client';
import { MAX_OUTPUT_TOKENS, type CloudProtocol } from './cloud-protocol';

const API_VERSION = '2026-10-21';
const STOP_REASONS: Record<string, Completion['stopReason']> = {
  end_turn: 'complete',
  stop_sequence: 'complete',
  max_tokens: 'truncated',
  model_context_window_exceeded: 'truncated',
  refusal: 'refused',
};

const responseSchema = z.object({
  stop_reason: z.string(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});
const modelsSchema = z.object({
  data: z.array(
    z.object({ id: z.string(), display_name: z.string(), lifecycle: z.string().optional() }),
  ),
});

/** The Messages API keeps no conversation, and has no storage option to turn off. */
export const anthropicProtocol: CloudProtocol = {
  modelsPath: '/v1/models?limit=1000',
  preferredModelPattern: /haiku/,
  listHeaders: (apiKey) => [
    ['Authorization', `Bearer ${apiKey}`],
    ['anthropic-version', API_VERSION],
  ],
  buildCall: (model, { instructions, prompt, schema, images }) => ({
    path: '/v1/messages',
    body: {
      model,
      system: instructions,
      max_tokens: MAX_OUTPUT_TOKENS,
      messages: [
        {
          role: 'user',
          content: [
            ...images.map(({ mimeType, base64 }) => ({
              type: 'image',
              source: { type: 'base64', media_type: mimeType, data: base64 },
            })),
            { type: 'text', text: prompt },
          ],
        },
      ],
      output_config: schema && { format: { type: 'json_schema', schema } },
    },
  }),
  readCompletion(body) {
    const { stop_reason: stopReason, content } = responseSchema.parse(body);
    return {
      text: content.map(({ type, text }) => (type === 'text' ? text : '')).join(''),
      stopReason: STOP_REASONS[stopReason] ?? 'malformed',
    };
  },
  readModels: (body) =>
    modelsSchema
      .parse(body)
      .data.filter(({ lifecycle }) => lifecycle !== 'retired')
      .map(({ id, display_name: label }) => ({ id, label })),
};
