import { z } from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES } from '../i18n/languages';
import { BACKEND_NAMES } from '../macro/run';
import type { KeyValueStorage } from '../platform/core';

const STORAGE_KEY = 'settings';
export const LOG_RETENTION_DAYS = { min: 1, max: 90, default: 14 };

// A missing or invalid field takes its default and leaves the others intact.
const settingsSchema = z.object({
  language: z.catch(z.enum(['system', ...LANGUAGES]), 'system'),
  theme: z.catch(z.enum(['system', 'dark', 'light']), 'system'),
  isSetupDone: z.catch(z.boolean(), false),
  rootOptIn: z.catch(z.boolean(), false),
  backendOrder: z.catch(z.array(z.enum(BACKEND_NAMES)), [...BACKEND_NAMES]),
  logRetentionDays: z.catch(
    z.int().check(z.gte(LOG_RETENTION_DAYS.min), z.lte(LOG_RETENTION_DAYS.max)),
    LOG_RETENTION_DAYS.default,
  ),
  purchased: z.catch(z.boolean(), false),
  isPurchasePending: z.catch(z.boolean(), false),
  trialStartedAtMs: z.catch(z.nullable(z.number()), null),
  announcedTrialStage: z.catch(z.enum(['none', 'ending', 'expired']), 'none'),
  areTriggersPaused: z.catch(z.boolean(), false),
  recentActionTypes: z.catch(z.array(z.string()), []),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends Pick<
  StoreApi<Settings>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Applies changes at once and resolves when they are stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedSettings = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  const { getState, getInitialState, subscribe, setState } = createStore<Settings>(() =>
    settingsSchema.parse(storedSettings),
  );
  return {
    getState,
    getInitialState,
    subscribe,
    updateSettings(changes) {
      setState(changes);
      return storage.setItem(STORAGE_KEY, JSON.stringify(getState()));
    },
  };
}
