import { useState, type JSX } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { GroupedRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { CONNECTORS } from '../../integrations/catalog';
import type { ConnectionRecord } from '../../integrations/connection-store';
import {
  CONNECTOR_CATEGORIES,
  type CatalogConnector,
  type ConnectorCategory,
} from '../../integrations/connector';
import { getCategoryTitle } from '../../integrations/connector-texts';
import { BrandTile } from '../../components/BrandTile';
import { ConnectionBadge } from './ConnectionBadge';
import { listConnectorRows, listOperationTitles } from './connector-list';

interface ConnectorRowProps {
  connector: CatalogConnector;
  record: ConnectionRecord | undefined;
}

function ConnectorRow({ connector, record }: ConnectorRowProps): JSX.Element {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<BrandTile connectorId={connector.id} />}
      title={connector.name}
      value={<ConnectionBadge connector={connector} record={record} />}
      onPress={() => navigation.navigate('Connector', { connectorId: connector.id })}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {record?.accountName ?? listOperationTitles(connector).join(' · ')}
      </Text>
    </ListRow>
  );
}

export function IntegrationsScreen(): JSX.Element {
  const translate = useTranslate();
  const records = useStore(useRuntime().integrations.connections.records);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ConnectorCategory>();
  const rows = listConnectorRows(records, query, category);

  return (
    <Screen body="fixed" header={<Header variant="large" title={translate('tabs.integrations')} />}>
      <SearchField
        label={translate('integrations.search', { count: CONNECTORS.length })}
        value={query}
        onChangeText={setQuery}
        className="mx-4"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 0 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingTop: 4 }}
      >
        {[undefined, ...CONNECTOR_CATEGORIES].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? getCategoryTitle(option) : translate('integrations.allCategories')}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ScrollView>
      <ScreenList
        key={category}
        gap={0}
        data={rows}
        initialNumToRender={12}
        keyExtractor={({ connector }) => connector.id}
        renderItem={({ item: { connector, heading, isLast }, index }) => (
          <>
            {heading && (
              <SectionHeading title={heading} className={index === 0 ? 'mb-2.5' : 'my-2.5'} />
            )}
            <GroupedRow isFirst={heading !== undefined} isLast={isLast}>
              <ConnectorRow connector={connector} record={records[connector.id]} />
            </GroupedRow>
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={translate('common.noMatches', { query })}
            message={translate('integrations.noMatchesMessage')}
            action={
              category && {
                label: translate('integrations.searchAll'),
                onPress: () => setCategory(undefined),
              }
            }
          />
        }
      />
    </Screen>
  );
}
