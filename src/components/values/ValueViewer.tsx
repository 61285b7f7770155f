import { useState, type JSX } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { getColumnNames, isTable, type Table } from '../../macro/values/table';
import { getField, type Value, type ValueObject } from '../../macro/values/value';
import { previewValue } from '../../macro/values/value-preview';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { usePagedItems } from './usePagedItems';
import { summarizeValue } from './value-editing';

const MAX_TEXT_LENGTH = 5000;
const MAX_CELL_LENGTH = 120;
const MAX_COLUMN_COUNT = 40;

export interface ValueViewerProps {
  value: Value;
}

/** Shows any value, however large, inside a scroll view: as text, a table or an expandable tree. */
export function ValueViewer({ value }: ValueViewerProps): JSX.Element {
  if (typeof value !== 'object' || value === null) {
    return <ScalarView value={value} />;
  }
  if (Object.keys(Array.isArray(value) ? value.slice(0, 1) : value).length === 0) {
    return <Text color="muted">{summarizeValue(value)}</Text>;
  }
  return isTable(value) ? <TableView table={value} /> : <TreeView container={value} />;
}

function ScalarView({ value }: ValueViewerProps): JSX.Element {
  const translate = useTranslate();
  if (value === '') {
    return <Text color="muted">{translate('values.emptyText')}</Text>;
  }
  return (
    <Text selectable weight="mono" color={typeof value === 'string' ? 'text' : 'link'}>
      {previewValue(value, MAX_TEXT_LENGTH)}
    </Text>
  );
}

function TreeView({ container }: { container: Value[] | ValueObject }): JSX.Element {
  const isList = Array.isArray(container);
  const { visibleItems, moreButton } = usePagedItems(isList ? container : Object.values(container));
  const fieldNames = isList ? [] : Object.keys(container);
  return (
    <View>
      {visibleItems.map((item, index) => (
        <TreeNode key={index} name={fieldNames[index] ?? String(index + 1)} value={item} />
      ))}
      {moreButton}
    </View>
  );
}

function TreeNode({ name, value }: { name: string; value: Value }): JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  const nameText = (
    <Text variant="caption" weight="mono" color="muted" className="min-w-5 max-w-[45%] py-0.5">
      {name}
    </Text>
  );
  if (typeof value !== 'object' || value === null) {
    return (
      <View className="flex-row gap-3 py-1">
        {nameText}
        <View className="flex-1">
          <ScalarView value={value} />
        </View>
      </View>
    );
  }
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      >
        {nameText}
        <Text className="flex-1">{summarizeValue(value)}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={18} />
      </Pressable>
      {isExpanded && (
        <View className="ml-1 border-l border-border pl-3">
          <ValueViewer value={value} />
        </View>
      )}
    </View>
  );
}

function TableView({ table }: { table: Table }): JSX.Element {
  const { visibleItems, moreButton } = usePagedItems(table);
  const columnNames = getColumnNames(table).slice(0, MAX_COLUMN_COUNT);
  const cellClassName = 'w-28 grow px-2.5 py-2';
  return (
    <View className="gap-1.5">
      <View className="overflow-hidden rounded-control border border-border">
        <ScrollView horizontal contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow">
            <View className="flex-row bg-field">
              {columnNames.map((columnName) => (
                <Text
                  key={columnName}
                  variant="caption"
                  weight="semibold"
                  className={cellClassName}
                >
                  {columnName}
                </Text>
              ))}
            </View>
            {visibleItems.map((row, rowIndex) => (
              <View key={rowIndex} className="flex-row border-t border-border">
                {columnNames.map((columnName) => (
                  <Text key={columnName} variant="caption" weight="mono" className={cellClassName}>
                    {previewValue(getField(row ?? {}, columnName) ?? '', MAX_CELL_LENGTH)}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      <Text variant="caption" color="muted">
        {summarizeValue(table)}
      </Text>
      {moreButton}
    </View>
  );
}
