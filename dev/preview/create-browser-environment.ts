import { systemClock } from '../stand-ins/core/clocks';
import type { HostStandIns } from '../stand-ins/create-host-stand-ins';
import { createDeviceConditions, type StandInEnvironment } from '../stand-ins/environment';
import { connectToHost } from './bridge/connect-to-host';
import { openPersistentDatabase } from './persistent-database';

const PROFILE_ID_KEY = 'preview.profileId';
const CONDITIONS_KEY = 'preview.conditions';

/** Restores this browser profile's install. Clearing localStorage starts a fresh one. */
export async function createBrowserEnvironment(): Promise<StandInEnvironment> {
  const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_ID_KEY, profileId);

  const conditions = createDeviceConditions({
    defaultPermissionStatus: 'denied',
    ...JSON.parse(localStorage.getItem(CONDITIONS_KEY) ?? '{}'),
    isAppInForeground: true,
  });
  conditions.subscribe((state) => localStorage.setItem(CONDITIONS_KEY, JSON.stringify(state)));

  const [database, host] = await Promise.all([
    openPersistentDatabase(profileId),
    connectToHost<HostStandIns>(profileId),
  ]);
  return {
    clock: systemClock,
    database,
    host,
    conditions,
    storage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
  };
}
