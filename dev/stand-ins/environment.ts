import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, Database, KeyValueStorage } from '../../src/platform/core';
import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';
import type { HostStandIns } from './create-host-stand-ins';

/** What the preview's controls and the tests change about the simulated device. */
export interface DeviceConditions {
  isOnline: boolean;
  isAppInForeground: boolean;
  /** A permission that is not listed has defaultPermissionStatus. */
  permissionStatuses: Partial<Record<PermissionName, PermissionStatus>>;
  defaultPermissionStatus: PermissionStatus;
  /** The simulated user's answer to a permission request. */
  permissionAnswer: PermissionStatus;
}

/** What an entry point provides to the stand-ins. */
export interface StandInEnvironment {
  clock: Clock;
  database: Database;
  /** Holds the settings and any state that a stand-in keeps across reloads. */
  storage: KeyValueStorage;
  host: HostStandIns;
  conditions: StoreApi<DeviceConditions>;
}

export function createDeviceConditions(
  overrides: Partial<DeviceConditions> = {},
): StoreApi<DeviceConditions> {
  return createStore<DeviceConditions>(() => ({
    isOnline: true,
    isAppInForeground: true,
    permissionStatuses: {},
    defaultPermissionStatus: 'granted',
    permissionAnswer: 'granted',
    ...overrides,
  }));
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}
