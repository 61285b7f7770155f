import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import type { IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A filter or a suggestion. It is 34 dp high inside a 48 dp touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): JSX.Element {
  const color = isSelected ? 'on-primary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-12 max-w-full justify-center active:opacity-70"
    >
      <View
        className={`min-h-[34px] flex-row items-center gap-1.5 rounded-full px-3.5 py-1 ${isSelected ? 'bg-primary' : 'bg-muted/15'}`}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}
