import { millisecondsInDay } from 'date-fns/constants';
import type { CoreServices } from './core-services';
import { logWarning } from './run-alerts';

/**
 * Purges expired runs at startup and when the retention changes, and daily while the process lives.
 * The daily check needs no alarm: it happens when a run ends or the app is opened.
 */
export function startLogRetention({ platform, settings, runs, runRepository }: CoreServices): void {
  let lastPurgeMs = -Infinity;

  function purgeLogs(): void {
    lastPurgeMs = platform.clock.getElapsedMs();
    const cutoffMs =
      platform.clock.getEpochMs() - settings.getState().logRetentionDays * millisecondsInDay;
    runRepository.deleteRunsBefore(new Date(cutoffMs).toISOString()).catch(logWarning);
  }

  function purgeLogsIfDue(): void {
    if (platform.clock.getElapsedMs() - lastPurgeMs >= millisecondsInDay) {
      purgeLogs();
    }
  }

  settings.subscribe(
    (current, previous) => current.logRetentionDays !== previous.logRetentionDays && purgeLogs(),
  );
  runs.subscribeToRunEnd(purgeLogsIfDue);
  platform.appLifecycle.subscribeToResume(purgeLogsIfDue);
  purgeLogs();
}
