import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AppAlerts,
  CorePlatform,
  Keystore,
  KeyValueStorage,
  ServiceStatus,
} from '../../../src/platform/core';
import type { Permissions } from '../../../src/platform/permissions';
import type { StandInEnvironment } from '../environment';

export interface CoreStandIns extends CorePlatform {
  simulatedSystem: {
    state: StoreApi<{
      serviceStatus: ServiceStatus | null;
      alerts: Parameters<AppAlerts['showAlert']>[0][];
    }>;
    /** Taps Stop in the foreground service's notification. */
    requestStop(): void;
  };
}

/** Holds its secrets unencrypted: enter only test values. */
function createKeystore(storage: KeyValueStorage): Keystore {
  const secrets = storage
    .getItem('keystore')
    .then((json) => new Map<string, string>(JSON.parse(json ?? '[]')));

  async function updateSecrets(update: (entries: Map<string, string>) => unknown): Promise<void> {
    update(await secrets);
    await storage.setItem('keystore', JSON.stringify([...(await secrets)]));
  }

  return {
    getSecret: async (alias) => (await secrets).get(alias) ?? null,
    setSecret: (alias, value) => updateSecrets((entries) => entries.set(alias, value)),
    deleteSecret: (alias) => updateSecrets((entries) => entries.delete(alias)),
    listAliases: async () => [...(await secrets).keys()],
  };
}

function createPermissions({ conditions }: StandInEnvironment): Permissions {
  const getStatus: Permissions['getStatus'] = async (name) => {
    const { permissionStatuses, defaultPermissionStatus } = conditions.getState();
    return permissionStatuses[name] ?? defaultPermissionStatus;
  };
  return {
    getStatus,
    async requestPermission(name) {
      if ((await getStatus(name)) === 'denied') {
        conditions.setState((state) => ({
          permissionStatuses: { ...state.permissionStatuses, [name]: state.permissionAnswer },
        }));
      }
      return getStatus(name);
    },
    openAppSettings: async () => undefined,
  };
}

export function createCoreStandIns(environment: StandInEnvironment): CoreStandIns {
  const { clock, database, storage, host, conditions } = environment;
  const state: CoreStandIns['simulatedSystem']['state'] = createStore(() => ({
    serviceStatus: null,
    alerts: [],
  }));
  const stopListeners = new Set<() => void>();
  return {
    clock,
    database,
    keyValueStorage: storage,
    keystore: createKeystore(storage),
    permissions: createPermissions(environment),
    random: { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    keyDerivation: host.keyDerivation,
    haptics: { playFeedback: () => undefined },
    foregroundService: {
      setStatus: async (serviceStatus) => state.setState({ serviceStatus }),
      subscribeToStopRequests(listener) {
        stopListeners.add(listener);
        return () => stopListeners.delete(listener);
      },
    },
    appLifecycle: {
      isInForeground: () => conditions.getState().isAppInForeground,
      // On a phone, changing a permission means leaving the app and coming back.
      subscribeToResume: (listener) =>
        conditions.subscribe(({ isAppInForeground }) => isAppInForeground && listener()),
      bringToForeground: async () => conditions.setState({ isAppInForeground: true }),
      getSystemLocale: () => 'en-US',
    },
    appAlerts: {
      showAlert: async (alert) =>
        state.setState(({ alerts }) => ({
          alerts: [...alerts.filter(({ id }) => id !== alert.id), alert],
        })),
    },
    simulatedSystem: { state, requestStop: () => stopListeners.forEach((listener) => listener()) },
  };
}
