import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import {
  ItemMenuButton,
  type ItemMenuButtonProps,
} from '../../../components/values/ItemMenuButton';

/** The frame of one item's form, with its heading and its menu. */
export function NestedFormCard<Item>({
  children,
  ...menuProps
}: ItemMenuButtonProps<Item> & { children: ReactNode }): JSX.Element {
  return (
    <View className="rounded-card border border-border">
      <View className="z-10 -mb-3 flex-row items-center px-3.5">
        <Text variant="label" color="muted" className="flex-1">
          {menuProps.label}
        </Text>
        <ItemMenuButton {...menuProps} />
      </View>
      {children}
    </View>
  );
}
