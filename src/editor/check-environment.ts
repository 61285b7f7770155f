import type { ActionRegistry } from '../engine/action-definition';
import type { StepTree } from '../macro/step-tree';
import type { Unsubscribe } from '../platform/core';
import type { PermissionName } from '../platform/permissions';
import type { Runtime } from '../runtime/create-runtime';
import { selectAreRootActionsVisible, selectHasPrivilegedShell } from '../shell/shell-status';
import { getStepEntries } from './step-entries';
import { getStepFacts } from './step-facts';
import type { CheckEnvironment } from './step-problems';

export function listRequiredPermissions(
  tree: StepTree,
  registry: ActionRegistry,
): PermissionName[] {
  const permissions = new Set<PermissionName>();
  for (const { step } of getStepEntries(tree).values()) {
    const action = registry.get(step.actionType);
    if (action) {
      getStepFacts(action, step).permissions.forEach((permission) => permissions.add(permission));
    }
  }
  return [...permissions].sort();
}

export async function loadCheckEnvironment(
  { platform, globals, secrets, shell, automation, integrations }: Runtime,
  permissions: PermissionName[],
): Promise<CheckEnvironment> {
  const [secretNames, statuses] = await Promise.all([
    secrets.listNames(),
    Promise.all(permissions.map((name) => platform.permissions.getStatus(name))),
  ]);
  const { isLoaded, activeBackend } = automation.backendStatuses.getState();
  const hasRoot = selectAreRootActionsVisible(shell.status.getState());
  const hasShell = selectHasPrivilegedShell(shell.status.getState());
  return {
    storedNames: new Set([
      ...globals.store.listNames(),
      ...secretNames.map((name) => `secret.${name}`),
    ]),
    missingPermissions: new Set(
      permissions.filter((_name, index) => statuses[index] !== 'granted'),
    ),
    hasScreenBackend: !isLoaded || activeBackend !== null,
    hasShell,
    hasRoot,
    connections: integrations.connections.records.getState(),
  };
}

/** Calls listener when loadCheckEnvironment may give another result. */
export function subscribeToEnvironment(
  { platform, secrets, shell, automation, integrations, runs }: Runtime,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [
    platform.appLifecycle.subscribeToResume(listener),
    secrets.subscribeToChanges(listener),
    shell.status.subscribe(listener),
    automation.backendStatuses.subscribe(listener),
    integrations.connections.records.subscribe(listener),
    // A run may have created global variables.
    runs.subscribeToRunEnd(listener),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
