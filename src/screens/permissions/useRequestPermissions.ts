import { useCallback } from 'react';
import { useConfirm } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../components/Snackbar';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { PermissionName } from '../../platform/permissions';
import { PERMISSION_TRAITS, permissionChanges } from './permission-traits';

/** Resolves to whether all names are granted. It stops at the first refusal and never rejects. */
export type RequestPermissions = (names: readonly PermissionName[]) => Promise<boolean>;

/** The one permission flow: the reason, Android's dialog or page, then the denied or blocked state. */
export function useRequestPermissions(): RequestPermissions {
  const translate = useTranslate();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { permissions } = useRuntime().platform;

  return useCallback(
    async (names) => {
      async function requestPermission(name: PermissionName): Promise<boolean> {
        const permission = translate(`permission.${name}`);
        const reason = translate(`permissions.reason.${name}`);
        const cancelLabel = translate('permissions.notNow');
        let status = await permissions.getStatus(name);
        if (status === 'denied') {
          const isAccepted = await confirm({
            title: translate('permissions.requestTitle', { permission }),
            message: `${reason}\n\n${translate(`permissions.instruction.${PERMISSION_TRAITS[name].instruction}`)}`,
            confirmLabel: translate('permissions.continue'),
            cancelLabel,
          });
          if (!isAccepted) {
            return false;
          }
          status = await permissions.requestPermission(name);
          permissionChanges.notifyListeners();
        }
        if (status === 'denied') {
          showSnackbar({ message: translate('permissions.denied', { permission }) });
        } else if (status === 'blocked') {
          const isAccepted = await confirm({
            title: translate('permissions.blockedTitle', { permission }),
            message: `${reason}\n\n${translate('permissions.blockedInstruction')}`,
            confirmLabel: translate('permissions.openSettings'),
            cancelLabel,
          });
          if (isAccepted) {
            await permissions.openAppSettings();
          }
        }
        return status === 'granted';
      }

      try {
        for (const name of new Set(names)) {
          if (!(await requestPermission(name))) {
            return false;
          }
        }
        return true;
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error) });
        return false;
      }
    },
    [confirm, permissions, showSnackbar, translate],
  );
}
