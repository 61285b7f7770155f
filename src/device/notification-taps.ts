import { translate } from '../i18n/i18n';
import type { NotificationTap } from '../platform/device-notifications';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';

/** An older tap belongs to a start that failed, and the user no longer expects its run. */
const MAX_TAP_AGE_MS = 5 * 60_000;

/** Runs the macro of each tapped notification button, including taps that started the process. */
export async function startNotificationTaps({
  platform,
  macroRepository,
  runs,
}: CoreServices): Promise<void> {
  const { macroNotifications, appAlerts, clock } = platform;

  /** Returns the reason when the macro does not start. */
  async function startMacro({
    macroReference,
    label,
    notificationId,
    epochMs,
  }: NotificationTap): Promise<string | null> {
    const macro = await macroRepository.findMacro(macroReference);
    if (!macro) {
      return translate('device.alert.macroDeleted');
    }
    if (!macro.enabled) {
      return translate('error.macroDisabled', { name: macro.name });
    }
    if (clock.getEpochMs() - epochMs > MAX_TAP_AGE_MS) {
      return translate('device.alert.tapExpired', { name: macro.name });
    }
    const { isDropped } = runs.startRun({
      macro,
      cause: 'notificationButton',
      causeDetail: translate('device.log.startedByTap', { label }),
      triggerData: { label, notificationId },
    });
    return isDropped ? translate('error.macroQueueFull', { name: macro.name }) : null;
  }

  async function handleTaps(): Promise<void> {
    const taps = await macroNotifications.takeTaps();
    for (const tap of taps.sort((left, right) => left.epochMs - right.epochMs)) {
      const text = await startMacro(tap);
      if (text !== null) {
        await appAlerts.showAlert({
          id: 'notificationTap',
          title: translate('device.alert.tapTitle', { label: tap.label }),
          text,
          link: 'tapwren://',
        });
      }
    }
  }

  macroNotifications.subscribeToTaps(() => void handleTaps().catch(logWarning));
  await handleTaps();
}
