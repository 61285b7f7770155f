import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import type { BackendName } from '../../macro/run';
import type { IconName, TileColor } from '../../theme/tokens';

/** The label of a state is the text `setup.state.<state>`. */
export type BackendState =
  | 'ready'
  | 'checking'
  | 'connecting'
  | 'notSetUp'
  | 'notRunning'
  | 'disconnected'
  | 'denied'
  | 'missing';

export const BACKEND_TILES: Record<BackendName, { icon: IconName; color: TileColor }> = {
  accessibility: { icon: 'person-wheelchair-mobility', color: 'blue' },
  adb: { icon: 'cable', color: 'emerald' },
  root: { icon: 'hash', color: 'slate' },
};

const ROOT_STATES = { off: 'notSetUp', granted: 'ready' } as const;

function useAccessibilityState(): BackendState {
  const { accessibility, appLifecycle } = useRuntime().platform;
  const loadState = useCallback(async (): Promise<BackendState> => {
    if (await accessibility.isAvailable()) {
      return 'ready';
    }
    return (await accessibility.isEnabledInSettings()) ? 'notRunning' : 'notSetUp';
  }, [accessibility]);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        accessibility.subscribeToAvailability(listener),
        appLifecycle.subscribeToResume(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [accessibility, appLifecycle],
  );
  const { data, isLoading } = useAsyncData(loadState, subscribe);
  return data ?? (isLoading ? 'checking' : 'notSetUp');
}

/** The live state of each backend. */
export function useBackendStates(): Record<BackendName, BackendState> {
  const { adbState, rootState } = useStore(useRuntime().shell.status);
  return {
    accessibility: useAccessibilityState(),
    adb: adbState === 'connected' ? 'ready' : adbState,
    root: rootState === 'off' || rootState === 'granted' ? ROOT_STATES[rootState] : rootState,
  };
}
