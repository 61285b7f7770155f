import type { Clock } from '../../platform/core';
import { callCancellable } from '../call-cancellable';
import NativeClock from '../specs/NativeClock';

export const androidClock: Clock = {
  getElapsedMs: () => NativeClock.getElapsedMs(),
  getEpochMs: () => NativeClock.getEpochMs(),
  getTimeZone: () => NativeClock.getTimeZone(),
  sleep: (durationMs, signal) =>
    callCancellable(
      signal,
      (requestId) => NativeClock.sleep(requestId, durationMs),
      (requestId) => NativeClock.cancelSleep(requestId),
    ),
};
