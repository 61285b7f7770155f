import type { JSX } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';

/** The entry in Settings. */
export function ServerSection(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="server"
        tileColor="emerald"
        title={translate('server.title')}
        subtitle={translate('server.summary')}
        hasChevron
        onPress={() => navigation.navigate('Server')}
      />
    </RowGroup>
  );
}
