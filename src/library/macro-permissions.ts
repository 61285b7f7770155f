import { uniq } from 'es-toolkit';
import { getRequiredPermissions, type ActionRegistry } from '../engine/action-definition';
import { applyDefaults } from '../engine/param-definition';
import type { MacroWithTriggers } from '../macro/file-format/macro-file';
import type { PermissionName } from '../platform/permissions';
import { listTriggerPermissions, TRIGGER_REGISTRY } from '../triggers/trigger-registry';

/** Lists the permissions that the macro's enabled triggers and steps need. */
export function listMacroPermissions(
  { graph, triggers }: MacroWithTriggers,
  registry: ActionRegistry,
): PermissionName[] {
  const triggerPermissions = triggers.flatMap(({ type, config, enabled }) => {
    const definition = TRIGGER_REGISTRY.get(type);
    return definition && enabled ? listTriggerPermissions(definition, config) : [];
  });
  const stepPermissions = graph.steps.flatMap(({ actionType, params, disabled }) => {
    const action = registry.get(actionType);
    return action && !disabled
      ? getRequiredPermissions(action, applyDefaults(action.params, params))
      : [];
  });
  return uniq([...triggerPermissions, ...stepPermissions]);
}
