import { Fragment, useCallback, type JSX } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { truncateText } from '../../macro/values/value-preview';
import type { PermissionName, PermissionStatus } from '../../platform/permissions';
import { PERMISSION_NAMES, PERMISSION_TRAITS } from './permission-traits';
import { loadPermissionUsage } from './permission-usage';
import { usePermissionStatuses, type PermissionStatuses } from './usePermissionStatuses';
import { useRequestPermissions } from './useRequestPermissions';

const SECTIONS = ['missing', 'granted', 'unused'] as const;
const MIN_WIDE_WIDTH = 600;

interface PermissionRowProps {
  name: PermissionName;
  status: PermissionStatus;
  macroNames: string[] | undefined;
}

function PermissionRow({ name, status, macroNames }: PermissionRowProps): JSX.Element {
  const translate = useTranslate();
  const requestPermissions = useRequestPermissions();
  const permission = translate(`permission.${name}`);
  const isStacked = useIsLargeText();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  const description = macroNames
    ? translate('permissions.usedBy', { names: truncateText(macroNames.join(', '), 100) })
    : translate(`permissions.reason.${name}`);
  const button = status !== 'granted' && (
    <Button
      variant={macroNames ? 'primary' : 'soft'}
      size="compact"
      label={translate(status === 'blocked' ? 'permissions.unblock' : 'permissions.allow')}
      accessibilityLabel={translate('permissions.allowNamed', { permission })}
      onPress={() => requestPermissions([name])}
    />
  );
  const rowProps = {
    icon: PERMISSION_TRAITS[name].icon,
    title: permission,
    value: status === 'granted' && (
      <Badge tone="success" label={translate('permissions.allowed')} />
    ),
  };
  if (isWide || isStacked) {
    return <ListRow {...rowProps} subtitle={description} button={button} />;
  }
  // On a phone the title needs the row's whole width: some permissions are named by one long word.
  return (
    <ListRow {...rowProps}>
      <View className="flex-row items-start gap-2.5 pt-0.5">
        <Text variant="caption" color="muted" className="flex-1">
          {description}
        </Text>
        {button}
      </View>
    </ListRow>
  );
}

export function PermissionsScreen(): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const runtime = useRuntime();
  const { macroRepository, platform } = runtime;
  const statusState = usePermissionStatuses();
  const { data: macroNames } = useAsyncData(
    useCallback(() => loadPermissionUsage(runtime), [runtime]),
    macroRepository.subscribeToChanges,
  );

  function renderSection(
    section: (typeof SECTIONS)[number],
    statuses: PermissionStatuses,
  ): JSX.Element | null {
    const names = PERMISSION_NAMES.filter((name) => {
      const ungrantedSection = macroNames?.has(name) ? 'missing' : 'unused';
      return section === (statuses[name] === 'granted' ? 'granted' : ungrantedSection);
    });
    return names.length === 0 ? null : (
      <Fragment key={section}>
        <SectionHeading title={translate(`permissions.section.${section}`)} />
        <RowGroup>
          {names.map((name) => (
            <PermissionRow
              key={name}
              name={name}
              status={statuses[name]}
              macroNames={macroNames?.get(name)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  }

  return (
    <Screen header={<Header title={translate('permissions.title')} />}>
      <Notice icon="shield-check" message={translate('permissions.explanation')} />
      <AsyncContent state={statusState}>
        {(statuses) => SECTIONS.map((section) => renderSection(section, statuses))}
      </AsyncContent>
      <Button
        variant="card"
        icon="settings"
        label={translate('permissions.manageInSettings')}
        onPress={() =>
          platform.permissions
            .openAppSettings()
            .catch((error) => showSnackbar({ message: getErrorMessage(error) }))
        }
      />
    </Screen>
  );
}
