import { Mutex } from 'es-toolkit';
import { throwIfAborted } from '../../engine/run-session';
import { UserError } from '../../i18n/user-error';
import type { LoadedModel } from '../../platform/ai';
import type { Platform } from '../../platform/platform';
import { logWarning } from '../../runtime/run-alerts';
import type { Completion, CompletionRequest } from '../ai-client';

/** Holds the Assistant's prompt, a draft to refine or repair, and the answer. */
const CONTEXT_TOKEN_COUNT = 8192;
const MAX_OUTPUT_TOKENS = 2048;
/** A phone needs minutes for what a cloud provider does in seconds. */
const GENERATION_TIMEOUT_MS = 300_000;
export const IDLE_RELEASE_MS = 60_000;

/** Loads the model on the first request, serves requests in turn, and frees its memory when idle. */
export class LocalModel {
  private readonly mutex = new Mutex();
  private loaded: LoadedModel | undefined;
  private idleTimer: AbortController | undefined;

  constructor(private readonly platform: Pick<Platform, 'localModelEngine' | 'clock'>) {}

  /** Call release before localPath changes. */
  async generateText(
    localPath: string,
    request: CompletionRequest,
    signal?: AbortSignal,
  ): Promise<Completion> {
    if (request.images.length > 0) {
      throw new UserError('ai.error.localImages');
    }
    await this.mutex.acquire();
    this.idleTimer?.abort();
    try {
      this.loaded ??= await this.loadModel(localPath);
      return await this.generateWithTimeout(this.loaded, request, signal);
    } finally {
      this.idleTimer = this.startTimer(IDLE_RELEASE_MS, () => this.release());
      this.mutex.release();
    }
  }

  /** Waits for pending requests. */
  async release(): Promise<void> {
    await this.mutex.acquire();
    const { loaded } = this;
    this.loaded = undefined;
    this.idleTimer?.abort();
    try {
      await loaded?.release();
    } finally {
      this.mutex.release();
    }
  }

  private async loadModel(localPath: string): Promise<LoadedModel> {
    try {
      return await this.platform.localModelEngine.loadModel(localPath, CONTEXT_TOKEN_COUNT);
    } catch (error) {
      throw new UserError('ai.error.localLoad', { detail: (error as Error).message });
    }
  }

  private async generateWithTimeout(
    model: LoadedModel,
    { instructions, prompt, schema }: CompletionRequest,
    signal = new AbortController().signal,
  ): Promise<Completion> {
    throwIfAborted(signal);
    let isTimedOut = false;
    const stopGeneration = (): void => void model.stopGeneration().catch(logWarning);
    const timer = this.startTimer(GENERATION_TIMEOUT_MS, async () => {
      isTimedOut = true;
      stopGeneration();
    });
    signal.addEventListener('abort', stopGeneration);
    try {
      const request = { instructions, prompt, schema, maxOutputTokens: MAX_OUTPUT_TOKENS };
      const completion = await model.generateText(request);
      throwIfAborted(signal);
      if (isTimedOut) {
        throw new UserError('ai.error.timeout', { seconds: GENERATION_TIMEOUT_MS / 1000 });
      }
      return completion;
    } finally {
      timer.abort();
      signal.removeEventListener('abort', stopGeneration);
    }
  }

  /** Aborting the result cancels the timer. */
  private startTimer(delayMs: number, onElapsed: () => Promise<void>): AbortController {
    const timer = new AbortController();
    this.platform.clock
      .sleep(delayMs, timer.signal)
      .then(onElapsed)
      .catch((error: unknown) => timer.signal.aborted || logWarning(error));
    return timer;
  }
}
