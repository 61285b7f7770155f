import type { JSX } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken, IconName } from '../theme/tokens';
import { Icon } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary';
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'on-primary' : 'text',
  iconSize = 22,
  isDisabled = false,
  className = '',
}: IconButtonProps): JSX.Element {
  const variantClassName =
    variant === 'primary' ? 'bg-primary active:opacity-70' : 'active:bg-muted/20';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Pressable>
  );
}
