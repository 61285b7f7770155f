import { groupBy } from 'es-toolkit';
import { listMacroPermissions } from '../../library/macro-permissions';
import type { PermissionName } from '../../platform/permissions';
import type { CoreServices } from '../../runtime/core-services';

/** Returns, for each permission, the names of the macros whose steps or triggers need it. */
export async function loadPermissionUsage({
  macroRepository,
  triggerRepository,
  registry,
}: CoreServices): Promise<Map<PermissionName, string[]>> {
  const triggersByMacroId = groupBy(
    await triggerRepository.listTriggers(),
    ({ macroId }) => macroId,
  );
  const macroNames = new Map<PermissionName, string[]>();
  for (const macro of await macroRepository.listMacros()) {
    const triggers = triggersByMacroId[macro.id] ?? [];
    for (const name of listMacroPermissions({ ...macro, triggers }, registry)) {
      macroNames.set(name, [...(macroNames.get(name) ?? []), macro.name]);
    }
  }
  return macroNames;
}
