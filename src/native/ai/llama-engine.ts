import type { CompletionParams, LlamaContext } from 'llama.rn';
import type { LocalCompletion, LocalModelEngine } from '../../platform/ai';

/** llama.rn rejects with this message, and no code, when the prompt alone exceeds n_ctx. */
const CONTEXT_FULL_MESSAGE = 'Context is full';

async function runCompletion(
  context: LlamaContext,
  params: CompletionParams,
): Promise<LocalCompletion> {
  try {
    const result = await context.completion(params);
    const isTruncated = result.context_full || result.truncated || result.stopped_limit;
    return {
      text: result.content || result.text,
      stopReason: isTruncated ? 'truncated' : 'complete',
    };
  } catch (error) {
    if (error instanceof Error && error.message === CONTEXT_FULL_MESSAGE) {
      return { text: '', stopReason: 'inputTooLong' };
    }
    throw error;
  }
}

/** llama.rn works on threads of its own and uses no JavaScript timer, so it runs in the background. */
export const llamaEngine: LocalModelEngine = {
  async loadModel(localPath, contextTokenCount) {
    const { initLlama } = await import('llama.rn');
    // A context shift would silently drop the start of the prompt.
    const context = await initLlama({
      model: localPath,
      n_ctx: contextTokenCount,
      n_parallel: 1,
      ctx_shift: false,
    });
    return {
      generateText: ({ instructions, prompt, schema, maxOutputTokens }) =>
        runCompletion(context, {
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: prompt },
          ],
          n_predict: maxOutputTokens,
          temperature: 0.2,
          enable_thinking: false,
          response_format: schema && { type: 'json_schema', json_schema: { strict: true, schema } },
        }),
      stopGeneration: async () => context.stopCompletion(),
      release: () => context.release(),
    };
  },
};
