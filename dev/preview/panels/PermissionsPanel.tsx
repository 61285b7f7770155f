import type { JSX } from 'react';
import { useStore } from 'zustand';
import { translate } from '../../../src/i18n/i18n';
import { texts } from '../../../src/i18n/locales/en';
import type { PermissionName, PermissionStatus } from '../../../src/platform/permissions';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

/** Every permission has a text with the key `permission.NAME`. */
const PERMISSION_NAMES = Object.keys(texts).flatMap(
  (key) => /^permission\.(\w+)$/.exec(key)?.[1] ?? [],
) as PermissionName[];

interface StatusSelectProps {
  label: string;
  status: PermissionStatus;
  onChange: (status: PermissionStatus) => void;
}

function StatusSelect({ label, status, onChange }: StatusSelectProps): JSX.Element {
  return (
    <label>
      {label}
      <select value={status} onChange={(event) => onChange(event.target.value as PermissionStatus)}>
        <option>granted</option>
        <option>denied</option>
        <option>blocked</option>
      </select>
    </label>
  );
}

export function PermissionsPanel({ environment: { conditions } }: PreviewProps): JSX.Element {
  const { permissionStatuses, defaultPermissionStatus, permissionAnswer } = useStore(conditions);
  return (
    <Panel title="Permissions">
      <StatusSelect
        label="Answer to a request"
        status={permissionAnswer}
        onChange={(status) => conditions.setState({ permissionAnswer: status })}
      />
      <StatusSelect
        label="Set all"
        status={defaultPermissionStatus}
        onChange={(status) =>
          conditions.setState({ defaultPermissionStatus: status, permissionStatuses: {} })
        }
      />
      {PERMISSION_NAMES.map((name) => (
        <StatusSelect
          key={name}
          label={translate(`permission.${name}`)}
          status={permissionStatuses[name] ?? defaultPermissionStatus}
          onChange={(status) =>
            conditions.setState({ permissionStatuses: { ...permissionStatuses, [name]: status } })
          }
        />
      ))}
    </Panel>
  );
}
