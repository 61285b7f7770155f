import type { RunContext } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { Clock } from '../platform/core';
import { WakeSignal } from './wake-signal';

const TIMEOUT_MINUTES = 5;

/** Lets one run at a time use the screen, in the order of their requests. */
export class ScreenMutex {
  /** The first run holds the mutex. */
  private queue: RunContext[] = [];
  private readonly releases: WakeSignal;

  constructor(private readonly clock: Clock) {
    this.releases = new WakeSignal(clock);
  }

  get holder(): RunContext | undefined {
    return this.queue[0];
  }

  async acquire(run: RunContext, signal: AbortSignal): Promise<void> {
    const deadlineMs = this.clock.getElapsedMs() + TIMEOUT_MINUTES * 60_000;
    this.queue.push(run);
    try {
      while (this.holder !== run) {
        const remainingMs = deadlineMs - this.clock.getElapsedMs();
        if (remainingMs <= 0) {
          throw new UserError('screen.error.busy', {
            name: this.holder?.macro.name ?? '',
            minutes: TIMEOUT_MINUTES,
          });
        }
        await this.releases.sleep(remainingMs, signal);
      }
    } catch (error) {
      this.release(run);
      throw error;
    }
  }

  release(run: RunContext): void {
    this.queue = this.queue.filter((queuedRun) => queuedRun !== run);
    this.releases.wake();
  }
}
