import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

export interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({
  title,
  action,
  trailing,
  className = '',
}: SectionHeadingProps): JSX.Element {
  return (
    <View className={`flex-row items-center gap-3 px-0.5 pt-1.5 ${className}`}>
      <Text role="heading" variant="label" color="muted" className="flex-1 uppercase tracking-wide">
        {title}
      </Text>
      {trailing}
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="-mx-2 -my-3.5 min-h-12 min-w-12 items-end justify-center px-2 active:opacity-70"
        >
          <Text variant="caption" weight="semibold" color="link" maxFontSizeMultiplier={1.4}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
