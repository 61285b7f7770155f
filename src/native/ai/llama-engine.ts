import type { NativeCompletionResult } from 'llama.rn';
import type { LocalCompletion, LocalModelEngine } from '../../platform/ai';

function readStopReason(result: NativeCompletionResult): LocalCompletion['stopReason'] {
  if (result.context_full && result.tokens_predicted === 0) {
    return 'inputTooLong';
  }
  return result.context_full || result.truncated || result.stopped_limit ? 'truncated' : 'complete';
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
      async generateText({ instructions, prompt, schema, maxOutputTokens }) {
        const result = await context.completion({
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: prompt },
          ],
          n_predict: maxOutputTokens,
          temperature: 0.2,
          enable_thinking: false,
          response_format: schema && { type: 'json_schema', json_schema: { strict: true, schema } },
        });
        return { text: result.content || result.text, stopReason: readStopReason(result) };
      },
      stopGeneration: async () => context.stopCompletion(),
      release: () => context.release(),
    };
  },
};
