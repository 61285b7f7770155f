import { millisecondsInDay } from 'date-fns/constants';
import type { Store } from '../platform/billing';
import type { Clock } from '../platform/core';
import type { Settings, SettingsStore } from '../storage/settings-store';

export const TRIAL_DAYS = 14;
/** From this many remaining days on, the user is told that the trial is ending. */
export const TRIAL_WARNING_DAYS = 3;

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

export type License =
  /** `unlisted`: the store has never offered the product, so no trial has started. */
  { status: 'purchased' | 'unlisted' | 'expired' } | { status: 'trial'; remainingDays: number };

export function getLicense(
  { purchased, trialStartedAtMs }: Pick<Settings, 'purchased' | 'trialStartedAtMs'>,
  epochMs: number,
): License {
  if (purchased) {
    return { status: 'purchased' };
  }
  if (trialStartedAtMs === null) {
    return { status: 'unlisted' };
  }
  const remainingDays = Math.min(
    TRIAL_DAYS,
    Math.ceil(TRIAL_DAYS - (epochMs - trialStartedAtMs) / millisecondsInDay),
  );
  return remainingDays > 0 ? { status: 'trial', remainingDays } : { status: 'expired' };
}

/** The one-time unlock. When the store is unreachable, a call rejects and the last known state stays. */
export class Billing {
  constructor(
    private readonly store: Store,
    private readonly settings: SettingsStore,
    private readonly clock: Clock,
  ) {}

  isPurchased(): boolean {
    return this.settings.getState().purchased;
  }

  getLicense(): License {
    return getLicense(this.settings.getState(), this.clock.getEpochMs());
  }

  async purchase(): Promise<PurchaseResult> {
    if (!(await this.store.launchPurchase())) {
      return 'cancelled';
    }
    return (await this.restore()) ? 'purchased' : 'pending';
  }

  /** Reads the state from the store and resolves to isPurchased. The first offer starts the trial. */
  async restore(): Promise<boolean> {
    const ownership = await this.store.queryOwnership();
    await this.settings.updateSettings({
      purchased: ownership === 'owned',
      isPurchasePending: ownership === 'pending',
    });
    if (this.getLicense().status === 'unlisted' && (await this.store.queryPrice()) !== null) {
      await this.settings.updateSettings({ trialStartedAtMs: this.clock.getEpochMs() });
    }
    return this.isPurchased();
  }
}
