import type { ModelReply } from './stand-in-replies';

function createErrorReply(status: number, error: Record<string, string> = {}): ModelReply {
  const body = { error: { message: `Status ${status}`, ...error } };
  return { response: { status, headers: { 'retry-after': '2' }, body } };
}

/** Replies for AiServer.setReplies. Each list covers one completion, with its retry. */
export const PROVIDER_FAILURES = {
  rateLimitThenSuccess: [createErrorReply(429), { text: 'Hello' }],
  serverError: [createErrorReply(500), createErrorReply(503)],
  quotaExhausted: [createErrorReply(429, { type: 'insufficient_quota' })],
  hang: [{ hangs: true }],
  malformedBody: [{ response: { status: 200, body: '<html>Gateway</html>' } }],
  refusal: [{ text: 'No', stopReason: 'refused' }],
  truncation: [{ text: '{"cut', stopReason: 'truncated' }],
} satisfies Record<string, ModelReply[]>;
