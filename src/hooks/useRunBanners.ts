import { useEffect } from 'react';
import { showBanner } from '../components/Banner';
import { translate } from '../i18n/i18n';
import type { Run } from '../macro/run';
import { navigationRef } from '../navigation/navigation-ref';
import { useRuntime } from './useRuntime';

const TITLE_KEYS = {
  real: { ok: 'banner.finished', failed: 'banner.failed' },
  dry: { ok: 'banner.dryRunFinished', failed: 'banner.dryRunFailed' },
} as const;

function showRunBanner({ id, mode, status, cause, message }: Run, macroName: string): void {
  // A frequent trigger must not keep covering the header.
  if (!(status === 'failed' || (status === 'ok' && cause === 'manual'))) {
    return;
  }
  showBanner({
    tone: status === 'ok' ? 'success' : 'danger',
    title: translate(TITLE_KEYS[mode === 'dry' ? 'dry' : 'real'][status], { name: macroName }),
    message: status === 'ok' ? translate('banner.openLog') : message,
    onPress: () => navigationRef.navigate('RunDetail', { runId: id }),
  });
}

/** Shows a banner that leads to the log when a run fails, or when a manual run succeeds. */
export function useRunBanners(): void {
  const { runs, platform } = useRuntime();
  useEffect(
    () =>
      runs.subscribeToRunEnd(({ run }, { macro, isTransient, isDebug }) => {
        // A step test and the debugger show their own results.
        if (!isTransient && !isDebug && platform.appLifecycle.isInForeground()) {
          showRunBanner(run, macro.name);
        }
      }),
    [runs, platform],
  );
}
