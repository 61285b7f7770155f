import { translate } from '../i18n/i18n';
import { getErrorCode } from '../platform/platform-error';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { logWarning } from '../runtime/run-alerts';
import { Billing, TRIAL_WARNING_DAYS } from './billing';

export interface BillingFeature extends Feature<object> {
  unlock: Billing;
}

export function createBillingFeature({ platform, settings, runs }: CoreServices): BillingFeature {
  const unlock = new Billing(platform.store, settings, platform.clock);

  function refreshLicense(): void {
    unlock
      .restore()
      .catch((error: unknown) => getErrorCode(error) !== 'STORE_UNREACHABLE' && logWarning(error));
  }

  /** Macros run without the app being opened, so each stage is also announced by one notification. */
  async function announceTrialStage(): Promise<void> {
    const license = unlock.getLicense();
    const isEnding = license.status === 'trial' && license.remainingDays <= TRIAL_WARNING_DAYS;
    const stage = isEnding ? 'ending' : 'expired';
    if (
      (isEnding || license.status === 'expired') &&
      settings.getState().announcedTrialStage !== stage
    ) {
      const title = isEnding
        ? translate('billing.trialEnds', { count: license.remainingDays })
        : translate('billing.trialEnded');
      await settings.updateSettings({ announcedTrialStage: stage });
      await platform.appAlerts.showAlert({
        id: 'trial',
        title,
        text: translate('billing.unlockToRun'),
        link: 'tapwren://unlock',
      });
    }
  }

  return {
    unlock,
    effects: {},
    start() {
      runs.setRunGuard(({ isDry }) =>
        !isDry && unlock.getLicense().status === 'expired'
          ? translate('billing.runRefused')
          : undefined,
      );
      runs.subscribeToRunEnd(() => void announceTrialStage().catch(logWarning));
      // Play can miss a callback, such as for a pending payment that completed in the meantime.
      platform.appLifecycle.subscribeToResume(refreshLicense);
      refreshLicense();
    },
  };
}
