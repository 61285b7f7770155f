import type { JSX } from 'react';
import { Pressable } from 'react-native';
import { FLOATING_SHADOW, type IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function FloatingActionButton({
  label,
  onPress,
  icon = 'plus',
}: FloatingActionButtonProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={FLOATING_SHADOW}
      className="min-h-14 flex-row items-center gap-2 rounded-2xl bg-primary pl-4 pr-5 active:opacity-80"
    >
      <Icon name={icon} color="on-primary" size={22} />
      <Text weight="semibold" color="on-primary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}
