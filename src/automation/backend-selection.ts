import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserError } from '../i18n/user-error';
import { BACKEND_NAMES, type BackendName } from '../macro/run';
import type { AccessibilityBackend, ScreenBackend } from '../platform/automation';
import type { SettingsStore } from '../storage/settings-store';

export interface BackendStatuses {
  /** False until the first check has finished. */
  isLoaded: boolean;
  availability: Record<BackendName, boolean>;
  /** The backend that a screen step would use now. null: screen steps cannot run. */
  activeBackend: BackendName | null;
  /** The switch in Android's settings, which can be on while the service is not bound. */
  isAccessibilityEnabled: boolean;
}

export type ScreenBackends = { accessibility: AccessibilityBackend } & Partial<
  Record<BackendName, ScreenBackend>
>;

/** Chooses the first available backend of the settings' order, and publishes their statuses. */
export class BackendSelector {
  readonly statuses: StoreApi<BackendStatuses> = createStore<BackendStatuses>(() => ({
    isLoaded: false,
    availability: { accessibility: false, adb: false, root: false },
    activeBackend: null,
    isAccessibilityEnabled: false,
  }));
  private refreshCount = 0;

  constructor(
    private readonly backends: ScreenBackends,
    private readonly settings: SettingsStore,
  ) {}

  findActiveBackend(): Promise<ScreenBackend | undefined> {
    return this.findFirstAvailable(this.settings.getState().backendOrder);
  }

  /** ADB or root, for the keys that accessibility cannot send. */
  findShellBackend(): Promise<ScreenBackend | undefined> {
    const { backendOrder } = this.settings.getState();
    return this.findFirstAvailable(backendOrder.filter((name) => name !== 'accessibility'));
  }

  /** Throws the user's "No execution backend available" when there is none. */
  async getActiveBackend(): Promise<ScreenBackend> {
    const backend = await this.findActiveBackend();
    if (!backend) {
      throw new UserError('screen.error.noBackend');
    }
    return backend;
  }

  async refreshStatuses(): Promise<void> {
    const refreshNumber = ++this.refreshCount;
    const [isAccessibilityEnabled, accessibility, adb, root] = await Promise.all([
      this.backends.accessibility.isEnabledInSettings(),
      this.isAvailable('accessibility'),
      this.isAvailable('adb'),
      this.isAvailable('root'),
    ]);
    if (refreshNumber === this.refreshCount) {
      const availability = { accessibility, adb, root };
      const activeBackend =
        this.settings.getState().backendOrder.find((name) => availability[name]) ?? null;
      this.statuses.setState({
        isLoaded: true,
        availability,
        activeBackend,
        isAccessibilityEnabled,
      });
    }
  }

  /** Calls listener whenever a status may have changed. */
  subscribeToChanges(listener: () => void): void {
    BACKEND_NAMES.forEach((name) => this.backends[name]?.subscribeToAvailability(listener));
    this.settings.subscribe((current, previous) => {
      if (
        current.backendOrder !== previous.backendOrder ||
        current.rootOptIn !== previous.rootOptIn
      ) {
        listener();
      }
    });
  }

  private async findFirstAvailable(names: BackendName[]): Promise<ScreenBackend | undefined> {
    for (const name of names) {
      if (await this.isAvailable(name)) {
        return this.backends[name];
      }
    }
    return undefined;
  }

  private async isAvailable(name: BackendName): Promise<boolean> {
    const isAllowed = name !== 'root' || this.settings.getState().rootOptIn;
    return isAllowed && ((await this.backends[name]?.isAvailable()) ?? false);
  }
}
