import { z } from 'zod';
import type { Completion } from '../ai-client';
import { MAX_OUTPUT_TOKENS, type CloudProtocol } from './cloud-protocol';

const NON_TEXT_MODEL_PATTERN = /tts|image|audio|live/;
const STOP_REASONS: Record<string, Completion['stopReason']> = {
  STOP: 'complete',
  MAX_TOKENS: 'truncated',
  CONTINUATION: 'truncated',
  SAFETY: 'refused',
  RECITATION: 'refused',
  LANGUAGE: 'refused',
  BLOCKLIST: 'refused',
  PROHIBITED_CONTENT: 'refused',
  SPII: 'refused',
};

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const responseSchema = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z
    .array(
      z.object({
        finishReason: z.string(),
        content: z.object({ parts: z.array(partSchema).optional() }).optional(),
      }),
    )
    .optional(),
});
const modelsSchema = z.object({
  models: z.array(
    z.object({
      name: z.string(),
      displayName: z.string().optional(),
      supportedGenerationMethods: z.array(z.string()).default([]),
    }),
  ),
});

export const geminiProtocol: CloudProtocol = {
  modelsPath: '/v1/models?pageSize=1000',
  preferredModelPattern: /^gemini-[\d.]+-flash$/,
  listHeaders: (apiKey) => [['x-goog-api-key', apiKey]],
  buildCall: (model, { instructions, prompt, schema, images }) => ({
    path: `/v1/models/${encodeURIComponent(model)}:generateContent`,
    body: {
      store: false,
      systemInstruction: { parts: [{ text: instructions }] },
      contents: [
        {
          role: 'user',
          parts: [
            ...images.map(({ mimeType, base64 }) => ({ inlineData: { mimeType, data: base64 } })),
            { text: prompt },
          ],
        },
      ],
      generationConfig: {
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        ...(schema && { responseMimeType: 'application/json', responseJsonSchema: schema }),
      },
    },
  }),
  readCompletion(body) {
    const { promptFeedback, candidates: [candidate] = [] } = responseSchema.parse(body);
    if (!candidate) {
      return { text: '', stopReason: promptFeedback?.blockReason ? 'refused' : 'malformed' };
    }
    const parts = candidate.content?.parts ?? [];
    return {
      text: parts.map(({ text, thought }) => (thought ? '' : text)).join(''),
      stopReason: STOP_REASONS[candidate.finishReason] ?? 'malformed',
    };
  },
  readModels: (body) =>
    modelsSchema
      .parse(body)
      .models.filter(
        ({ name, supportedGenerationMethods }) =>
          supportedGenerationMethods.includes('generateContent') &&
          !NON_TEXT_MODEL_PATTERN.test(name),
      )
      .map(({ name, displayName }) => ({
        id: name.replace(/^models\//, ''),
        label: displayName ?? name,
      }))
      .sort((first, second) => second.id.localeCompare(first.id)),
};
