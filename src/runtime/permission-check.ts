import { getRequiredPermissions } from '../engine/action-definition';
import type { EngineDependencies } from '../engine/engine-dependencies';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { CorePlatform } from '../platform/core';

/** A step never requests a permission, as that needs an activity. It fails and points to the fix. */
export function createPermissionCheck({
  permissions,
  appAlerts,
  appLifecycle,
}: CorePlatform): EngineDependencies['checkRequirements'] {
  return async (action, completeParams, run) => {
    for (const permissionName of getRequiredPermissions(action, completeParams)) {
      if ((await permissions.getStatus(permissionName)) !== 'granted') {
        const error = new UserError('error.permissionMissing', {
          permission: translate(`permission.${permissionName}`),
        });
        if (!appLifecycle.isInForeground()) {
          const title = translate('alert.permissionTitle', { name: run.macro.name });
          await appAlerts.showAlert({
            id: `permission.${permissionName}`,
            title,
            text: error.message,
            link: 'tapwren://permissions',
          });
        }
        throw error;
      }
    }
  };
}
