import type { RunManager } from '../engine/run-manager';
import { translate } from '../i18n/i18n';
import type { CorePlatform } from '../platform/core';

export function logWarning(error: unknown): void {
  console.warn(error);
}

/** Posts a notification that leads to the log when a real run fails while the app is not in front. */
export function startFailureAlerts(
  runs: RunManager,
  { appAlerts, appLifecycle }: CorePlatform,
): void {
  runs.subscribeToRunEnd(({ run }, { macro, isTransient }) => {
    if (
      run.status === 'failed' &&
      run.mode === 'real' &&
      !isTransient &&
      !appLifecycle.isInForeground()
    ) {
      const title = translate('alert.failedTitle', { name: macro.name });
      appAlerts
        .showAlert({
          id: `failure.${macro.id}`,
          title,
          text: run.message,
          link: `tapwren://run/${run.id}`,
        })
        .catch(logWarning);
    }
  });
}
