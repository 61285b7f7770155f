import type { RootAccess } from '../platform/shell';
import type { SettingsStore } from '../storage/settings-store';
import type { ShellStatusStore } from './shell-status';

/** Follows the setting rootOptIn. `su` is never started while it is off. */
export class RootSession {
  private pendingRequest: Promise<void> | undefined;

  constructor(
    private readonly rootAccess: RootAccess,
    private readonly settings: SettingsStore,
    private readonly status: ShellStatusStore,
  ) {}

  start(): void {
    this.settings.subscribe(({ rootOptIn }, previous) => {
      if (rootOptIn && !previous.rootOptIn) {
        void this.requestAccess();
      } else if (!rootOptIn && previous.rootOptIn) {
        this.status.setState({ rootState: 'off' });
        void this.rootAccess.releaseAccess();
      }
    });
    if (this.settings.getState().rootOptIn) {
      void this.requestAccess();
    }
  }

  /** Opts in, and asks the root manager even if it refused before. */
  async grantAccess(): Promise<void> {
    await Promise.all([this.settings.updateSettings({ rootOptIn: true }), this.requestAccess()]);
  }

  /** Waits for a request in progress. */
  async isGranted(): Promise<boolean> {
    await this.pendingRequest;
    return this.status.getState().rootState === 'granted';
  }

  /** Updates the status with the root manager's answer. Never rejects. */
  requestAccess(): Promise<void> {
    this.pendingRequest ??= this.askRootManager().finally(() => {
      this.pendingRequest = undefined;
    });
    return this.pendingRequest;
  }

  private async askRootManager(): Promise<void> {
    this.status.setState({ rootState: 'checking' });
    const answer = await this.rootAccess.requestAccess().catch(() => 'denied' as const);
    // The user may have opted out while the root manager's dialog was open.
    if (this.settings.getState().rootOptIn) {
      this.status.setState({ rootState: answer });
    } else {
      await this.rootAccess.releaseAccess();
    }
  }
}
