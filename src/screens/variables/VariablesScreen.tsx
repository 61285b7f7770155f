import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { GroupedRow, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { summarizeValue, VALUE_TYPE_ICONS } from '../../components/values/value-editing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { getValueType } from '../../macro/values/conversion';
import type { ValueType } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import type { TileColor } from '../../theme/tokens';
import { SecretSheet } from './SecretSheet';
import { useGlobalVariables, type NamedValue } from './useGlobalVariables';
import { useSecretNames } from './useSecretNames';
import { useVariableUsage } from './useVariableUsage';

const TYPE_COLORS: Record<ValueType, TileColor> = {
  text: 'blue',
  number: 'orange',
  bool: 'emerald',
  list: 'indigo',
  table: 'teal',
  json: 'violet',
};

function VariableRow({ name, value }: NamedValue): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const type = getValueType(value);
  return (
    <ListRow
      icon={VALUE_TYPE_ICONS[type]}
      tileColor={TYPE_COLORS[type]}
      title={name}
      onPress={() => navigation.navigate('Variable', { name })}
    >
      <Text variant="caption" color="muted" numberOfLines={2}>
        {`${translate(`valueType.${type}`)} · `}
        <Text variant="caption" color={typeof value === 'object' ? 'muted' : 'link'}>
          {summarizeValue(value)}
        </Text>
      </Text>
    </ListRow>
  );
}

export function VariablesScreen(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { secrets } = useRuntime();
  const { confirmDeletion } = useVariableUsage();
  const variables = useGlobalVariables();
  const { data: secretNames = [], error: secretsError, reload: reloadSecrets } = useSecretNames();
  const [query, setQuery] = useState('');
  const [editedSecret, setEditedSecret] = useState<{ name?: string }>();
  const searchText = query.trim().toLowerCase();
  const matchingVariables = variables.filter(({ name, value }) =>
    `${name} ${previewValue(value, 200)}`.toLowerCase().includes(searchText),
  );
  const matchingSecretNames = secretNames.filter((name) => name.toLowerCase().includes(searchText));
  const isEmpty = variables.length === 0 && secretNames.length === 0 && !secretsError;
  const addVariable = (): void => navigation.navigate('Variable', {});
  const addSecret = (): void => setEditedSecret({});

  async function deleteSecret(name: string): Promise<void> {
    try {
      if (await confirmDeletion(`secret.${name}`)) {
        await secrets.deleteSecret(name);
        setEditedSecret(undefined);
      }
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  const secretsSection = (searchText === '' || matchingSecretNames.length > 0) && (
    <View className="gap-2.5 pt-2.5">
      <SectionHeading title={translate('secrets.title')} />
      {secretsError && (
        <Notice
          tone="danger"
          message={getErrorMessage(secretsError)}
          action={{ label: translate('common.retry'), onPress: reloadSecrets }}
        />
      )}
      <RowGroup>
        {matchingSecretNames.map((name) => (
          <ListRow
            key={name}
            icon="key-round"
            tileColor="slate"
            title={name}
            value="••••••"
            accessibilityLabel={name}
            onPress={() => setEditedSecret({ name })}
          />
        ))}
        <ListRow
          icon="plus"
          title={translate('secrets.new')}
          titleColor="link"
          onPress={addSecret}
        />
      </RowGroup>
      <Text variant="caption" color="muted" className="px-0.5">
        {translate('secrets.explanation')}
      </Text>
    </View>
  );

  return (
    <Screen
      body={isEmpty ? 'scroll' : 'fixed'}
      header={<Header variant="large" title={translate('tabs.variables')} />}
      floatingAction={
        !isEmpty && (
          <FloatingActionButton label={translate('variables.new')} onPress={addVariable} />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="braces"
          title={translate('variables.emptyTitle')}
          message={translate('variables.emptyMessage')}
          action={{ label: translate('variables.new'), icon: 'plus', onPress: addVariable }}
        >
          <Button
            variant="card"
            icon="key-round"
            label={translate('secrets.new')}
            onPress={addSecret}
          />
        </EmptyState>
      ) : (
        <>
          <SearchField
            label={translate('variables.search')}
            value={query}
            onChangeText={setQuery}
            className="mx-4 mb-1.5"
          />
          <ScreenList
            gap={0}
            hasFloatingAction
            data={matchingVariables}
            keyExtractor={({ name }) => name}
            ListHeaderComponent={
              matchingVariables.length > 0 ? (
                <SectionHeading title={translate('variables.globals')} className="mb-2.5" />
              ) : null
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === matchingVariables.length - 1}>
                <VariableRow {...item} />
              </GroupedRow>
            )}
            ListEmptyComponent={
              secretsSection ? null : (
                <EmptyState
                  icon="search-x"
                  title={translate('common.noMatches', { query })}
                  message={translate('macros.noMatchesHint')}
                />
              )
            }
            ListFooterComponent={secretsSection || null}
          />
        </>
      )}
      {editedSecret && (
        <SecretSheet
          existingName={editedSecret.name}
          onSaved={() => showSnackbar({ message: translate('secrets.saved') })}
          onDelete={editedSecret.name ? () => deleteSecret(editedSecret.name ?? '') : undefined}
          onClose={() => setEditedSecret(undefined)}
        />
      )}
    </Screen>
  );
}
