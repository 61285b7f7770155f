import type { JSX } from 'react';
import { listUsableProviderIds } from '../../ai/provider-settings';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { useAiSettings } from './useAiSettings';

/** The entry in Settings. */
export function AiSection(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const names = listUsableProviderIds(useAiSettings()).map((id) => translate(`ai.provider.${id}`));
  return (
    <RowGroup>
      <ListRow
        icon="sparkles"
        tileColor="violet"
        title={translate('aiSettings.title')}
        subtitle={names.join(', ') || translate('aiSettings.summary')}
        hasChevron
        onPress={() => navigation.navigate('AiSettings')}
      />
    </RowGroup>
  );
}
