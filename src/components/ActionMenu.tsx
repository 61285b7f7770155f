import type { JSX } from 'react';
import type { IconName } from '../theme/tokens';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface ActionMenuProps {
  isOpen: boolean;
  /** Also called before an item's onPress. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
}

export function ActionMenu({ items, ...sheetProps }: ActionMenuProps): JSX.Element {
  return (
    <Sheet {...sheetProps} body="rows">
      {items.map((item) => (
        <ListRow
          key={item.label}
          role="menuitem"
          title={item.label}
          titleColor={item.isDestructive ? 'danger' : 'text'}
          subtitle={item.description}
          icon={item.icon}
          isDisabled={item.isDisabled}
          onPress={() => {
            sheetProps.onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
