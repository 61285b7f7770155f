import { activateLanguage, resolveLanguage } from '../i18n/languages';
import type { AppLifecycle } from '../platform/core';
import type { SettingsStore } from '../storage/settings-store';
import { logWarning } from './run-alerts';

/** Activates the chosen language, and follows later changes of the setting and of the system's. */
export function startLanguageSync(
  settings: SettingsStore,
  appLifecycle: AppLifecycle,
): Promise<void> {
  function applyLanguage(): Promise<void> {
    const language = resolveLanguage(settings.getState().language, appLifecycle.getSystemLocale());
    return activateLanguage(language).catch(logWarning);
  }

  settings.subscribe(
    (current, previous) => current.language !== previous.language && applyLanguage(),
  );
  appLifecycle.subscribeToResume(applyLanguage);
  return applyLanguage();
}
