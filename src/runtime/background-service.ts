import type { ActiveRun } from '../engine/run-request';
import { translate } from '../i18n/i18n';
import type { ForegroundService, ServiceStatus } from '../platform/core';

/** Keeps the foreground service up while a real run is active or a feature holds it. */
export class BackgroundService {
  private runs: ActiveRun[] = [];
  private readonly holds = new Map<string, string>();
  private appliedStatusJson = 'null';
  private lastUpdate: Promise<void> = Promise.resolve();

  constructor(private readonly foregroundService: ForegroundService) {}

  /** Holds the service, with text in its notification, or releases the hold when text is null. */
  setHold(holdName: string, text: string | null): Promise<void> {
    if (text === null) {
      this.holds.delete(holdName);
    } else {
      this.holds.set(holdName, text);
    }
    return this.applyStatus();
  }

  setActiveRuns(runs: ActiveRun[]): Promise<void> {
    this.runs = runs.filter(({ run }) => run.mode !== 'dry');
    return this.applyStatus();
  }

  /** Resolves once Android has the current status. Rejects when it refused to start the service. */
  applyStatus(): Promise<void> {
    const status = this.getStatus();
    const statusJson = JSON.stringify(status);
    if (statusJson !== this.appliedStatusJson) {
      this.appliedStatusJson = statusJson;
      this.lastUpdate = this.foregroundService.setStatus(status).catch((error: unknown) => {
        this.appliedStatusJson = '';
        throw error;
      });
    }
    return this.lastUpdate;
  }

  private getStatus(): ServiceStatus | null {
    const macroNames = [...new Set(this.runs.map(({ macroName }) => macroName))];
    if (macroNames[0] !== undefined) {
      return {
        title: translate('service.runningTitle', { name: macroNames[0], count: macroNames.length }),
        text: translate('service.runningText'),
        stopLabel: translate('service.stop'),
        isWakeLockHeld: this.runs.some(({ run, isIdle }) => run.status !== 'queued' && !isIdle),
      };
    }
    if (this.holds.size === 0) {
      return null;
    }
    return {
      title: translate('service.standbyTitle'),
      text: [...this.holds.values()].join(' · '),
      stopLabel: null,
      isWakeLockHeld: false,
    };
  }
}
