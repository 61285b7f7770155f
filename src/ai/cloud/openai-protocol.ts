import { z } from 'zod';
import { requireAllProperties } from '../portable-schema';
import { MAX_OUTPUT_TOKENS, type CloudProtocol } from './cloud-protocol';

/** The list has no capabilities, so other kinds of model are told by their names. */
const NON_TEXT_MODEL_PATTERN =
  /audio|realtime|transcribe|tts|image|embedding|moderation|search|instruct/;

const responseSchema = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  output: z.array(
    z.object({
      type: z.string(),
      content: z.array(z.object({ type: z.string(), text: z.string().optional() })).nullish(),
    }),
  ),
});
const modelsSchema = z.object({ data: z.array(z.object({ id: z.string(), created: z.number() })) });

export const openAiProtocol: CloudProtocol = {
  modelsPath: '/v1/models',
  preferredModelPattern: /^gpt-[\d.]+-mini$/,
  listHeaders: (apiKey) => [['Authorization', `Bearer ${apiKey}`]],
  buildCall: (model, { instructions, prompt, schema, images }) => ({
    path: '/v1/responses',
    body: {
      model,
      instructions,
      store: false,
      max_output_tokens: MAX_OUTPUT_TOKENS,
      input: [
        {
          role: 'user',
          content: [
            ...images.map(({ mimeType, base64 }) => ({
              type: 'input_image',
              detail: 'auto',
              image_url: `data:${mimeType};base64,${base64}`,
            })),
            { type: 'input_text', text: prompt },
          ],
        },
      ],
      text: schema && {
        format: {
          type: 'json_schema',
          name: 'result',
          strict: true,
          schema: requireAllProperties(schema),
        },
      },
    },
  }),
  readCompletion(body) {
    const { status, incomplete_details: details, output } = responseSchema.parse(body);
    const parts = output.flatMap(({ type, content }) => (type === 'message' && content) || []);
    const text = parts.map((part) => part.text ?? '').join('');
    if (details?.reason === 'content_filter' || parts.some(({ type }) => type === 'refusal')) {
      return { text, stopReason: 'refused' };
    }
    if (status === 'incomplete') {
      return { text, stopReason: 'truncated' };
    }
    return { text, stopReason: status === 'completed' ? 'complete' : 'malformed' };
  },
  readModels: (body) =>
    modelsSchema
      .parse(body)
      .data.filter(({ id }) => /^(ft:)?(gpt-|o\d)/.test(id) && !NON_TEXT_MODEL_PATTERN.test(id))
      .sort((first, second) => second.created - first.created)
      .map(({ id }) => ({ id, label: id })),
};
