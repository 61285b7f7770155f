import type { JSX } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  hasDot = true,
  className = '',
}: BadgeProps): JSX.Element {
  const { colors } = useTheme();
  const { color, tintClassName } = TONES[tone];
  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View className={`shrink flex-row ${className}`}>
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-[3px] ${tintClassName}`}
      >
        {hasDot && (
          <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />
        )}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
