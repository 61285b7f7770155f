import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { getValueType } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import type { MenuItem } from '../ActionMenu';
import { Button } from '../Button';
import { Text } from '../Text';
import { AddButton } from './AddButton';
import { BooleanInput } from './BooleanInput';
import { ItemMenuButton } from './ItemMenuButton';
import { NameSheet } from './NameSheet';
import { ScalarInput } from './ScalarInput';
import { usePagedItems } from './usePagedItems';
import {
  convertOrReset,
  renameField,
  replaceItem,
  summarizeValue,
  VALUE_TYPE_ICONS,
} from './value-editing';

const NODE_TYPES = ['text', 'number', 'bool', 'list', 'json'] as const;
/** Deeper containers open on request, so that a large document renders few inputs. */
const MAX_EXPANDED_DEPTH = 1;

interface EditorProps<Edited extends Value> {
  value: Edited;
  onChange(value: Value): void;
  depth?: number;
}

function listTypeMenuItems(
  { value, onChange }: EditorProps<Value>,
  translate: ReturnType<typeof useTranslate>,
): MenuItem[] {
  const currentType = Array.isArray(value) ? 'list' : getValueType(value);
  return NODE_TYPES.filter((type) => type !== currentType).map((type) => ({
    label: translate(`values.changeTo.${type}`),
    icon: VALUE_TYPE_ICONS[type],
    onPress: () => onChange(convertOrReset(value, type)),
  }));
}

/** Edits a list or an object, with values of any type at any depth. */
export function TreeEditor({ value, ...props }: EditorProps<Value[] | ValueObject>): JSX.Element {
  return Array.isArray(value) ? (
    <ListEditor value={value} {...props} />
  ) : (
    <ObjectEditor value={value} {...props} />
  );
}

function NodeEditor({
  label,
  value,
  onChange,
  depth = 0,
}: EditorProps<Value> & { label: string }): JSX.Element {
  const [isExpanded, setIsExpanded] = useState(depth < MAX_EXPANDED_DEPTH);
  if (typeof value === 'boolean') {
    return <BooleanInput label={label} value={value} onChange={onChange} />;
  }
  if (typeof value !== 'object' || value === null) {
    return <ScalarInput label={label} value={value} onChange={onChange} />;
  }
  return isExpanded ? (
    <View className="border-l-2 border-border py-1 pl-2.5">
      <TreeEditor value={value} onChange={onChange} depth={depth + 1} />
    </View>
  ) : (
    <Button
      variant="neutral"
      icon="chevron-down"
      label={summarizeValue(value)}
      onPress={() => setIsExpanded(true)}
    />
  );
}

function ListEditor({ value: items, onChange, depth }: EditorProps<Value[]>): JSX.Element {
  const translate = useTranslate();
  const { visibleItems, moreButton, showNextItem } = usePagedItems(items);
  return (
    <View className="gap-2">
      {visibleItems.map((item, index) => {
        const label = translate('values.item', { number: index + 1 });
        const node = {
          value: item,
          onChange: (value: Value) => onChange(replaceItem(items, index, value)),
        };
        return (
          <View key={index} className="flex-row items-start">
            <Text variant="caption" weight="mono" color="muted" className="min-w-6 pr-1 pt-[15px]">
              {index + 1}
            </Text>
            <View className="flex-1">
              <NodeEditor {...node} label={label} depth={depth} />
            </View>
            <ItemMenuButton
              label={label}
              items={items}
              index={index}
              onChange={onChange}
              menuItems={listTypeMenuItems(node, translate)}
            />
          </View>
        );
      })}
      {moreButton ?? (
        <AddButton
          label={translate('values.addItem')}
          onPress={() => {
            showNextItem();
            onChange([...items, typeof items.at(-1) === 'number' ? 0 : '']);
          }}
        />
      )}
    </View>
  );
}

function ObjectEditor({ value: object, onChange, depth }: EditorProps<ValueObject>): JSX.Element {
  const translate = useTranslate();
  const fields = Object.entries(object);
  const { visibleItems, moreButton, showNextItem } = usePagedItems(fields);
  const [naming, setNaming] = useState<{ oldName?: string }>();

  function submitName(name: string): void {
    showNextItem();
    onChange(
      naming?.oldName === undefined
        ? { ...object, [name]: '' }
        : renameField(object, naming.oldName, name),
    );
  }

  return (
    <View className="gap-2">
      {visibleItems.map(([name, fieldValue], index) => {
        const node = {
          value: fieldValue,
          onChange: (value: Value) => onChange({ ...object, [name]: value }),
        };
        const menuButton = (
          <ItemMenuButton
            label={name}
            items={fields}
            index={index}
            onChange={(newFields) => onChange(Object.fromEntries(newFields))}
            menuItems={[
              {
                label: translate('values.rename'),
                icon: 'pencil',
                onPress: () => setNaming({ oldName: name }),
              },
              ...listTypeMenuItems(node, translate),
            ]}
          />
        );
        // The items of a container have menus of their own at the end of their rows.
        const isContainer = typeof fieldValue === 'object' && fieldValue !== null;
        return (
          <View key={name} className="gap-1">
            <View className="flex-row items-center">
              <Text variant="caption" weight="mono" color="muted" className="flex-1">
                {name}
              </Text>
              {isContainer && menuButton}
            </View>
            <View className="flex-row items-center">
              <View className="flex-1">
                <NodeEditor {...node} label={name} depth={depth} />
              </View>
              {!isContainer && menuButton}
            </View>
          </View>
        );
      })}
      {moreButton ?? (
        <AddButton label={translate('values.addField')} onPress={() => setNaming({})} />
      )}
      {naming && (
        <NameSheet
          title={translate(naming.oldName === undefined ? 'values.addField' : 'values.rename')}
          initialName={naming.oldName}
          existingNames={Object.keys(object)}
          onSubmit={submitName}
          onClose={() => setNaming(undefined)}
        />
      )}
    </View>
  );
}
