import { logWarning } from '../../runtime/run-alerts';
import type { SettingsStore } from '../../storage/settings-store';

const MAX_RECENT_COUNT = 8;

export function recordRecentAction(settings: SettingsStore, actionType: string): void {
  const recentActionTypes = [...new Set([actionType, ...settings.getState().recentActionTypes])];
  settings
    .updateSettings({ recentActionTypes: recentActionTypes.slice(0, MAX_RECENT_COUNT) })
    .catch(logWarning);
}
