import type { Clock } from '../../../src/platform/core';
import { PlatformError } from '../../../src/platform/platform-error';

/** Runs callback in a new task. A nested setTimeout(0) would be delayed by 1 to 4 ms. */
function scheduleTask(callback: () => void): void {
  if (typeof setImmediate === 'function') {
    setImmediate(callback);
  } else {
    setTimeout(callback, 0);
  }
}

function waitForTimer(
  signal: AbortSignal | undefined,
  startTimer: (handleExpiry: () => void) => () => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startTimer(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    });
    function handleAbort(): void {
      cancelTimer();
      reject(new PlatformError('CANCELLED', 'The sleep was aborted.'));
    }
    signal?.addEventListener('abort', handleAbort, { once: true });
    if (signal?.aborted) {
      handleAbort();
    }
  });
}

const MAX_TIMER_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getElapsedMs: () => performance.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  sleep: (durationMs, signal) =>
    waitForTimer(signal, (handleExpiry) => {
      if (durationMs <= 0) {
        scheduleTask(handleExpiry);
        return () => undefined;
      }
      const timer = setTimeout(handleExpiry, Math.min(Math.ceil(durationMs), MAX_TIMER_MS));
      return () => clearTimeout(timer);
    }),
};

/** A clock for tests. With isAutomatic, time jumps to the next deadline whenever the runtime is idle. */
export class VirtualClock implements Clock {
  timeZone = 'Europe/Berlin';
  /** Epoch time at elapsed time 0. Change it to move the wall clock. */
  epochOffsetMs = Date.parse('2027-01-11T09:00:00Z');
  private elapsedMs = 0;
  private readonly timers = new Set<{ dueMs: number; handleExpiry: () => void }>();
  private isJumpScheduled = false;

  constructor(private readonly isAutomatic = true) {}

  getEpochMs = (): number => this.epochOffsetMs + this.elapsedMs;
  getElapsedMs = (): number => this.elapsedMs;
  getTimeZone = (): string => this.timeZone;

  sleep = (durationMs: number, signal?: AbortSignal): Promise<void> => {
    if (durationMs <= 0) {
      return systemClock.sleep(0, signal);
    }
    return waitForTimer(signal, (handleExpiry) => {
      const timer = { dueMs: this.elapsedMs + durationMs, handleExpiry };
      this.timers.add(timer);
      this.scheduleJump();
      return () => this.timers.delete(timer);
    });
  };

  /** Moves time in one jump, as when the phone wakes from sleep, and lets the expired waits continue. */
  async advanceTime(durationMs: number): Promise<void> {
    await systemClock.sleep(0);
    this.jumpTo(this.elapsedMs + durationMs);
    await systemClock.sleep(0);
  }

  /** Returns false when no timer is pending. */
  jumpToNextDeadline(): boolean {
    const hasTimer = this.timers.size > 0;
    if (hasTimer) {
      this.jumpTo(Math.min(...[...this.timers].map(({ dueMs }) => dueMs)));
    }
    return hasTimer;
  }

  private jumpTo(elapsedMs: number): void {
    this.elapsedMs = elapsedMs;
    const expiredTimers = [...this.timers]
      .filter(({ dueMs }) => dueMs <= elapsedMs)
      .sort((left, right) => left.dueMs - right.dueMs);
    expiredTimers.forEach((timer) => this.timers.delete(timer) && timer.handleExpiry());
  }

  private scheduleJump(): void {
    if (this.isAutomatic && !this.isJumpScheduled && this.timers.size > 0) {
      this.isJumpScheduled = true;
      scheduleTask(() => {
        this.isJumpScheduled = false;
        if (this.jumpToNextDeadline()) {
          this.scheduleJump();
        }
      });
    }
  }
}
