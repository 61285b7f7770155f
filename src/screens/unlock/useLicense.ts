import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getLicense, TRIAL_WARNING_DAYS, type License } from '../../billing/billing';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import type { Translate } from '../../i18n/translation-key';
import { navigationRef } from '../../navigation/navigation-ref';

export function useLicense(): License {
  const { settings } = useRuntime();
  return getLicense(useStore(settings), useCurrentTime().nowMs);
}

export function describeLicense(license: License, translate: Translate): string {
  switch (license.status) {
    case 'trial':
      return translate('billing.trialEnds', { count: license.remainingDays });
    case 'expired':
      return translate('billing.trialEnded');
    case 'purchased':
      return translate('billing.unlocked');
    case 'unlisted':
      return translate('billing.allAvailable');
  }
}

/** Opens the Unlock screen when a run that the user started was refused because the trial ended. */
export function useUnlockRequests(): void {
  const { runs, billing } = useRuntime();
  useEffect(
    () =>
      runs.subscribeToRunEnd(({ run }) => {
        if (
          run.refusal === 'skipped' &&
          run.cause === 'manual' &&
          billing.unlock.getLicense().status === 'expired'
        ) {
          navigationRef.navigate('Unlock');
        }
      }),
    [runs, billing],
  );
}

/** True in the last days of the trial and after it. */
export function isTrialNoticeDue(license: License): boolean {
  return license.status === 'trial'
    ? license.remainingDays <= TRIAL_WARNING_DAYS
    : license.status === 'expired';
}
