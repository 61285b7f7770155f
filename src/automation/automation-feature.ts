import type { StoreApi } from 'zustand/vanilla';
import type { EffectProvider } from '../engine/action-definition';
import type { ScreenBackend } from '../platform/automation';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import type { Features } from '../runtime/features';
import { logWarning } from '../runtime/run-alerts';
import { AppControl, InstalledApps } from './app-control';
import { BackendSelector, type BackendStatuses } from './backend-selection';
import { Screen } from './screen';
import { ScreenMutex } from './screen-mutex';
import { buildSelector } from './selector-builder';

export interface AutomationEffects {
  /** Needs a backend, so the editor flags a step with this effect while there is none. */
  screen: Screen;
  /** For a step that also works without a backend. It checks hasBackend first. */
  optionalScreen: Screen;
  apps: AppControl;
  installedApps: InstalledApps;
}

export interface AutomationFeature extends Feature<AutomationEffects> {
  /** For Setup and the editor's flags. It follows the backends, the settings and the app's resumes. */
  backendStatuses: StoreApi<BackendStatuses>;
  refreshBackendStatuses(): Promise<void>;
  /** For pickers, outside a run. */
  findActiveBackend(): Promise<ScreenBackend | undefined>;
  /** Throws the user's "No execution backend available" when there is none. */
  getActiveBackend(): Promise<ScreenBackend>;
  buildSelector: typeof buildSelector;
  apps: AppControl;
}

export function createAutomationFeature(
  { platform, settings, runs }: CoreServices,
  { shell, overlay }: Pick<Features, 'shell' | 'overlay'>,
): AutomationFeature {
  const backends = new BackendSelector(
    { accessibility: platform.accessibility, ...shell.screenBackends },
    settings,
  );
  const mutex = new ScreenMutex(platform.clock);
  const createAppControl = (signal?: AbortSignal): AppControl =>
    new AppControl(platform.apps, shell.createRunner('privilegedShell', signal));
  const apps = createAppControl();
  const screen: EffectProvider<Screen> = {
    createService: (context) =>
      new Screen(context, {
        platform,
        backends,
        mutex,
        overlays: overlay.windows,
        launchApp: (packageName) => apps.launchApp(packageName),
      }),
  };
  const scheduleRefresh = (): void => void backends.refreshStatuses().catch(logWarning);

  return {
    backendStatuses: backends.statuses,
    refreshBackendStatuses: () => backends.refreshStatuses(),
    findActiveBackend: () => backends.findActiveBackend(),
    getActiveBackend: () => backends.getActiveBackend(),
    buildSelector,
    apps,
    effects: {
      screen,
      optionalScreen: screen,
      apps: { createService: ({ signal }) => createAppControl(signal) },
      installedApps: { isReadOnly: true, createService: () => new InstalledApps(platform.apps) },
    },
    start() {
      backends.subscribeToChanges(scheduleRefresh);
      platform.appLifecycle.subscribeToResume(scheduleRefresh);
      platform.screenControl.subscribeToStopButton(() => {
        if (mutex.holder) {
          void runs.stopRun(mutex.holder.record.id);
        }
      });
      // Not awaited: connecting to ADB must not delay the app's start.
      scheduleRefresh();
    },
  };
}
