import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ActionRegistry } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import { selectAreRootActionsVisible } from '../../shell/shell-status';

/** The actions that the user can add: root actions only while root is opted in and granted. */
export function useVisibleActions(): ActionRegistry {
  const { registry, shell } = useRuntime();
  const areRootActionsVisible = useStore(shell.status, selectAreRootActionsVisible);
  return useMemo(
    () =>
      areRootActionsVisible
        ? registry
        : new Map([...registry].filter(([, action]) => action.privilege !== 'root')),
    [registry, areRootActionsVisible],
  );
}
