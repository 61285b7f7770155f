import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

export interface SegmentedControlProps<Value> {
  /** Read by TalkBack. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): JSX.Element {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-control bg-muted/10 px-0.5 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-1 px-0.5 py-1 active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-[9px] px-1.5 py-1 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}
                className="text-center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
