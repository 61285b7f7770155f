import type { HttpHeader } from '../../platform/network';
import type { Completion, CompletionRequest } from '../ai-client';

/** Reasoning models count their hidden tokens against this too. */
export const MAX_OUTPUT_TOKENS = 8192;

export interface AiModel {
  id: string;
  label: string;
}

/** One provider's wire format. A read function throws when body has another shape. */
export interface CloudProtocol {
  modelsPath: string;
  /** Matches the fast, inexpensive models, of which the first becomes the default. */
  preferredModelPattern: RegExp;
  listHeaders(apiKey: string): HttpHeader[];
  buildCall(model: string, request: CompletionRequest): { path: string; body: object };
  readCompletion(body: unknown): Completion;
  /** Returns the models that generate text, newest first. */
  readModels(body: unknown): AiModel[];
}
