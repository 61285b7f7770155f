import { useState, type JSX } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { ActionMenu, type MenuItem } from '../ActionMenu';
import { IconButton } from '../IconButton';
import { moveItem, removeItem } from './value-editing';

export interface ItemMenuButtonProps<Item> {
  label: string;
  items: readonly Item[];
  index: number;
  onChange(items: Item[]): void;
  /** Shown above the entries that move and remove the item. */
  menuItems?: MenuItem[];
}

/** The menu of one row of an editor. */
export function ItemMenuButton<Item>({
  label,
  items,
  index,
  onChange,
  menuItems = [],
}: ItemMenuButtonProps<Item>): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const moveItems: MenuItem[] = [
    {
      label: translate('values.moveUp'),
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => onChange(moveItem(items, index, index - 1)),
    },
    {
      label: translate('values.moveDown'),
      icon: 'arrow-down',
      isDisabled: index === items.length - 1,
      onPress: () => onChange(moveItem(items, index, index + 1)),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={translate('values.itemOptions', { label })}
        color="muted"
        iconSize={20}
        onPress={() => setIsOpen(true)}
        className="-mr-2.5"
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        items={[
          ...menuItems,
          ...moveItems.filter(({ isDisabled }) => !isDisabled),
          {
            label: translate('values.remove'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => onChange(removeItem(items, index)),
          },
        ]}
      />
    </>
  );
}
