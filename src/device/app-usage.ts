import type { UsageEvent } from '../platform/device-status';

/**
 * Returns each package's time in front between startEpochMs and endEpochMs. Pass events from before
 * the range too, so that a session that began earlier counts.
 */
export function sumForegroundMs(
  events: UsageEvent[],
  startEpochMs: number,
  endEpochMs: number,
): Map<string, number> {
  const totals = new Map<string, number>();
  const sessions = new Map<string, { startMs: number; activityNames: Set<string> }>();

  function endSession(packageName: string, epochMs: number): void {
    const startMs = sessions.get(packageName)?.startMs ?? epochMs;
    const durationMs = Math.min(epochMs, endEpochMs) - Math.max(startMs, startEpochMs);
    sessions.delete(packageName);
    if (durationMs > 0) {
      totals.set(packageName, (totals.get(packageName) ?? 0) + durationMs);
    }
  }

  for (const { packageName, activityName, type, epochMs } of events) {
    const session = sessions.get(packageName) ?? {
      startMs: epochMs,
      activityNames: new Set<string>(),
    };
    if (type === 'resumed') {
      session.activityNames.add(activityName);
      sessions.set(packageName, session);
    } else if (type === 'shutdown') {
      [...sessions.keys()].forEach((name) => endSession(name, epochMs));
    } else if (session.activityNames.delete(activityName) && session.activityNames.size === 0) {
      endSession(packageName, epochMs);
    }
  }
  [...sessions.keys()].forEach((name) => endSession(name, endEpochMs));
  return totals;
}
