import type { Clock } from '../platform/core';

const WINDOW_MS = 60_000;

/** Counts uses per key within a sliding minute. */
export class RateLimiter {
  private readonly useTimes = new Map<string, number[]>();

  constructor(private readonly clock: Clock) {}

  /** Counts a use and returns true, or returns false when key has had limit uses. */
  tryAcquire(key: string, limit: number): boolean {
    const nowMs = this.clock.getElapsedMs();
    const times = this.useTimes.get(key) ?? [];
    this.useTimes.set(key, times);
    while (times[0] !== undefined && nowMs - times[0] >= WINDOW_MS) {
      times.shift();
    }
    return times.length < limit && times.push(nowMs) > 0;
  }
}
