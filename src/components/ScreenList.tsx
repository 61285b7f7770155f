import type { JSX, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export interface ScreenListProps<Item> extends FlatListProps<Item> {
  /** Space between rows. Use 0 with GroupedRow. */
  gap?: number;
  /** Lets the last row scroll clear of the screen's floating action button. */
  hasFloatingAction?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with the screen's padding, for `<Screen body="fixed">`. */
export function ScreenList<Item>({
  gap = 10,
  hasFloatingAction = false,
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): JSX.Element {
  const padding = {
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: hasFloatingAction ? 96 : 24,
  };
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1, gap }, padding, contentContainerStyle]}
      {...props}
    />
  );
}
