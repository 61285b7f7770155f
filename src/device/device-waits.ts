import { throwIfAborted } from '../engine/run-session';
import type { StepClock } from '../engine/step-context';
import type { Clock, Unsubscribe } from '../platform/core';
import { PlatformError } from '../platform/platform-error';

const POLL_INTERVAL_MS = 200;

/** Returns null after timeoutMs; undefined waits without limit. task must reject when its signal aborts. */
export async function runWithTimeout<Result>(
  clock: Clock,
  signal: AbortSignal,
  timeoutMs: number | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  signal.addEventListener('abort', abortTask);
  try {
    const result = task(controller.signal);
    return await (timeoutMs === undefined
      ? result
      : Promise.race([result, clock.sleep(timeoutMs, controller.signal).then(() => null)]));
  } finally {
    signal.removeEventListener('abort', abortTask);
    abortTask();
  }
}

export type Subscribe<Result> = (
  accept: (result: Result) => void,
  fail: (error: unknown) => void,
) => Unsubscribe;

/** Resolves with the first value that the subscription accepts, and always unsubscribes. */
export async function waitForSubscription<Result>(
  signal: AbortSignal,
  subscribe: Subscribe<Result>,
): Promise<Result> {
  let unsubscribe: Unsubscribe | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      signal.addEventListener('abort', () =>
        reject(new PlatformError('CANCELLED', 'The wait was aborted.')),
      );
      unsubscribe = subscribe(resolve, reject);
    });
  } finally {
    unsubscribe?.();
  }
}

/** Returns false when isDone is still false after timeoutMs. */
export async function pollUntil(
  clock: StepClock,
  timeoutMs: number,
  isDone: () => Promise<boolean>,
): Promise<boolean> {
  const deadlineMs = clock.getElapsedMs() + timeoutMs;
  while (!(await isDone())) {
    if (clock.getElapsedMs() >= deadlineMs) {
      return false;
    }
    await clock.sleep(POLL_INTERVAL_MS);
  }
  return true;
}
