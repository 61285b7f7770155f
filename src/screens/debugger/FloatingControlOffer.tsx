import type { JSX } from 'react';
import { Notice } from '../../components/Notice';
import { useTranslate } from '../../hooks/useTranslate';
import { usePermissionStatuses } from '../permissions/usePermissionStatuses';
import { useRequestPermissions } from '../permissions/useRequestPermissions';

/** Offers the permission that the debugger's floating control needs. */
export function FloatingControlOffer(): JSX.Element | null {
  const translate = useTranslate();
  const requestPermissions = useRequestPermissions();
  const { data: statuses } = usePermissionStatuses();
  if (!statuses || statuses.overlay === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="layers"
      message={translate('overlay.debug.offer')}
      action={{
        label: translate('permissions.allow'),
        onPress: () => requestPermissions(['overlay']),
      }}
      className="mx-4 mt-2"
    />
  );
}
