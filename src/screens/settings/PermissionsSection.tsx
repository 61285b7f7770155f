import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';

/** Opens its screen at once, because it has nothing else to show. */
export function PermissionsSection(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="lock"
        tileColor="green"
        title={translate('settings.permissions')}
        subtitle={translate('settings.permissionsSummary')}
        hasChevron
        onPress={() => navigation.navigate('Permissions')}
      />
    </RowGroup>
  );
}
