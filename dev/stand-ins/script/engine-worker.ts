import { once } from 'node:events';
import path from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'es-toolkit';
import { PlatformError } from '../../../src/platform/platform-error';

type WorkerMessage<Result> = { printedText: string } | { result: Result; isReusable?: boolean };

/**
 * Runs jobs one at a time on a worker thread, which stands in for the phone's script process. The
 * worker posts one message once it is ready, and then WorkerMessage values.
 */
export class EngineWorker {
  private readonly mutex = new Mutex();
  private worker?: Worker;

  constructor(private readonly fileName: string) {}

  /** Resolves to undefined when job.timeoutMs elapses. */
  async runJob<Result>(
    job: { timeoutMs: number; [field: string]: unknown },
    signal: AbortSignal,
    printText?: (text: string) => void,
  ): Promise<Result | undefined> {
    await this.mutex.acquire();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let handleAbort = (): void => {};
    let isReusable = false;
    try {
      const worker = (this.worker ??= await this.startWorker());
      return await new Promise<Result | undefined>((resolve, reject) => {
        handleAbort = () => reject(new PlatformError('CANCELLED', 'The signal was aborted.'));
        if (signal.aborted) {
          return handleAbort();
        }
        signal.addEventListener('abort', handleAbort);
        timer = setTimeout(() => resolve(undefined), job.timeoutMs);
        worker.on('error', reject).on('message', (message: WorkerMessage<Result>) => {
          if ('printedText' in message) {
            printText?.(message.printedText);
          } else {
            isReusable = message.isReusable ?? true;
            resolve(message.result);
          }
        });
        worker.postMessage(job);
      });
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      this.worker?.removeAllListeners('message').removeAllListeners('error').unref();
      if (!isReusable) {
        void this.worker?.terminate();
        this.worker = undefined;
      }
      this.mutex.release();
    }
  }

  private async startWorker(): Promise<Worker> {
    const worker = new Worker(path.join(__dirname, this.fileName), { execArgv: [] });
    await once(worker, 'message');
    return worker;
  }
}
