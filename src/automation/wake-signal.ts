import { throwIfAborted } from '../engine/run-session';
import type { Clock } from '../platform/core';

/** A sleep that an event can end early. */
export class WakeSignal {
  /** Grows with each event, so that a caller can tell whether one came while it was busy. */
  eventCount = 0;
  private readonly sleepers = new Set<AbortController>();

  constructor(private readonly clock: Clock) {}

  wake(): void {
    this.eventCount++;
    this.sleepers.forEach((sleeper) => sleeper.abort());
  }

  /** Resolves after durationMs or at the next wake call. Throws when signal aborts. */
  async sleep(durationMs: number, signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    const sleeper = new AbortController();
    const handleAbort = (): void => sleeper.abort();
    signal.addEventListener('abort', handleAbort);
    this.sleepers.add(sleeper);
    try {
      await this.clock.sleep(durationMs, sleeper.signal);
    } catch (error) {
      if (!sleeper.signal.aborted) {
        throw error;
      }
    } finally {
      this.sleepers.delete(sleeper);
      signal.removeEventListener('abort', handleAbort);
    }
    throwIfAborted(signal);
  }
}
