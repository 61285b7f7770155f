import type { JSX } from 'react';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';

interface LinkSectionProps extends ListRowProps {
  routeName: 'Permissions' | 'Server';
}

/** A section that opens its screen at once, because it has nothing else to show. */
function LinkSection({ routeName, ...rowProps }: LinkSectionProps): JSX.Element {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow {...rowProps} hasChevron onPress={() => navigation.navigate(routeName)} />
    </RowGroup>
  );
}

export function PermissionsSection(): JSX.Element {
  const translate = useTranslate();
  return (
    <LinkSection
      routeName="Permissions"
      icon="lock"
      tileColor="green"
      title={translate('settings.permissions')}
      subtitle={translate('settings.permissionsSummary')}
    />
  );
}

export function ServerSection(): JSX.Element {
  const translate = useTranslate();
  return (
    <LinkSection
      routeName="Server"
      icon="server"
      tileColor="emerald"
      title={translate('server.title')}
      subtitle={translate('server.summary')}
    />
  );
}
