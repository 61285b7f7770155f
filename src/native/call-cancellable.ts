import { PlatformError } from '../platform/platform-error';

let nextRequestId = 1;

/** Starts a native call under a new request id, and cancels that id when signal aborts. */
export async function callCancellable<Result>(
  signal: AbortSignal | undefined,
  startRequest: (requestId: number) => Promise<Result>,
  cancelRequest: (requestId: number) => void,
): Promise<Result> {
  if (signal?.aborted) {
    throw new PlatformError('CANCELLED', 'The signal was aborted before the request started.');
  }
  const requestId = nextRequestId++;
  const handleAbort = (): void => cancelRequest(requestId);
  signal?.addEventListener('abort', handleAbort);
  try {
    return await startRequest(requestId);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}
