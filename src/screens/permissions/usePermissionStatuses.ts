import { useCallback } from 'react';
import { useAsyncData, type AsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import type { PermissionName, PermissionStatus } from '../../platform/permissions';
import { PERMISSION_NAMES, permissionChanges } from './permission-traits';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The status of every permission, read again after a request and when the app resumes. */
export function usePermissionStatuses(): AsyncData<PermissionStatuses> {
  const { permissions, appLifecycle } = useRuntime().platform;
  const loadStatuses = useCallback(async () => {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async (name) => [name, await permissions.getStatus(name)]),
    );
    return Object.fromEntries(entries) as PermissionStatuses;
  }, [permissions]);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        appLifecycle.subscribeToResume(listener),
        permissionChanges.subscribeToChanges(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [appLifecycle],
  );
  return useAsyncData(loadStatuses, subscribe);
}
