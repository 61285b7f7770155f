import type { JSX } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken, IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  soft: { className: 'bg-primary-soft', color: 'link' },
  neutral: { className: 'bg-field', color: 'text' },
  card: { className: 'bg-card', color: 'text' },
  danger: { className: 'bg-field', color: 'danger' },
  plain: { className: '', color: 'link' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` fits into a row; its touch target stays 48 dp. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Replaces label for TalkBack, where several buttons have the same label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      hitSlop={size === 'compact' ? 4 : 0}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${size === 'compact' ? 'min-h-10' : 'min-h-12'} ${variant === 'plain' ? 'px-3' : 'px-4'} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
