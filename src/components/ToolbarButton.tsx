import type { JSX } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An icon above its label, for secondary actions in a screen's footer. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: ToolbarButtonProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-12 min-w-12 shrink items-center justify-center gap-0.5 rounded-control px-0.5 active:bg-muted/20 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} />
      <Text variant="label" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Pressable>
  );
}
