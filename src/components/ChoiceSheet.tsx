import { useState, type JSX } from 'react';
import { FlatList } from 'react-native';
import { useTranslate } from '../hooks/useTranslate';
import type { IconName, TileColor } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_UNSEARCHABLE_COUNT = 10;

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tileColor?: TileColor;
}

export interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  /** Also called before onChange. */
  onClose: () => void;
  title: string;
  options: readonly Choice<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
}

/** Lets the user choose one option. A long list is searchable and virtualized. */
export function ChoiceSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
}: ChoiceSheetProps<Value>): JSX.Element {
  const isSearchable = options.length > MAX_UNSEARCHABLE_COUNT;

  function renderOption(option: Choice<Value>): JSX.Element {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        titleColor={isSelected ? 'link' : 'text'}
        subtitle={option.description}
        icon={option.icon}
        tileColor={option.tileColor}
        trailing={isSelected && <Icon name="check" color="link" />}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} body={isSearchable ? 'fixed' : 'rows'}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly Choice<Value>[];
  renderOption: (option: Choice<Value>) => JSX.Element;
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): JSX.Element {
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText),
  );
  return (
    <>
      <SearchField
        label={translate('common.search')}
        value={query}
        onChangeText={setQuery}
        surface="card"
        className="mx-4 mb-1"
      />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search-x" title={translate('common.noMatches', { query })} />
        }
      />
    </>
  );
}
