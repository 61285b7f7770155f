import { useMemo, useState, type JSX } from 'react';
import { SectionList, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { VALUE_TYPE_ICONS } from '../../../components/values/value-editing';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { SecretSheet } from '../../variables/SecretSheet';
import { useSecretNames } from '../../variables/useSecretNames';
import { describeGlobals, useFormVariables, type AvailableVariable } from '../form-variables';
import { FormulaSheet } from './FormulaSheet';
import { formatFieldExpression, formatTemplate } from './template-editing';

const MAX_FIELD_COUNT = 100;

export interface VariableSheetProps {
  /** Receives a template, such as `{{row.price}}`. */
  onInsert(template: string): void;
  onClose(): void;
}

/** Lists the variables, fields and secrets that a field can use. It is open while it is mounted. */
export function VariableSheet({ onInsert, onClose }: VariableSheetProps): JSX.Element {
  const translate = useTranslate();
  const { globals } = useRuntime();
  const locals = useFormVariables();
  const globalVariables = useMemo(() => describeGlobals(globals, locals), [globals, locals]);
  const secretNames = useSecretNames().data ?? [];
  const [query, setQuery] = useState('');
  const [page, setPage] = useState<'list' | 'formula' | 'secret'>('list');

  function insertExpression(expression: string): void {
    onClose();
    onInsert(formatTemplate(expression));
  }

  if (page === 'formula') {
    const names = [...locals, ...globalVariables].map(({ name }) => name);
    return (
      <FormulaSheet
        variableNames={names}
        onSubmit={insertExpression}
        onClose={() => setPage('list')}
      />
    );
  }
  if (page === 'secret') {
    return (
      <SecretSheet
        onSaved={(name) => insertExpression(`secret.${name}`)}
        onClose={() => setPage('list')}
      />
    );
  }

  const searchText = query.trim().toLowerCase();
  const secretVariables = secretNames.map((name): AvailableVariable => ({
    name: `secret.${name}`,
    type: 'text',
    fieldNames: [],
  }));
  const sections = [
    { title: translate('form.localVariables'), data: locals },
    { title: translate('variables.globals'), data: globalVariables },
    { title: translate('secrets.title'), data: secretVariables },
  ]
    .map(({ title, data }) => ({
      title,
      data: data.filter(({ name, fieldNames }) =>
        [name, ...fieldNames].join(' ').toLowerCase().includes(searchText),
      ),
    }))
    .filter(({ data }) => data.length > 0);

  return (
    <Sheet
      isOpen
      body="fixed"
      title={translate('form.insertVariable')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="neutral"
            icon="key-round"
            label={translate('secrets.new')}
            onPress={() => setPage('secret')}
            className="shrink grow"
          />
          <Button
            variant="soft"
            icon="sigma"
            label={translate('form.formula')}
            onPress={() => setPage('formula')}
            className="shrink grow"
          />
        </>
      }
    >
      <SearchField
        label={translate('variables.search')}
        value={query}
        onChangeText={setQuery}
        surface="card"
        className="mx-4 mb-1"
      />
      <SectionList
        sections={sections}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        renderSectionHeader={({ section }) => (
          <SectionHeading title={section.title} className="mx-3.5 mb-1 mt-2" />
        )}
        renderItem={({ item }) => (
          <VariableRow
            variable={item}
            isSearching={searchText !== ''}
            onSelect={insertExpression}
          />
        )}
        ListEmptyComponent={
          searchText ? (
            <EmptyState icon="search-x" title={translate('common.noMatches', { query })} />
          ) : (
            <EmptyState
              icon="braces"
              title={translate('variables.emptyTitle')}
              message={translate('form.noVariablesMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}

interface VariableRowProps {
  variable: AvailableVariable;
  isSearching: boolean;
  onSelect(expression: string): void;
}

function VariableRow({ variable, isSearching, onSelect }: VariableRowProps): JSX.Element {
  const translate = useTranslate();
  const [isToggled, setIsToggled] = useState(false);
  const { name, type, fieldNames } = variable;
  const isExpanded = isToggled !== isSearching;
  const fields = fieldNames.slice(0, MAX_FIELD_COUNT).map((fieldName) => ({
    title: type === 'table' ? translate('form.firstRowColumn', { name: fieldName }) : fieldName,
    expression: formatFieldExpression(variable, fieldName),
  }));
  const items = [
    { title: translate('form.firstItem'), expression: `${name}[1]` },
    { title: translate('form.lastItem'), expression: `${name}[-1]` },
    { title: translate('form.itemCount'), expression: `${name}.length` },
  ];
  const members = type === 'list' || type === 'table' ? [...fields, ...items] : fields;
  const isSecret = name.startsWith('secret.');
  const typeLabel = type === 'any' || isSecret ? undefined : translate(`valueType.${type}`);
  return (
    <View className="px-0.5">
      <ListRow
        icon={isSecret ? 'key-round' : VALUE_TYPE_ICONS[type]}
        title={name}
        titleColor="variable"
        subtitle={
          fieldNames.length > 0
            ? fieldNames.slice(0, 4).join(', ') + (fieldNames.length > 4 ? '…' : '')
            : typeLabel
        }
        onPress={() => onSelect(name)}
        action={
          members.length > 0 && (
            <IconButton
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={translate('form.showFields', { name })}
              color="muted"
              onPress={() => setIsToggled(!isToggled)}
              className="-mr-3"
            />
          )
        }
      />
      {isExpanded && (
        <View className="ml-6 border-l border-border pl-2">
          {members.map(({ title, expression }) => (
            <ListRow key={expression} title={title} onPress={() => onSelect(expression)} />
          ))}
        </View>
      )}
    </View>
  );
}
