import type { JSX } from 'react';
import { Notice } from '../../components/Notice';
import { useTranslate } from '../../hooks/useTranslate';
import type { PermissionName } from '../../platform/permissions';
import { PERMISSION_TRAITS } from './permission-traits';
import { usePermissionStatuses } from './usePermissionStatuses';
import { useRequestPermissions } from './useRequestPermissions';

/** A notice with an Allow button for each of permissionNames that is not granted. */
export function PermissionNotices({
  permissionNames,
}: {
  permissionNames: readonly PermissionName[];
}): JSX.Element {
  const translate = useTranslate();
  const requestPermissions = useRequestPermissions();
  const { data: statuses } = usePermissionStatuses();
  return (
    <>
      {permissionNames
        .filter((name) => statuses && statuses[name] !== 'granted')
        .map((name) => (
          <Notice
            key={name}
            tone={statuses?.[name] === 'blocked' ? 'warning' : 'info'}
            icon={PERMISSION_TRAITS[name].icon}
            message={translate('permissions.needed', {
              permission: translate(`permission.${name}`),
            })}
            action={{
              label: translate('permissions.allow'),
              onPress: () => requestPermissions([name]),
            }}
          />
        ))}
    </>
  );
}
