import { Children, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

/** Short inputs in equal columns. With large text they are stacked, so that no value is cut off. */
export function FieldRow({ children }: { children: ReactNode }): JSX.Element {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row items-end gap-2'}>
      {Children.map(children, (child) => (
        <View className={isStacked ? '' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}
