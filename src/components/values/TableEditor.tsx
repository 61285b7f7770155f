import { useState, type JSX } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { createTable, getColumnNames, type Table } from '../../macro/values/table';
import { getField } from '../../macro/values/value';
import { ActionMenu } from '../ActionMenu';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AddButton } from './AddButton';
import { BooleanInput } from './BooleanInput';
import { ItemMenuButton } from './ItemMenuButton';
import { NameSheet } from './NameSheet';
import { ScalarInput, type ScalarInputProps } from './ScalarInput';
import { usePagedItems } from './usePagedItems';
import { removeField, renameField, replaceItem, summarizeValue } from './value-editing';

export interface TableEditorProps {
  value: Table;
  onChange(value: Table): void;
}

function CellEditor({ value, ...props }: ScalarInputProps): JSX.Element {
  if (typeof value === 'boolean') {
    return <BooleanInput {...props} value={value} />;
  }
  // Editing a nested value as text would change its type. The text view of the table edits it.
  return typeof value === 'object' && value !== null ? (
    <Text color="muted" className="p-3">
      {summarizeValue(value)}
    </Text>
  ) : (
    <ScalarInput {...props} value={value} />
  );
}

export function TableEditor({ value: rows, onChange }: TableEditorProps): JSX.Element {
  const translate = useTranslate();
  const columnNames = getColumnNames(rows);
  const { visibleItems, moreButton, showNextItem } = usePagedItems(rows);
  const [menuColumnName, setMenuColumnName] = useState<string>();
  const [naming, setNaming] = useState<{ oldName?: string }>();
  const columnClassName = useIsLargeText() ? 'w-40 grow' : 'w-28 grow';
  const changeRows = (newRows: Table): void => onChange(createTable(columnNames, newRows));

  function submitColumnName(name: string): void {
    const oldName = naming?.oldName;
    if (oldName === undefined) {
      const existingRows = rows.length > 0 ? rows : [{}];
      onChange(
        createTable(
          [...columnNames, name],
          existingRows.map((row) => ({ ...row, [name]: '' })),
        ),
      );
    } else {
      const newNames = replaceItem(columnNames, columnNames.indexOf(oldName), name);
      onChange(
        createTable(
          newNames,
          rows.map((row) => renameField(row, oldName, name)),
        ),
      );
    }
  }

  function removeColumn(removedName: string): void {
    const newNames = columnNames.filter((name) => name !== removedName);
    onChange(
      createTable(
        newNames,
        newNames.length > 0 ? rows.map((row) => removeField(row, removedName)) : [],
      ),
    );
  }

  function addRow(): void {
    showNextItem();
    const lastRow = rows.at(-1) ?? {};
    const cells = columnNames.map((name) => [
      name,
      typeof getField(lastRow, name) === 'number' ? 0 : '',
    ]);
    changeRows([...rows, Object.fromEntries(cells)]);
  }

  return (
    <View className="gap-2">
      {columnNames.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-1.5 pr-2.5">
            <View className="flex-row gap-1.5 pr-11">
              {columnNames.map((name) => (
                <Pressable
                  key={name}
                  role="button"
                  aria-label={translate('values.itemOptions', { label: name })}
                  onPress={() => setMenuColumnName(name)}
                  className={`min-h-12 flex-row items-center gap-1 px-3 active:opacity-70 ${columnClassName}`}
                >
                  <Text variant="caption" weight="semibold" numberOfLines={1} className="shrink">
                    {name}
                  </Text>
                  <Icon name="chevron-down" color="muted" size={16} />
                </Pressable>
              ))}
            </View>
            {visibleItems.map((row, index) => (
              <View key={index} className="flex-row items-center gap-1.5">
                {columnNames.map((name) => (
                  <View key={name} className={columnClassName}>
                    <CellEditor
                      label={translate('values.cell', { name, number: index + 1 })}
                      value={getField(row, name) ?? ''}
                      onChange={(cell) =>
                        changeRows(replaceItem(rows, index, { ...row, [name]: cell }))
                      }
                    />
                  </View>
                ))}
                <ItemMenuButton
                  label={translate('values.row', { number: index + 1 })}
                  items={rows}
                  index={index}
                  onChange={changeRows}
                />
              </View>
            ))}
          </View>
        </ScrollView>
      )}
      {moreButton}
      <View className="flex-row flex-wrap gap-2">
        {columnNames.length > 0 && !moreButton && (
          <AddButton label={translate('values.addRow')} onPress={addRow} />
        )}
        <AddButton label={translate('values.addColumn')} onPress={() => setNaming({})} />
      </View>
      {menuColumnName !== undefined && (
        <ActionMenu
          isOpen
          title={menuColumnName}
          onClose={() => setMenuColumnName(undefined)}
          items={[
            {
              label: translate('values.rename'),
              icon: 'pencil',
              onPress: () => setNaming({ oldName: menuColumnName }),
            },
            {
              label: translate('values.removeColumn'),
              icon: 'trash',
              isDestructive: true,
              onPress: () => removeColumn(menuColumnName),
            },
          ]}
        />
      )}
      {naming && (
        <NameSheet
          title={translate(naming.oldName === undefined ? 'values.addColumn' : 'values.rename')}
          initialName={naming.oldName}
          existingNames={columnNames}
          onSubmit={submitColumnName}
          onClose={() => setNaming(undefined)}
        />
      )}
    </View>
  );
}
