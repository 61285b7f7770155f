import { getRequiredPermissions, type ActionRegistry } from '../../engine/action-definition';
import { applyDefaults } from '../../engine/param-definition';
import type { Macro } from '../../macro/macro';
import type { PermissionName } from '../../platform/permissions';

/** Returns, for each permission, the names of the macros with an enabled step that needs it. */
export function groupMacroNamesByPermission(
  macros: Macro[],
  registry: ActionRegistry,
): Map<PermissionName, string[]> {
  const macroNames = new Map<PermissionName, string[]>();
  for (const macro of macros) {
    const permissionNames = macro.graph.steps.flatMap(({ actionType, params, disabled }) => {
      const action = registry.get(actionType);
      return action && !disabled
        ? getRequiredPermissions(action, applyDefaults(action.params, params))
        : [];
    });
    for (const name of new Set(permissionNames)) {
      macroNames.set(name, [...(macroNames.get(name) ?? []), macro.name]);
    }
  }
  return macroNames;
}
